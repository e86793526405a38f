import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { DiaryEntry } from "@/types/diary";
import { calculateSpending } from "@/utils/diaryInsights";
import { formatInteger, formatTwd } from "@/utils/numberFormat";
import { SpendingChart } from "./SpendingChart";
import { TitledCard } from "./TitledCard";

export function SpendingCard({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const { totalTwd, averageTwd, months } = calculateSpending(entries);
  if (totalTwd === 0) {
    return (
      <TitledCard title={t("diary.fields.spending")}>
        <AppText variant="secondary" color="textSecondary">
          {t("diary.insights.noSpending")}
        </AppText>
      </TitledCard>
    );
  }

  return (
    <TitledCard
      title={t("diary.fields.spending")}
      detail={t("diary.insights.averageSpending", { amount: formatTwd(averageTwd) })}
    >
      <Row accessible aria-label={formatTwd(totalTwd)} gap={spacing.xs} align="baseline">
        <AppText variant="secondary" color="textSecondary">
          NT$
        </AppText>
        <AppText variant="numeralLarge">{formatInteger(totalTwd)}</AppText>
      </Row>
      <SpendingChart months={months} />
    </TitledCard>
  );
}
