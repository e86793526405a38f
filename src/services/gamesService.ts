import type {
  GameBoxScore,
  GameDetail,
  GameLineups,
  GameLog,
  PlateAppearance,
  TodayGames,
} from "@/types/games";
import { isSameHalfInning } from "@/utils/gameState";
import { apiClient } from "./apiClient";
import { fetchSnapshot, type Snapshot } from "./snapshotService";

// `gameId` can come from a deep link.
function buildGamePath(gameId: string): string {
  return `/games/${encodeURIComponent(gameId)}`;
}

export function fetchTodayGames(previous?: Snapshot<TodayGames>) {
  return fetchSnapshot("/games/today", previous);
}

export function fetchLineups(gameId: string, previous?: Snapshot<GameLineups>) {
  return fetchSnapshot(`${buildGamePath(gameId)}/lineups`, previous);
}

export function fetchBoxScore(gameId: string, previous?: Snapshot<GameBoxScore>) {
  return fetchSnapshot(`${buildGamePath(gameId)}/box-score`, previous);
}

/**
 * Returns the game with all its plate appearances, oldest first. To keep a poll small, the server
 * sends only the latest half-inning with the game, and the earlier ones on request.
 */
export async function fetchGame(
  gameId: string,
  previous?: Snapshot<GameDetail>,
): Promise<Snapshot<GameDetail>> {
  const snapshot = await fetchSnapshot(buildGamePath(gameId), previous);
  const game = snapshot.content;
  if (game === previous?.content) return snapshot;

  const earlier = await fetchEarlierPlateAppearances(game, previous?.content);
  return {
    ...snapshot,
    content: { ...game, plate_appearances: [...earlier, ...game.plate_appearances] },
  };
}

async function fetchEarlierPlateAppearances(
  game: GameDetail,
  previousGame: GameDetail | undefined,
): Promise<PlateAppearance[]> {
  const [latestHalfInning] = game.plate_appearances;
  if (game.log_version === null || !latestHalfInning) return [];

  const log =
    game.log_version === previousGame?.log_version
      ? previousGame
      : (await apiClient.get<GameLog>(`${buildGamePath(game.id)}/log`)).data;
  return log.plate_appearances.filter(
    (appearance) => !isSameHalfInning(appearance, latestHalfInning),
  );
}
