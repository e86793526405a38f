import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import { useDiaryEntries } from "@/hooks/useDiary";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryEntry } from "@/types/diary";
import { formatNumericDate } from "@/utils/dateTime";
import { filterBySeason } from "@/utils/diaryList";
import { calculateRecord, getOutcome } from "@/utils/diaryOutcome";
import { formatAttendanceRecord } from "@/utils/diaryText";
import { OutcomeStamp } from "../OutcomeStamp";
import { Perforation } from "../Perforation";
import { TicketFace } from "../TicketFace";

/** The type excludes the private fields: seat, ticket photo, spending, companions and note. */
type Props = { entry: Pick<DiaryEntry, "game" | "supported_team_id" | "photo_keys"> };

export function EntryShareCard({ entry }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { game } = entry;
  const seasonEntries = filterBySeason(useDiaryEntries(), game.season);
  const recordToDate = calculateRecord(
    seasonEntries.filter((other) => other.game.start_time <= game.start_time),
  );

  return (
    <Card padded={false}>
      <TicketFace game={game} coverPhotoKey={entry.photo_keys[0]} />
      <Perforation />
      <Row style={styles.stub}>
        <View style={styles.details}>
          <AppText compact variant="captionBold" color="accent">
            {t("diary.share.gameNumber", { number: recordToDate.gameCount, season: game.season })} ·{" "}
            {formatAttendanceRecord(recordToDate)}
          </AppText>
          <AppText variant="numeralMedium" style={styles.date}>
            {formatNumericDate(game.date, language)}
          </AppText>
          <AppText compact variant="secondary" color="textSecondary" numberOfLines={2}>
            {game.venue.name[language]}
          </AppText>
        </View>
        <OutcomeStamp large outcome={getOutcome(entry)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stub: { padding: spacing.lg },
  details: { flex: 1 },
  date: { fontVariant: ["proportional-nums"] },
});
