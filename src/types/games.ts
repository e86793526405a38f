import type { Schemas } from "./api";

export type GameBoxScore = Schemas["GameBoxScore"];
export type GameDetail = Schemas["GameDetail"];
export type GameLineups = Schemas["GameLineups"];
export type GameLog = Schemas["GameLog"];
export type GameOverview = Schemas["GameOverview"];
export type GameSituation = Schemas["GameSituation"];
export type GameStatus = Schemas["GameStatus"];
export type GameSummary = Schemas["GameSummary"];
export type LineupEntry = Schemas["LineupEntry"];
export type OccupiedBases = Schemas["OccupiedBases"];
export type PitchResult = Schemas["PitchResult"];
export type PlateAppearance = Schemas["PlateAppearance"];
export type PlayEvent = Schemas["PlayEvent"];
export type Position = Schemas["Position"];
export type ScoringPlay = Schemas["ScoringPlay"];
export type TeamBoxScore = Schemas["TeamBoxScore"];
export type TeamRecord = GameOverview["away_record"];
export type TeamSummary = Schemas["TeamSummary"];
export type TodayGames = Schemas["TodayGames"];
export type VenueSummary = Schemas["VenueSummary"];

export type Side = "away" | "home";
export type HalfInning = Pick<GameSituation, "inning" | "half">;

/** The fields that a card or scoreboard needs. It shows the other overview fields if present. */
export type GameListing = Partial<GameOverview> &
  Pick<GameOverview, "id" | "status" | "start_time" | "venue" | `${Side}_team` | `${Side}_score`>;
