import { queryOptions, useQuery } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { fetchBoxScore, fetchGame, fetchLineups, fetchTodayGames } from "@/services/gamesService";
import { queryClient } from "@/services/queryClient";
import { selectContent, type Snapshot } from "@/services/snapshotService";
import type { GameDetail, GameOverview, TodayGames } from "@/types/games";

const GAME_PERSIST_MS = millisecondsInDay;
const TODAY_PERSIST_MS = 7 * millisecondsInDay;
const OUTDATED_RESOURCE_RETRY_MS = 15_000;

export const todayQuery = queryOptions({
  queryKey: ["games", "today"],
  queryFn: ({ client, queryKey }) =>
    fetchTodayGames(client.getQueryData<Snapshot<TodayGames>>(queryKey)),
  gcTime: TODAY_PERSIST_MS,
  meta: { persistMs: TODAY_PERSIST_MS },
});

/** Returns the game as Today last showed it, without a request. */
export function getCachedOverview(gameId: string): GameOverview | undefined {
  const today = queryClient.getQueryData(todayQuery.queryKey)?.content;
  return today && [...today.games, ...today.yesterday_games].find(({ id }) => id === gameId);
}

export function buildGameQuery(gameId: string) {
  return queryOptions({
    queryKey: ["games", "detail", gameId],
    queryFn: ({ client, queryKey }) =>
      fetchGame(gameId, client.getQueryData<Snapshot<GameDetail>>(queryKey)),
    // A full log is about 100 KB, so only Today's games are stored on the phone.
    ...(getCachedOverview(gameId) && {
      gcTime: GAME_PERSIST_MS,
      meta: { persistMs: GAME_PERSIST_MS },
    }),
  });
}

/** Reads today's games. A screen keeps them current with `useTodayPolling`. */
export function useTodayGames() {
  return useQuery({ ...todayQuery, select: selectContent });
}

/** Reads one game with its whole log. A screen keeps it current with `useGamePolling`. */
export function useGame(gameId: string) {
  return useQuery({ ...buildGameQuery(gameId), select: selectContent });
}

function getFreshness(query: { data?: Snapshot<unknown>; isError: boolean }) {
  return { updatedAt: query.data?.readAt, isStale: query.isError || query.data?.isSourceStale };
}

/** Changes on every poll, unlike `useTodayGames`: call it in the component that shows the time. */
export function useTodayFreshness() {
  return getFreshness(useQuery(todayQuery));
}

/** Changes on every poll, unlike `useGame`: call it in the component that shows the time. */
export function useGameFreshness(gameId: string) {
  return getFreshness(useQuery(buildGameQuery(gameId)));
}

export function useLineups(game: GameDetail, isVisible: boolean) {
  return useGameResource(game, "lineups", fetchLineups, isVisible);
}

export function useBoxScore(game: GameDetail, isVisible: boolean) {
  return useGameResource(game, "box_score", fetchBoxScore, isVisible);
}

/** Fetches `resource` while it is visible and its cached ETag lacks the version that `game` names. */
function useGameResource<Content>(
  game: GameDetail,
  resource: "lineups" | "box_score",
  fetchResource: (gameId: string, previous?: Snapshot<Content>) => Promise<Snapshot<Content>>,
  isVisible: boolean,
) {
  const version = game[`${resource}_version`];
  return useQuery({
    queryKey: ["games", resource, game.id],
    queryFn: ({ client, queryKey }) => fetchResource(game.id, client.getQueryData(queryKey)),
    select: selectContent<Content>,
    enabled: ({ state }) => isVisible && version !== null && !state.data?.etag?.includes(version),
    staleTime: 0,
    refetchInterval: OUTDATED_RESOURCE_RETRY_MS,
    gcTime: GAME_PERSIST_MS,
    meta: { persistMs: GAME_PERSIST_MS },
  });
}
