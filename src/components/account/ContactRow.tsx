import { LetterIcon } from "@solar-icons/react-native/linear/letter";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useContactEmail } from "@/hooks/useContactEmail";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export function ContactRow() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { data: email, isLoading, refetch } = useContactEmail();
  const fallbackText = isLoading ? t("common.loading") : t("account.about.contactUnavailable");
  return (
    <ListRow
      icon={LetterIcon}
      title={t("account.about.contact")}
      subtitle={email ?? fallbackText}
      loading={isLoading}
      onPress={() => (email ? openUrl(`mailto:${email}`) : refetch())}
    />
  );
}
