import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameListing, Side } from "@/types/games";
import { formatShortDate } from "@/utils/dateTime";
import { getActiveSituation, hasScore } from "@/utils/gameState";
import {
  describeGame,
  describeStatus,
  formatHalfInning,
  formatRecord,
  getTeamName,
} from "@/utils/gameText";
import { BaseDiamond } from "./BaseDiamond";
import { CountDots } from "./CountDots";
import { InningLabel } from "./InningLabel";
import { ScoreNumeral } from "./ScoreNumeral";

/** Below this screen width, a shorter inning label and a smaller diamond leave room for the score. */
const NARROW_SCREEN_WIDTH = 360;
const NARROW_DIAMOND_WIDTH = 42;

type Props = { game: GameListing };

/** Both clubs, the score and the state of play, for use on a club gradient. */
export function Scoreboard({ game }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasTwoDigitScore = Math.max(game.away_score, game.home_score) >= 10;
  const scoreVariant = hasTwoDigitScore ? "numeralLarge" : "numeralHero";
  return (
    <Row
      accessible
      role="summary"
      aria-label={describeGame(t, game, language)}
      gap={0}
      justify="space-between"
    >
      <TeamColumn game={game} side="away" />
      {hasScore(game) && <ScoreNumeral game={game} side="away" variant={scoreVariant} />}
      <View style={styles.state}>
        <GameState game={game} />
      </View>
      {hasScore(game) && <ScoreNumeral game={game} side="home" variant={scoreVariant} />}
      <TeamColumn game={game} side="home" />
    </Row>
  );
}

function TeamColumn({ game, side }: Props & { side: Side }) {
  const language = useLanguage();
  const team = game[`${side}_team`];
  const record = game[`${side}_record`];
  return (
    <View style={styles.team}>
      <TeamBadge teamId={team.id} size={46} />
      <AppText compact variant="secondaryBold" adjustsFontSizeToFit style={styles.teamName}>
        {getTeamName(team, language)}
      </AppText>
      {record && (
        <AppText compact variant="caption" color="textOnGradient">
          {formatRecord(record)}
        </AppText>
      )}
    </View>
  );
}

function GameState({ game }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const situation = getActiveSituation(game);

  if (situation) {
    return (
      <>
        <InningLabel situation={situation} short={isNarrow} />
        <BaseDiamond bases={situation.bases} width={isNarrow ? NARROW_DIAMOND_WIDTH : undefined} />
        <CountDots count={situation.outs} total={Math.max(situation.outs, 2)} color="text" />
      </>
    );
  }
  if (!hasScore(game)) {
    return (
      <>
        <AppText compact variant={game.status === "scheduled" ? "numeralLarge" : "subtitle"}>
          {describeStatus(t, game)}
        </AppText>
        <AppText compact variant="secondary" color="textOnGradient">
          {formatShortDate(game.start_time, language)}
        </AppText>
      </>
    );
  }
  const isFinal = game.status === "final";
  const note = isFinal
    ? game.away_score === game.home_score && t("games.status.tie")
    : game.situation && formatHalfInning(t, game.situation);
  return (
    <>
      <AppText compact variant="secondaryBold">
        {describeStatus(t, game)}
      </AppText>
      {note && (
        <AppText compact variant="caption" color="textOnGradient">
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  team: { width: "23%", minWidth: 66, alignItems: "center" },
  teamName: { marginTop: spacing.xs },
  state: { alignItems: "center", gap: spacing.xs },
});
