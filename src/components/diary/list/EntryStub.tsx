import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LiveTag } from "@/components/games/LiveTag";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { getTeam } from "@/constants/teams";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryEntry } from "@/types/diary";
import { formatNumericDate, formatWeekday } from "@/utils/dateTime";
import { listPhotoKeys } from "@/utils/diaryEntries";
import { getOutcome } from "@/utils/diaryOutcome";
import { describeDiaryGame } from "@/utils/diaryText";
import { formatTwd } from "@/utils/numberFormat";
import { GameScore } from "../GameScore";
import { OutcomeStamp } from "../OutcomeStamp";
import { Perforation } from "../Perforation";
import { SyncStateLabel } from "../SyncStateLabel";
import { ThumbnailStrip } from "./ThumbnailStrip";

/** A list row drawn as a ticket stub in the home club's color. */
export const EntryStub = memo(function EntryStub({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { game } = entry;
  const outcome = getOutcome(entry);
  const details = [
    game.venue.short_name[language],
    entry.seat,
    entry.spend_twd > 0 && formatTwd(entry.spend_twd),
  ].filter(Boolean);
  const labelParts = [
    formatNumericDate(game.date, language),
    describeDiaryGame(t, game, language),
    outcome !== "none" && t(`diary.results.${outcome}`),
    ...details,
    t(`diary.syncStates.${entry.sync_state}`),
  ].filter(Boolean);

  return (
    <Card
      aria-label={labelParts.join(t("games.separator"))}
      padded={false}
      onPress={() => router.push(`/diary/${entry.id}`)}
      style={styles.ticket}
    >
      <View style={[styles.date, { backgroundColor: getTeam(game.home_team_id).gradientColor }]}>
        <AppText compact variant="caption" color="textOnGradient">
          {formatWeekday(game.date, language)}
        </AppText>
        <AppText variant="numeralLarge">{new Date(game.date).getUTCDate()}</AppText>
      </View>
      <Perforation vertical />
      <View style={styles.body}>
        <Row justify="space-between" style={styles.headline}>
          <Row>
            <TeamBadge teamId={game.away_team_id} />
            <GameScore game={game} />
            <TeamBadge teamId={game.home_team_id} />
          </Row>
          {game.status === "live" ? <LiveTag /> : <OutcomeStamp outcome={outcome} />}
        </Row>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {details.join(" · ")}
        </AppText>
        <ThumbnailStrip photoKeys={listPhotoKeys(entry)} />
        <SyncStateLabel state={entry.sync_state} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  ticket: { flexDirection: "row", marginTop: spacing.md },
  date: { width: 68, alignItems: "center", justifyContent: "center" },
  body: { flex: 1, gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  headline: { minHeight: 34 },
});
