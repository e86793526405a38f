import { router } from "expo-router";
import type { AlertTarget } from "@/types/alerts";

export function openAlertTarget({ game_id, news_item_id }: AlertTarget): void {
  if (game_id) router.navigate(`/games/${game_id}`);
  else if (news_item_id) router.navigate(`/news?id=${news_item_id}`);
}

/** Game Detail and the game's room both show its score and its runs. */
export function isGameOpen(pathname: string, gameId: string | null): boolean {
  return pathname === `/games/${gameId}` || pathname === `/rooms/${gameId}`;
}
