import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { getTeam } from "@/constants/teams";
import { spacing } from "@/constants/theme";
import type { ScheduleGame } from "@/types/schedule";
import { SIDES } from "@/utils/gameState";
import { getOpponentId, getTeamGameState } from "@/utils/scheduleGames";

const STATE_COLORS = {
  win: "win",
  loss: "loss",
  tie: "textSecondary",
  live: "live",
  home: "text",
  away: "textMuted",
  postponed: "textMuted",
  suspended: "textMuted",
  cancelled: "textMuted",
} as const;

type Props = { games: readonly ScheduleGame[] };

function isCalledOff({ status }: ScheduleGame): boolean {
  return status === "postponed" || status === "cancelled";
}

/** The opponent of `teamId` in each game, above the side or the result. */
export function TeamDaySummary({ games, teamId }: Props & { teamId: string }) {
  const { t } = useTranslation();
  return games.map((game) => {
    const state = getTeamGameState(game, teamId);
    return (
      <View key={game.id} style={styles.teamGame}>
        <View style={isCalledOff(game) && styles.calledOff}>
          <TeamBadge teamId={getOpponentId(game, teamId)} size={22} />
        </View>
        <AppText compact variant="caption" color={STATE_COLORS[state]}>
          {t(`schedule.states.${state}`)}
        </AppText>
      </View>
    );
  });
}

/** The two clubs' glyphs for each game, the away club on the left. */
export function LeagueDaySummary({ games }: Props) {
  return games.map((game) => (
    <Row key={game.id} gap={0} style={[styles.matchup, isCalledOff(game) && styles.calledOff]}>
      {SIDES.map((side) => {
        const { glyph, glyphColor, badgeColor } = getTeam(game[`${side}_team`].id);
        return (
          <Text
            key={side}
            allowFontScaling={false}
            style={[styles.glyph, { color: glyphColor, backgroundColor: badgeColor }]}
          >
            {glyph}
          </Text>
        );
      })}
    </Row>
  ));
}

const styles = StyleSheet.create({
  teamGame: { alignItems: "center" },
  calledOff: { opacity: 0.35 },
  matchup: { marginTop: 1, borderRadius: spacing.xs, overflow: "hidden" },
  glyph: {
    width: 16,
    fontSize: 10,
    lineHeight: 13,
    fontWeight: "700",
    textAlign: "center",
    includeFontPadding: false,
  },
});
