import type { Schemas } from "./api";

export type LeaderboardEntry = Schemas["LeaderboardEntry"];
export type Leaderboards = Schemas["Leaderboards"];
export type LeaderboardTable = Schemas["LeaderboardTable"];
export type SeasonPeriod = Schemas["SeasonPeriod"];
export type Standings = Schemas["Standings"];
export type StandingsEntry = Schemas["StandingsEntry"];
export type StatCode = Schemas["StatCode"];
export type StatGroup = Schemas["StatGroup"];
export type TeamStats = Schemas["TeamStats"];
export type TeamStatsEntry = Schemas["TeamStatsEntry"];
export type TeamStatsTable = Schemas["TeamStatsTable"];

export type TeamEntry = Pick<StandingsEntry, "team_id" | "team_name">;

/** `label` is the short form that heads a column. */
export type StatDefinition = { label: string; name: string; description: string };
