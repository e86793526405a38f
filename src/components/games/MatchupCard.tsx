import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { GameDetail } from "@/types/games";
import { getCurrentPlateAppearance } from "@/utils/gameState";
import { CountDots } from "./CountDots";

const COUNT_LIGHTS = [
  { letter: "B", field: "balls", total: 3, color: "ball" },
  { letter: "S", field: "strikes", total: 2, color: "strike" },
  { letter: "O", field: "outs", total: 2, color: "live" },
] as const;

export function MatchupCard({ game }: { game: GameDetail }) {
  const { t } = useTranslation();
  const { situation, pitcher, batter } = game;
  if (!situation) return null;

  // The league names the next batter only with the first pitch to him.
  const batterRole = t(
    getCurrentPlateAppearance(game) ? "games.matchup.batter" : "games.matchup.previousBatter",
  );
  const battingOrder =
    batter?.batting_order && t("games.matchup.battingOrder", { order: batter.batting_order });

  return (
    <Card style={styles.card}>
      <View accessible style={styles.player}>
        {pitcher && (
          <PlayerLines
            caption={t("games.matchup.pitcher")}
            name={pitcher.name}
            align="left"
            statLine={`${t("plays.pitchCount", { count: pitcher.pitch_count })} · ${pitcher.strikeouts} K`}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t("games.spoken.count", { balls: situation.balls, strikes: situation.strikes })}
      >
        {COUNT_LIGHTS.map(({ letter, field, total, color }) => (
          <Row key={field} gap={spacing.xs}>
            <AppText variant="numeralSmall" style={styles.letter}>
              {letter}
            </AppText>
            <CountDots
              count={situation[field]}
              total={Math.max(situation[field], total)}
              color={color}
            />
          </Row>
        ))}
      </View>
      <View accessible style={styles.player}>
        {batter && (
          <PlayerLines
            caption={[batterRole, battingOrder].filter(Boolean).join(" · ")}
            name={batter.name}
            align="right"
            statLine={t("games.matchup.batterLine", { hits: batter.hits, atBats: batter.at_bats })}
          />
        )}
      </View>
    </Card>
  );
}

type PlayerLinesProps = {
  caption: string;
  name: string;
  statLine: string;
  align: "left" | "right";
};

function PlayerLines({ caption, name, statLine, align }: PlayerLinesProps) {
  return (
    <>
      <AppText variant="caption" color="textMuted" align={align}>
        {caption}
      </AppText>
      <AppText variant="bodyBold" align={align}>
        {name}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align={align}>
        {statLine}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  player: { flex: 1 },
  letter: { width: 12, fontSize: 15, lineHeight: 17 },
});
