import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { RecordIcon } from "@solar-icons/react-native/linear/record";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { sizes, spacing } from "@/constants/theme";
import type { PlanOffer } from "@/utils/planOffers";

export const PLAN_CARD_HEIGHT = 68;

type Props = { offer: PlanOffer; selected: boolean; onPress: () => void };

export function PlanCard({ offer, selected, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      variant={selected ? "selected" : "filled"}
      padded={false}
      onPress={onPress}
    >
      <Row gap={spacing.md} style={styles.row}>
        <Icon
          icon={selected ? CheckCircleIcon : RecordIcon}
          color={selected ? "accent" : "textMuted"}
          size={sizes.iconLarge}
        />
        <View style={styles.description}>
          <Row style={styles.title}>
            <AppText variant="bodyBold">{t(`pro.plans.${offer.id}.name`)}</AppText>
            {offer.trialDayCount !== null && (
              <Tag tone="solid" label={t("pro.trialTag", { dayCount: offer.trialDayCount })} />
            )}
          </Row>
          {offer.savingPercent !== null && (
            <AppText variant="secondary" color="textSecondary">
              {t("pro.saving", { percent: offer.savingPercent })}
            </AppText>
          )}
        </View>
        <View>
          <AppText variant="numeralMedium">{offer.displayPrice}</AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {t(`pro.plans.${offer.id}.period`)}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: PLAN_CARD_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  description: { flex: 1, gap: spacing.xxs },
  title: { flexWrap: "wrap", rowGap: spacing.xxs },
});
