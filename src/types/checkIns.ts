import type { Schemas } from "./api";

export type Achievement = Schemas["Achievement"];
export type AchievementCode = Schemas["AchievementCode"];
export type CheckInResult = Schemas["CheckInResult"];
export type DevicePosition = Schemas["DevicePosition"];
export type SeasonCheckIns = Schemas["SeasonCheckIns"];
