import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { Checkout } from "@/hooks/useCheckout";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { PlanOffer } from "@/utils/planOffers";

type Props = { offer: PlanOffer; checkout: Checkout };

/** The paywall's main button, and the renewal terms of the selected plan. */
export function PurchaseButton({ offer, checkout }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const { outcome, runningAction, startAction } = checkout;
  // The fan has already paid, so the button must not start a second purchase.
  const isUnconfirmed = outcome === "unconfirmed" || runningAction === "resend";

  function getLabel(): string {
    if (!isOnline) return t("common.offline");
    if (!user) return t("pro.signInToSubscribe");
    if (isUnconfirmed) return t("common.retry");
    return offer.trialDayCount === null ? t("pro.subscribe") : t("pro.startTrial");
  }

  const price = t(`pro.plans.${offer.id}.price`, { amount: offer.displayPrice });
  return (
    <>
      <Button
        label={getLabel()}
        loading={runningAction !== null && runningAction !== "restore"}
        disabled={!isOnline || runningAction !== null}
        onPress={() => startAction(isUnconfirmed ? "resend" : offer.id)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {offer.trialDayCount === null
          ? t("pro.renewalTerms", { price })
          : t("pro.trialTerms", { price, dayCount: offer.trialDayCount })}
      </AppText>
    </>
  );
}
