import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { FREE_ENTRY_LIMIT, FREE_PHOTO_ENTRY_LIMIT } from "@/constants/diary";
import type { PaywallReason } from "@/constants/paywall";
import { colors, sizes, spacing } from "@/constants/theme";
import { usePlanOffers } from "@/hooks/useBilling";
import { type Checkout, useCheckout } from "@/hooks/useCheckout";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Plan } from "@/types/billing";
import { CheckoutNotice } from "./CheckoutNotice";
import { PaywallLayout } from "./PaywallLayout";
import { PaywallLegalLinks } from "./PaywallLegalLinks";
import { PlanPicker } from "./PlanPicker";
import { PurchaseButton } from "./PurchaseButton";

export function PaywallOffer({ reason }: { reason: PaywallReason | undefined }) {
  const { t } = useTranslation();
  const checkout = useCheckout();
  const offers = usePlanOffers().data;
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const selectedOffer = offers?.find(({ id }) => id === chosenPlan) ?? offers?.[0];

  return (
    <PaywallLayout
      title={t("pro.name")}
      message={t(`pro.reasons.${reason ?? "general"}`, {
        entryLimit: FREE_ENTRY_LIMIT,
        photoEntryLimit: FREE_PHOTO_ENTRY_LIMIT,
      })}
      headerActions={<RestoreButton checkout={checkout} />}
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          {selectedOffer && <PurchaseButton offer={selectedOffer} checkout={checkout} />}
          <PaywallLegalLinks />
        </>
      }
    >
      <PlanPicker selectedPlan={selectedOffer?.id} onSelect={setChosenPlan} />
    </PaywallLayout>
  );
}

function RestoreButton({ checkout: { runningAction, startAction } }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={t("pro.restorePurchases")}
      disabled={!isOnline || runningAction !== null}
      onPress={() => startAction("restore")}
      style={styles.restore}
    >
      {runningAction === "restore" ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <AppText variant="secondaryBold">{t("pro.restore")}</AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: sizes.touchTarget, justifyContent: "center", padding: spacing.sm },
});
