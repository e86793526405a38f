import type { Schemas } from "./api";
import type { GameListing, GameOverview } from "./games";

export type ScheduleEntry = Schemas["ScheduleEntry"];
export type SeasonList = Schemas["SeasonList"];
export type SeasonSchedule = Schemas["SeasonSchedule"];

/** One date of a game. A postponed game has one for each date that it was scheduled on. */
export type ScheduleGame = GameListing &
  Pick<GameOverview, "date" | "kind" | "number"> & { hasDiaryEntry: boolean };

export type ScheduleFilters = {
  teamId: string | null;
  venueId: string | null;
  isThemeDayOnly: boolean;
};
