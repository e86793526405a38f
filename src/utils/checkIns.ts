import type { GameSummary } from "@/types/games";

const CLOSES_AFTER_END_MS = 60 * 60 * 1000;

/** Whether to offer the check-in. The server judges time and distance. */
export function shouldOfferCheckIn({ venue, ended_at }: GameSummary, now: Date): boolean {
  if (!venue.has_coordinates) return false;
  return ended_at === null || now.getTime() <= Date.parse(ended_at) + CLOSES_AFTER_END_MS;
}
