import { CrownStarIcon } from "@solar-icons/react-native/linear/crown-star";
import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { useContactEmail } from "@/hooks/useContactEmail";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import type { SponsorAd } from "@/types/ads";
import { openPaywall } from "@/utils/navigation";

type Props = { sponsor: SponsorAd | null; visible: boolean; onClose: () => void };

export function AdMenu({ sponsor, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const contactEmail = useContactEmail().data;

  function reportAd() {
    const adName = sponsor ? `${sponsor.name} #${sponsor.id}` : t("pro.name");
    const subject = encodeURIComponent(t("ads.reportSubject", { adName }));
    openUrl(`mailto:${contactEmail}?subject=${subject}`);
  }

  return (
    <ActionSheet
      title={t("ads.menuTitle", { advertiser: sponsor?.name ?? t("common.appName") })}
      actions={[
        { label: t("ads.remove"), icon: CrownStarIcon, onPress: () => openPaywall("ads") },
        {
          label: t("ads.report"),
          subtitle: contactEmail
            ? t("ads.reportHint", { contactEmail })
            : t("errors.network_error"),
          icon: FlagIcon,
          disabled: !contactEmail,
          onPress: reportAd,
        },
      ]}
      {...sheetProps}
    />
  );
}
