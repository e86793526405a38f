import type { AxiosInstance } from "axios";
import { millisecondsInDay } from "date-fns/constants";
import type { Diary } from "@/stores/diaryStore";
import type { DiaryGame } from "@/types/diary";
import { splitIntoBatches } from "@/utils/batches";
import { convertToDiaryGame, isAwaitingResult } from "@/utils/diaryGames";
import { fetchDiaryGames, MAX_BATCH_SIZE } from "./diaryApi";

const CORRECTION_PERIOD_MS = 3 * millisecondsInDay;

/** Returns every entry's game once per app start, and afterward those likely to change. */
export function listStaleGameIds(diary: Diary): string[] {
  const { entries, hasRefreshedAllGames } = diary.store.getState();
  const nowMs = diary.environment.getTimeMs();
  const gameIds = entries
    .filter(({ game }) => !hasRefreshedAllGames || isLikelyToChange(game, nowMs))
    .map(({ game }) => game.id);
  return [...new Set(gameIds)];
}

/** Updates the entries' copies of the games in `gameIds`. */
export async function refreshGames(
  diary: Diary,
  client: AxiosInstance,
  gameIds: string[],
): Promise<void> {
  for (const ids of splitIntoBatches(gameIds, MAX_BATCH_SIZE)) {
    const gamesById = new Map((await fetchDiaryGames(client, ids)).map((game) => [game.id, game]));
    await diary.update((state) =>
      state.entries.flatMap((entry) => {
        const game = gamesById.get(entry.game.id);
        if (!game) return [];
        const record = { ...entry, game: convertToDiaryGame(game, entry.game.date) };
        return { id: entry.id, record };
      }),
    );
  }
  diary.store.setState({ hasRefreshedAllGames: true });
}

function isLikelyToChange(game: DiaryGame, nowMs: number): boolean {
  return isAwaitingResult(game) || nowMs - Date.parse(game.start_time) < CORRECTION_PERIOD_MS;
}
