import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { PLANS } from "@/constants/paywall";
import { radii, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useAdapters";
import { usePlanOffers } from "@/hooks/useBilling";
import type { Plan } from "@/types/billing";
import { PLAN_CARD_HEIGHT, PlanCard } from "./PlanCard";
import { StoreUnavailableCard } from "./StoreUnavailableCard";

type Props = { selectedPlan: Plan | undefined; onSelect: (plan: Plan) => void };

export function PlanPicker({ selectedPlan, onSelect }: Props) {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { data: offers, isError, isPaused, refetch } = usePlanOffers();

  if (!billing.isAvailable) return <StoreUnavailableCard />;
  if (offers) {
    return (
      <View role="radiogroup" style={styles.plans}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.id}
            offer={offer}
            selected={offer.id === selectedPlan}
            onPress={() => onSelect(offer.id)}
          />
        ))}
      </View>
    );
  }
  if (isPaused) return <NoticeStrip message={t("pro.pricesOffline")} />;
  if (isError) {
    return (
      <NoticeStrip
        tone="danger"
        message={t("pro.pricesFailed")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      {PLANS.map((plan) => (
        <SkeletonBlock key={plan} height={PLAN_CARD_HEIGHT} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
});
