import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StatFigure } from "@/components/ui/StatFigure";
import type { DiaryEntry } from "@/types/diary";
import { splitRecordByVenue } from "@/utils/diaryInsights";
import { calculateRecord } from "@/utils/diaryOutcome";
import { formatAttendanceRecord } from "@/utils/diaryText";
import { formatRate } from "@/utils/numberFormat";

export function SeasonFigures({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const record = calculateRecord(entries);
  const venueCount = splitRecordByVenue(entries).length;
  return (
    <Card>
      <Row justify="space-around" align="flex-start" style={styles.figures}>
        <StatFigure
          value={record.gameCount}
          label={t("diary.figures.games", { count: record.gameCount })}
        />
        <StatFigure value={formatAttendanceRecord(record)} label={t("diary.figures.record")} />
        <StatFigure value={formatRate(record.winRate)} label={t("diary.figures.winRate")} />
        <StatFigure value={venueCount} label={t("diary.figures.venues", { count: venueCount })} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap" },
});
