import { millisecondsInHour } from "date-fns/constants";
import type { GameSummary } from "@/types/games";

const OPENS_BEFORE_START_MS = 2 * millisecondsInHour;
const CLOSES_AFTER_END_MS = millisecondsInHour;

/** Whether the check-in is open or will open. The server judges time and distance. */
export function shouldOfferCheckIn(game: GameSummary, now: Date): boolean {
  if (!game.venue.has_coordinates) return false;
  if (game.ended_at === null) return true;
  // A game that is called off early closes before it would have opened.
  const opensAtMs = Date.parse(game.start_time) - OPENS_BEFORE_START_MS;
  return Math.max(now.getTime(), opensAtMs) <= Date.parse(game.ended_at) + CLOSES_AFTER_END_MS;
}
