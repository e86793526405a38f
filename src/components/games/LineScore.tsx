import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { type ColorName, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameDetail, Side } from "@/types/games";
import { REGULATION_INNING_COUNT, SIDES } from "@/utils/gameState";
import { getTeamName } from "@/utils/gameText";

/** The scorer's mark for a last half-inning that the home team did not need to play. */
const UNPLAYED_HALF_MARK = "X";
const HEADER_HEIGHT = 20;
const ROW_HEIGHT = 30;

/** Twelve innings fit on a 320-point screen; a longer postseason game scrolls. */
export function LineScore({ game }: { game: GameDetail }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const playedInningCount = game.away_line_score.inning_runs.length;
  const innings = Array.from(
    { length: Math.max(playedInningCount, REGULATION_INNING_COUNT) },
    (_, index) => index + 1,
  );
  const currentInning = game.status === "live" ? game.situation?.inning : undefined;

  function getInningRuns(side: Side, inning: number) {
    const isLastInning = game.status === "final" && inning === playedInningCount;
    return (
      game[`${side}_line_score`].inning_runs[inning - 1] ?? (isLastInning ? UNPLAYED_HALF_MARK : "")
    );
  }

  function describeLine(side: Side) {
    const { inning_runs, hits, errors } = game[`${side}_line_score`];
    const team = getTeamName(game[`${side}_team`], language);
    return t("games.spoken.lineScore", {
      team,
      innings: inning_runs.join(", "),
      runs: game[`${side}_score`],
      hits,
      errors,
    });
  }

  return (
    <Card
      accessible
      role="summary"
      aria-label={SIDES.map(describeLine).join(" ")}
      padded={false}
      style={styles.card}
    >
      <View style={styles.belowHeader}>
        {SIDES.map((side) => (
          <View key={side} style={styles.cell}>
            <TeamBadge teamId={game[`${side}_team`].id} size={22} />
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.innings}
      >
        {innings.map((inning) => (
          <Column
            key={inning}
            title={inning}
            dense={innings.length > REGULATION_INNING_COUNT}
            titleColor={inning === currentInning ? "accent" : "textMuted"}
            values={SIDES.map((side) => getInningRuns(side, inning))}
            style={styles.inning}
          />
        ))}
      </ScrollView>
      <Divider vertical style={styles.belowHeader} />
      <Column title="R" values={[game.away_score, game.home_score]} valueColor="text" />
      <Column title="H" values={[game.away_line_score.hits, game.home_line_score.hits]} />
      <Column title="E" values={[game.away_line_score.errors, game.home_line_score.errors]} />
    </Card>
  );
}

type ColumnProps = {
  title: string | number;
  values: (string | number)[];
  /** Smaller numerals, which keep extra innings apart. */
  dense?: boolean;
  titleColor?: ColorName;
  valueColor?: ColorName;
  style?: StyleProp<ViewStyle>;
};

function Column({
  title,
  values,
  dense = false,
  titleColor = "textMuted",
  valueColor = "textSecondary",
  style = styles.total,
}: ColumnProps) {
  return (
    <View style={style}>
      <AppText
        variant="numeralSmall"
        color={titleColor}
        align="center"
        allowFontScaling={false}
        style={[styles.title, dense && styles.denseTitle]}
      >
        {title}
      </AppText>
      {values.map((value, index) => (
        <View key={index} style={styles.cell}>
          <AppText
            compact
            variant="numeralSmall"
            color={valueColor}
            style={dense && styles.denseValue}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: spacing.sm, paddingLeft: spacing.md },
  belowHeader: { marginTop: HEADER_HEIGHT },
  innings: { flexGrow: 1, paddingHorizontal: spacing.xs },
  inning: { flexGrow: 1, minWidth: 13 },
  total: { minWidth: "8.5%" },
  title: { fontSize: 13, lineHeight: HEADER_HEIGHT },
  denseTitle: { fontSize: 11 },
  denseValue: { fontSize: 16 },
  cell: { height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
});
