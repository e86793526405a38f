import type { Schemas } from "./api";

export type GamePitchData = Schemas["GamePitchData"];
export type PitchMeasurement = Schemas["PitchMeasurement"];
export type TrackedPitch = Schemas["TrackedPitch"];
export type TrackedPlateAppearance = Schemas["TrackedPlateAppearance"];
