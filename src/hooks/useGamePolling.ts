import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { GameStatus } from "@/types/games";
import { getTaipeiDate } from "@/utils/dateTime";
import { buildGameQuery, todayQuery } from "./useGames";
import { useNow } from "./useNow";
import { useSocketEvent } from "./useSocket";

const LIVE_POLL_INTERVAL_MS = 15_000;
const PREGAME_POLL_INTERVAL_MS = 60_000;

function getPollInterval(games: readonly { status: GameStatus }[]): number | false {
  if (games.some(({ status }) => status === "live")) return LIVE_POLL_INTERVAL_MS;
  const isUpcoming = games.some(({ status }) => status === "scheduled" || status === "suspended");
  return isUpcoming && PREGAME_POLL_INTERVAL_MS;
}

/** Keeps `useGame(gameId)` current while the calling screen is focused and in the foreground. */
export function useGamePolling(gameId: string): void {
  const isFocused = useIsFocused();
  const { refetch } = useQuery({
    ...buildGameQuery(gameId),
    enabled: isFocused,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data.content] : []),
  });

  useSocketEvent("game:updated", (event) => {
    if (isFocused && event.game_id === gameId) void refetch();
  });
}

/** Keeps `useTodayGames()` current while the calling screen is focused and in the foreground. */
export function useTodayPolling(): void {
  const isFocused = useIsFocused();
  const currentDate = getTaipeiDate(useNow());
  const { refetch } = useQuery({
    ...todayQuery,
    enabled: isFocused,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => {
      if (!state.data) return false;
      const { date, games } = state.data.content;
      const isPastMidnight = date < currentDate;
      return isPastMidnight ? LIVE_POLL_INTERVAL_MS : getPollInterval(games);
    },
  });

  useSocketEvent("game:updated", () => {
    if (isFocused) void refetch();
  });
}
