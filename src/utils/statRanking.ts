import type { StatCode, StatGroup, TeamStatsEntry, TeamStatsTable } from "@/types/stats";

const LOWER_IS_BETTER: Record<StatGroup, StatCode[]> = {
  batting: ["SO"],
  pitching: ["ERA", "WHIP", "BB", "H", "HR", "R", "ER", "WP", "BK"],
  fielding: ["E", "SBA", "PB"],
};

export type RankedTeam = TeamStatsEntry & { rank: number };

export function isLowerBetter(group: StatGroup, stat: StatCode): boolean {
  return LOWER_IS_BETTER[group].includes(stat);
}

/** Returns the rows of `table` with the best value of `stat` first. Equal values share a rank. */
export function rankTeams({ group, rows }: TeamStatsTable, stat: StatCode): RankedTeam[] {
  function getSortKey({ values }: TeamStatsEntry): number {
    const value = values[stat];
    if (value === undefined) return Infinity;
    return isLowerBetter(group, stat) ? value : -value;
  }

  return rows
    .map((row) => ({
      ...row,
      rank: 1 + rows.filter((other) => getSortKey(other) < getSortKey(row)).length,
    }))
    .sort((first, second) => first.rank - second.rank);
}
