import type { LiveScore, PushAddress } from "@/types/alerts";

export type LiveActivityStartResult = "started" | "permission_denied";

/** A game's score on the lock screen. The app starts it; the server's pushes update and end it. */
export type LiveActivity = {
  start: (score: LiveScore) => Promise<LiveActivityStartResult>;
  /** Also releases an activity that has ended or that the fan has dismissed. */
  stop: (gameId: string) => Promise<void>;
  isRunning: (gameId: string) => Promise<boolean>;
  /** Returns null until the phone has issued the activity's token. */
  getPushAddress: (gameId: string) => Promise<PushAddress | null>;
  /** Returns a function that unsubscribes. */
  onTokenChange: (listener: () => void) => () => void;
};
