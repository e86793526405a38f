import type { GameBoxScore, GameDetail, GameLineups, GameLog, TodayGames } from "@/types/games";
import { isSameHalfInning } from "@/utils/gameState";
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
  if (game.log_version === null) return snapshot;
  if (game.log_version === previous?.content.log_version) {
    return { ...snapshot, content: prependEarlierHalfInnings(game, previous.content) };
  }

  const log = await fetchSnapshot<GameLog>(`${buildGamePath(gameId)}/log`);
  const content = prependEarlierHalfInnings(game, log.content);
  if (log.etag?.includes(game.log_version)) return { ...snapshot, content };
  // The game changed between the two requests, so the next poll must fetch both again.
  return { ...snapshot, etag: null, content: { ...content, log_version: null } };
}

function prependEarlierHalfInnings(game: GameDetail, log: GameLog): GameDetail {
  const earlier = log.plate_appearances.filter(
    (appearance) => !game.plate_appearances.some((latest) => isSameHalfInning(appearance, latest)),
  );
  return { ...game, plate_appearances: [...earlier, ...game.plate_appearances] };
}
