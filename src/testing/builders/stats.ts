import { getTeam } from "@/constants/teams";

const SEASON_DATA = { season: 2026, updated_at: "2026-09-12T18:20:00+08:00" };

function buildTeamEntry(teamId = "AAA011") {
  return { team_id: teamId, team_name: getTeam(teamId).fullName.zh };
}

export function buildStandingsEntry(overrides = {}) {
  return {
    ...buildTeamEntry(overrides.team_id),
    rank: 1,
    wins: 27,
    losses: 18,
    ties: 1,
    win_percentage: 0.6,
    games_behind: 0,
    streak: { kind: "win", length: 3 },
    last_ten: { wins: 7, losses: 3, ties: 0 },
    ...overrides,
  };
}

export function buildStandings(overrides = {}) {
  return {
    ...SEASON_DATA,
    seasons: [2026, 2025],
    current_period: "second_half",
    tables: [{ period: "second_half", rows: [buildStandingsEntry()] }],
    ...overrides,
  };
}

export function buildTeamStatsTable(group, valuesByTeamId, period = "full_year") {
  const rows = Object.entries(valuesByTeamId).map(([teamId, values]) => ({
    ...buildTeamEntry(teamId),
    values,
  }));
  return { period, group, stats: Object.keys(rows[0].values), rows };
}

export function buildLeaderboardEntry(overrides = {}) {
  const player = { player_id: `player-${overrides.rank ?? 1}`, player_name: "周柏宇" };
  return { ...buildTeamEntry(overrides.team_id), ...player, rank: 1, value: 0.334, ...overrides };
}

/** The response of the team statistics or the leaderboards. */
export function buildSeasonTables(tables) {
  return { ...SEASON_DATA, tables };
}
