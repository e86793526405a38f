import type { Schemas } from "./api";

export type AlertCategory = Schemas["AlertCategory"];
export type AlertPayload = Schemas["AlertPayload"];
export type AlertPreferences = Schemas["AlertPreferencesResponse"];
export type LiveActivityRegistration = Schemas["LiveActivityRegistration"];
export type LiveScore = Schemas["LiveScore"];
export type LiveScoreSituation = Schemas["LiveScoreSituation"];
export type LiveScoreTeam = Schemas["LiveScoreTeam"];
export type PushAddress = Schemas["PushAddress"];

export type AlertTarget = Pick<AlertPayload, "game_id" | "news_item_id">;
export type ReceivedAlert = AlertPayload & { title: string; body: string };
export type PreferenceChange = { category: AlertCategory; isEnabled: boolean };
