import type { Schemas } from "./api";

export type ScheduleEntry = Schemas["ScheduleEntry"];
export type SeasonList = Schemas["SeasonList"];
export type SeasonSchedule = Schemas["SeasonSchedule"];
