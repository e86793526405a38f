import type { ChatMessage, RoomSchedule, Thread, TimelinePlay } from "@/types/chat";
import { buildAuthor } from "./moderation";

const FIRST_MESSAGE_TIME = Date.parse("2026-09-12T19:00:00+08:00");

function getTimestamp(minute: number): string {
  return new Date(FIRST_MESSAGE_TIME + minute * 60_000).toISOString();
}

/** A message sent `minute` minutes after 19:00 on the day of the built game. */
export function buildMessage(minute: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${minute}`,
    author: buildAuthor(),
    text: `Message ${minute}`,
    state: "visible",
    created_at: getTimestamp(minute),
    cursor: `cursor-${minute}`,
    ...overrides,
  };
}

export function buildTimelinePlay(minute: number): TimelinePlay {
  return {
    event_number: `play-${minute}`,
    play: {
      inning: 7,
      half: "bottom",
      kind: "pitch",
      batter: { id: "batter-1", name: "周柏宇" },
      result: "double",
      direction: null,
      runner_play: null,
      runs_scored: 2,
    },
    away_score: 3,
    home_score: 5,
    created_at: getTimestamp(minute),
  };
}

export function buildRoomSchedule(overrides: Partial<RoomSchedule> = {}): RoomSchedule {
  return { status: "open", opens_at: "2026-09-12T16:35:00+08:00", closes_at: null, ...overrides };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: "thread-1",
    author: buildAuthor(),
    title: "Bullpen",
    state: "visible",
    ...overrides,
  };
}
