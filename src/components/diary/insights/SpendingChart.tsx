import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { colors, spacing, typography } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { formatMonth, formatMonthTitle } from "@/utils/dateTime";
import type { Spending } from "@/utils/diaryInsights";
import { groupBy } from "@/utils/groupBy";
import { formatInteger, formatTwd } from "@/utils/numberFormat";

const MAX_BAR_HEIGHT = 96;

/** One bar for each month, grouped by year and scrolled to the latest. */
export function SpendingChart({ months }: Pick<Spending, "months">) {
  const scrollRef = useRef<ScrollView>(null);
  const maxTwd = Math.max(...months.map(({ totalTwd }) => totalTwd));
  const monthsByYear = groupBy(months, ({ monthStart }) => new Date(monthStart).getUTCFullYear());

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.chart}
      contentContainerStyle={styles.content}
    >
      {[...monthsByYear].map(([year, yearMonths]) => (
        <View key={year} style={{ flexGrow: yearMonths.length }}>
          <Row gap={0} align="flex-end" justify="space-around">
            {yearMonths.map((month) => (
              <MonthBar key={month.monthStart} {...month} maxTwd={maxTwd} />
            ))}
          </Row>
          {monthsByYear.size > 1 && (
            <View style={styles.year}>
              <AppText compact variant="caption" color="textMuted">
                {year}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

type MonthBarProps = { monthStart: string; totalTwd: number; maxTwd: number };

function MonthBar({ monthStart, totalTwd, maxTwd }: MonthBarProps) {
  const language = useLanguage();
  const isHighest = totalTwd === maxTwd;
  const height = (MAX_BAR_HEIGHT * totalTwd) / maxTwd;
  return (
    <View
      accessible
      aria-label={`${formatMonthTitle(monthStart, language)} ${formatTwd(totalTwd)}`}
      style={styles.month}
    >
      <AppText
        compact
        variant="secondary"
        color={isHighest ? "accent" : "textSecondary"}
        style={styles.amount}
      >
        {formatInteger(totalTwd)}
      </AppText>
      <View style={[styles.bar, isHighest && styles.highestBar, { height }]} />
      <AppText compact variant="caption" color="textMuted">
        {formatMonth(monthStart, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, alignItems: "flex-end", paddingHorizontal: spacing.md },
  year: {
    alignItems: "center",
    marginHorizontal: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderStrong,
  },
  month: { minWidth: 40, alignItems: "center", gap: spacing.xs },
  amount: { fontFamily: typography.numeralSmall.fontFamily },
  bar: { width: 28, minHeight: 2, borderRadius: 6, backgroundColor: colors.accentDim },
  highestBar: { backgroundColor: colors.accent },
});
