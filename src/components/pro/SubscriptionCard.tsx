import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import type { Tone } from "@/components/ui/tones";
import { colors, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { SubscriptionSummary } from "@/types/billing";
import { formatNumericDate } from "@/utils/dateTime";
import { getSubscriptionPhase, type SubscriptionPhase } from "@/utils/subscriptionPhase";

const PHASE_TONES: Record<SubscriptionPhase, Tone> = {
  trial: "solid",
  renewing: "success",
  cancelled: "neutral",
  paymentFailed: "danger",
  ended: "neutral",
};

export function SubscriptionCard({ subscription }: { subscription: SubscriptionSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const phase = getSubscriptionPhase(subscription);
  return (
    <Card variant="highlight" style={styles.card}>
      <Row justify="space-between" style={styles.row}>
        <AppText variant="heading">{t(`pro.plans.${subscription.plan}.fullName`)}</AppText>
        <Tag tone={PHASE_TONES[phase]} label={t(`pro.phases.${phase}.tag`)} />
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {t(`pro.phases.${phase}.explanation`)}
      </AppText>
      <Divider />
      <Row justify="space-between" style={styles.row}>
        <AppText color="textSecondary">{t(`pro.phases.${phase}.dateLabel`)}</AppText>
        <AppText variant="numeralMedium">
          {formatNumericDate(subscription.ends_at, language)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 1, borderColor: colors.accentDim },
  row: { flexWrap: "wrap" },
});
