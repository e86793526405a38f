import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { colors, spacing, typography } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryEntry } from "@/types/diary";
import { formatMonth } from "@/utils/dateTime";
import { calculateSpending } from "@/utils/diaryInsights";
import { formatInteger, formatTwd } from "@/utils/numberFormat";
import { InsightCard } from "./InsightCard";

const MAX_BAR_HEIGHT = 96;

export function SpendingCard({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const { totalTwd, averageTwd, months } = calculateSpending(entries);
  if (totalTwd === 0) {
    return (
      <InsightCard title={t("diary.fields.spending")}>
        <AppText variant="secondary" color="textSecondary">
          {t("diary.insights.noSpending")}
        </AppText>
      </InsightCard>
    );
  }

  const maxTwd = Math.max(...months.map((month) => month.totalTwd));
  return (
    <InsightCard
      title={t("diary.fields.spending")}
      detail={t("diary.insights.averageSpending", { amount: formatTwd(averageTwd) })}
    >
      <Row accessible aria-label={formatTwd(totalTwd)} gap={spacing.xs} align="baseline">
        <AppText variant="secondary" color="textSecondary">
          NT$
        </AppText>
        <AppText variant="numeralLarge">{formatInteger(totalTwd)}</AppText>
      </Row>
      <Row gap={0} align="flex-end" style={styles.chart}>
        {months.map((month) => (
          <MonthBar key={month.month} {...month} maxTwd={maxTwd} />
        ))}
      </Row>
    </InsightCard>
  );
}

type MonthBarProps = { month: number; totalTwd: number; maxTwd: number };

function MonthBar({ month, totalTwd, maxTwd }: MonthBarProps) {
  const monthName = formatMonth(Date.UTC(2000, month - 1), useLanguage());
  const isHighest = totalTwd === maxTwd;
  return (
    <View accessible aria-label={`${monthName} ${formatTwd(totalTwd)}`} style={styles.month}>
      {totalTwd > 0 && (
        <AppText
          compact
          adjustsFontSizeToFit
          variant="caption"
          color={isHighest ? "accent" : "textSecondary"}
          style={styles.amount}
        >
          {formatInteger(totalTwd)}
        </AppText>
      )}
      <View
        style={[
          styles.bar,
          isHighest && styles.highestBar,
          { height: (MAX_BAR_HEIGHT * totalTwd) / maxTwd },
        ]}
      />
      <AppText compact variant="caption" color="textMuted">
        {monthName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.sm },
  month: { flex: 1, maxWidth: 72, alignItems: "center", gap: spacing.xs },
  amount: { fontFamily: typography.numeralSmall.fontFamily },
  bar: { width: "64%", minHeight: 2, borderRadius: 6, backgroundColor: colors.accentDim },
  highestBar: { backgroundColor: colors.accent },
});
