import { CrownStarIcon } from "@solar-icons/react-native/linear/crown-star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useBillingStatus } from "@/hooks/useBilling";
import { useIsPro } from "@/hooks/useCurrentUser";
import { useLanguage } from "@/hooks/useLanguage";
import { formatNumericDate } from "@/utils/dateTime";
import { openPaywall } from "@/utils/navigation";
import { getSubscriptionPhase } from "@/utils/subscriptionPhase";
import { SubscriptionSheet } from "./SubscriptionSheet";

/** Account's Pro status. It opens the subscription's details, or the paywall for a free user. */
export function SubscriptionRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPro = useIsPro();
  const subscription = useBillingStatus().data?.subscription;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dateSummary = subscription
    ? t(`pro.phases.${getSubscriptionPhase(subscription)}.summary`, {
        date: formatNumericDate(subscription.ends_at, language),
      })
    : undefined;

  if (!isPro) {
    return (
      <ListRow
        icon={CrownStarIcon}
        title={t("pro.name")}
        subtitle={dateSummary}
        trailing={<Tag label={subscription ? t("pro.resubscribe") : t("pro.upgrade")} />}
        onPress={() => openPaywall()}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={CrownStarIcon}
        title={subscription ? t(`pro.plans.${subscription.plan}.fullName`) : t("pro.name")}
        subtitle={dateSummary}
        onPress={() => setIsSheetOpen(true)}
      />
      <SubscriptionSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
