import { ChartSquareIcon } from "@solar-icons/react-native/bold/chart-square";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useBoxScore } from "@/hooks/useGames";
import { useSelectedSide } from "@/hooks/useSelectedSide";
import type { GameOverview, TeamBoxScore } from "@/types/games";
import { formatInningsPitched } from "@/utils/numberFormat";
import { BoxScoreTable } from "./BoxScoreTable";
import type { GameTabProps } from "./GameTabs";
import { SideChips } from "./SideChips";

const BATTING_FIELDS = [
  "at_bats",
  "runs",
  "hits",
  "runs_batted_in",
  "walks",
  "strikeouts",
] as const;
const NOTED_BATTING_FIELDS = ["home_runs", "stolen_bases"] as const;
const PITCHING_FIELDS = [
  "outs_recorded",
  "pitch_count",
  "hits",
  "runs",
  "earned_runs",
  "walks",
  "strikeouts",
] as const;
const DECISION_FIELDS = ["winning_pitcher", "losing_pitcher", "saving_pitcher"] as const;

export function BoxScoreTab({ game, isVisible, ...scrollProps }: GameTabProps) {
  const { t } = useTranslation();
  const query = useBoxScore(game, isVisible);
  const [side, setSide] = useSelectedSide(game);

  if (game.box_score_version === null) {
    const hint = game.status === "scheduled" ? t("games.boxScore.emptyHint") : undefined;
    return (
      <ScrollContent {...scrollProps}>
        <EmptyState icon={ChartSquareIcon} title={t("games.boxScore.empty")} message={hint} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent {...scrollProps}>
      <SideChips game={game} value={side} onChange={setSide} />
      <QueryState query={query}>
        {(boxScore) => (
          <>
            <BattingTable batters={boxScore[side].batting} />
            <BattingNotes batters={boxScore[side].batting} />
            <PitchingTable game={game} pitchers={boxScore[side].pitching} />
          </>
        )}
      </QueryState>
    </ScrollContent>
  );
}

type BattingProps = { batters: TeamBoxScore["batting"] };

function BattingTable({ batters }: BattingProps) {
  const { t } = useTranslation();
  const rows = batters.map((batter) => ({
    name: batter.player.name,
    note: batter.positions.map((position) => t(`plays.positions.${position}`)).join("/"),
    isSubstitute: !batter.is_starter,
    values: BATTING_FIELDS.map((field) => batter[field]),
  }));
  const totals = BATTING_FIELDS.map((field) =>
    batters.reduce((sum, batter) => sum + batter[field], 0),
  );
  return (
    <BoxScoreTable
      title={t("games.boxScore.batting.title")}
      columnTitles={BATTING_FIELDS.map((field) => t(`games.boxScore.batting.${field}`))}
      rows={[...rows, { name: t("games.boxScore.total"), values: totals }]}
    />
  );
}

function BattingNotes({ batters }: BattingProps) {
  const { t } = useTranslation();
  const notes = NOTED_BATTING_FIELDS.map((field) => ({
    title: t(`games.boxScore.batting.${field}`),
    subtitle: batters
      .filter((batter) => batter[field] > 0)
      .map((batter) =>
        batter[field] > 1 ? `${batter.player.name} ×${batter[field]}` : batter.player.name,
      )
      .join(t("games.separator")),
  })).filter(({ subtitle }) => subtitle !== "");

  if (notes.length === 0) return null;
  return (
    <ListGroup>
      {notes.map((note) => (
        <ListRow key={note.title} bold {...note} />
      ))}
    </ListGroup>
  );
}

function PitchingTable({
  game,
  pitchers,
}: {
  game: GameOverview;
  pitchers: TeamBoxScore["pitching"];
}) {
  const { t } = useTranslation();
  const rows = pitchers.map((pitcher) => {
    const decision = DECISION_FIELDS.find((field) => game[field]?.id === pitcher.player.id);
    return {
      name: pitcher.player.name,
      note: decision && t(`games.players.${decision}`),
      values: PITCHING_FIELDS.map((field) =>
        field === "outs_recorded" ? formatInningsPitched(pitcher[field]) : pitcher[field],
      ),
    };
  });
  return (
    <BoxScoreTable
      title={t("games.boxScore.pitching.title")}
      columnTitles={PITCHING_FIELDS.map((field) => t(`games.boxScore.pitching.${field}`))}
      rows={rows}
    />
  );
}
