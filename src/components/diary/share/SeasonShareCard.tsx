import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StatFigure } from "@/components/ui/StatFigure";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { spacing } from "@/constants/theme";
import type { DiaryEntry } from "@/types/diary";
import { findMainTeamId, splitRecordByVenue } from "@/utils/diaryInsights";
import { listSeasons } from "@/utils/diaryList";
import { calculateRecord } from "@/utils/diaryOutcome";
import { formatAttendanceRecord } from "@/utils/diaryText";
import { formatRate } from "@/utils/numberFormat";
import { FieldArtwork } from "../FieldArtwork";
import { Perforation } from "../Perforation";
import { ResultDots } from "../ResultDots";

const MAX_RESULT_COUNT = 44;

export function SeasonShareCard({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const teamId = findMainTeamId(entries);
  const record = calculateRecord(entries);
  const seasons = listSeasons(entries);
  const venueCount = splitRecordByVenue(entries).length;
  const title =
    seasons.length === 1
      ? t("diary.share.season", { season: seasons[0] })
      : t("diary.share.seasons", { first: seasons.at(-1), last: seasons[0] });

  return (
    <Card padded={false}>
      <View style={styles.face}>
        <TeamGradient teamId={teamId} />
        <Row>
          <TeamBadge teamId={teamId} size={34} />
          <AppText compact variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </Row>
        <Row>
          <View>
            <AppText compact variant="secondary" color="textOnGradient">
              {t("diary.summary.winRate")}
            </AppText>
            <AppText variant="numeralHero">{formatRate(record.winRate)}</AppText>
          </View>
          <FieldArtwork style={styles.artwork} />
        </Row>
        <ResultDots entries={entries} maxCount={MAX_RESULT_COUNT} />
      </View>
      <Perforation />
      <Row justify="space-around" align="flex-start" style={styles.stub}>
        <StatFigure
          value={record.gameCount}
          label={t("diary.figures.games", { count: record.gameCount })}
        />
        <StatFigure value={formatAttendanceRecord(record)} label={t("diary.figures.record")} />

        <StatFigure value={venueCount} label={t("diary.figures.venues", { count: venueCount })} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  artwork: { flex: 1, height: 104 },
  stub: { padding: spacing.lg },
});
