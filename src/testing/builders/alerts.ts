import type { AlertPreferences, LiveScore, ReceivedAlert } from "@/types/alerts";
import { GAME_ID } from "./games";

export function buildAlertPreferences(overrides: Partial<AlertPreferences> = {}): AlertPreferences {
  return {
    team_score: true,
    opponent_score: true,
    lead_change: true,
    game_start: true,
    game_end: true,
    champion: true,
    playoffs: true,
    trades: true,
    injuries: true,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<ReceivedAlert> = {}): ReceivedAlert {
  return {
    category: "team_score",
    game_id: GAME_ID,
    news_item_id: null,
    team_id: "AAA011",
    title: "Dragons score!",
    body: "Bottom 7th: 周柏宇 doubles. Guardians 3–5 Dragons",
    ...overrides,
  };
}

export function buildLiveScore(overrides: Partial<LiveScore> = {}): LiveScore {
  return {
    game_id: GAME_ID,
    away: { id: "AEO011", name: "Guardians", score: 3, player_text: "P 許承翰" },
    home: { id: "AAA011", name: "Dragons", score: 5, player_text: "AB 高立辰" },
    situation: {
      half: "bottom",
      outs: 1,
      balls: 2,
      strikes: 1,
      bases: { first: true, second: false, third: false },
    },
    score_text: "Guardians 3–5 Dragons",
    status_text: "Bottom 7th",
    situation_text: "1 out, runner on first",
    stale_text: "Score may be out of date",
    is_stale: false,
    is_over: false,
    ...overrides,
  };
}
