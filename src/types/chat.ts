import type { Schemas } from "./api";

export type ChatMessage = Schemas["MessageResponse"];
export type MessagePage = Schemas["Page_MessageResponse_"];
export type MessageQuota = Schemas["MessageQuota"];
export type MessageStateEvent = Schemas["MessageStateEvent"];
export type RoomSchedule = Schemas["RoomSchedule"];
export type GameRoomPreview = Schemas["GameRoomPreview"];
export type Thread = Schemas["ThreadResponse"];
export type NewThread = Schemas["NewThread"];
export type TimelinePlay = Schemas["TimelinePlayResponse"];

/** The newest messages of a room without a gap, oldest first. */
export type RoomHistory = { messages: ChatMessage[]; olderCursor: string | null };

/** A message that the server has not acknowledged. */
export type OutgoingMessage = { id: string; text: string; hasFailed: boolean };

export type TimelineItem = { key: string } & (
  | { type: "date"; date: string }
  | { type: "message"; message: ChatMessage; isContinuation: boolean }
  | { type: "play"; play: TimelinePlay }
  | { type: "outgoing"; message: OutgoingMessage }
);

/** The reason why the composer is disabled. */
export type ComposerRestriction =
  | { type: "guest" | "closed" | "offline" | "connecting" | "limit" }
  | { type: "upcoming"; opensAt: string }
  | { type: "suspended"; suspendedUntil: string };
