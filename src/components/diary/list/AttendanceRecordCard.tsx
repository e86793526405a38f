import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { StatFigure } from "@/components/ui/StatFigure";
import { sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import type { DiaryEntry } from "@/types/diary";
import { findMainTeamId } from "@/utils/diaryInsights";
import { calculateRecord } from "@/utils/diaryOutcome";
import { formatAttendanceRecord } from "@/utils/diaryText";
import { formatRate } from "@/utils/numberFormat";
import { ResultDots } from "../ResultDots";

const RECENT_RESULT_COUNT = 5;

type Props = { entries: readonly DiaryEntry[]; season: number | null };

export function AttendanceRecordCard({ entries, season }: Props) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const attendance = calculateRecord(entries);
  const count = attendance.gameCount;
  const record = formatAttendanceRecord(attendance);
  const winRate = formatRate(attendance.winRate);

  return (
    <GradientCard
      aria-label={t("diary.summary.spoken", { count, record, winRate })}
      teamId={findMainTeamId(entries) ?? favoriteTeamId}
      onPress={() => router.push({ pathname: "/diary/insights", params: season ? { season } : {} })}
    >
      <AppText variant="secondary" color="textOnGradient">
        {t("diary.summary.winRate")}
      </AppText>
      <Row gap={0} justify="space-between" style={styles.figures}>
        <AppText variant="numeralHero">{winRate}</AppText>
        <Row gap={spacing.lg}>
          <StatFigure
            value={count}
            label={t("diary.figures.games", { count })}
            labelColor="textOnGradient"
          />
          <StatFigure
            value={record}
            label={t("diary.figures.record")}
            labelColor="textOnGradient"
          />
        </Row>
      </Row>
      <Row justify="space-between">
        <ResultDots entries={entries} maxCount={RECENT_RESULT_COUNT} />
        <Row gap={spacing.xxs}>
          <AppText compact variant="secondary" color="textOnGradient">
            {t("diary.insights.title")}
          </AppText>
          <Icon icon={AltArrowRightIcon} color="textOnGradient" size={sizes.iconSmall} />
        </Row>
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap", marginBottom: spacing.xs },
});
