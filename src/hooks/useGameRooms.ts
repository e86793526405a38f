import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { ROOM_SCHEDULE_QUERY_KEY, THREADS_QUERY_KEY } from "@/constants/chat";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import {
  createThread,
  fetchGameRooms,
  fetchRoomSchedule,
  fetchThreads,
  fetchTimelinePlays,
} from "@/services/chat/chatApi";
import type { NewThread, RoomSchedule, Thread } from "@/types/chat";
import type { GameListing } from "@/types/games";
import { getRefetchDelay } from "@/utils/refetchDelay";
import { refreshProfileAfterRefusal } from "./useSuspension";

const GAME_ROOMS_POLL_INTERVAL_MS = 15_000;
const THREADS_POLL_INTERVAL_MS = 30_000;

export function useGameRooms(isActive: boolean) {
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, "game-rooms"],
    queryFn: fetchGameRooms,
    enabled: isActive,
    refetchInterval: GAME_ROOMS_POLL_INTERVAL_MS,
  });
}

/** The server decides whether a room is open. It is asked again when that is due to change. */
export function useRoomSchedule(game: GameListing, isEnabled = true) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...ROOM_SCHEDULE_QUERY_KEY, game.id, game.start_time, game.status],
    queryFn: () => fetchRoomSchedule(game.id),
    enabled: isFocused && isEnabled,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getRefetchDelay(getNextChangeTime(state.data)),
  });
}

function getNextChangeTime(schedule: RoomSchedule | undefined): string | null {
  if (schedule?.status === "upcoming") return schedule.opens_at;
  return schedule?.status === "open" ? schedule.closes_at : null;
}

/** The score is in the key, so each run fetches the plays again. */
export function useTimelinePlays(game: GameListing) {
  return useQuery({
    queryKey: ["timeline-plays", game.id, game.away_score, game.home_score],
    queryFn: () => fetchTimelinePlays(game.id),
    placeholderData: keepPreviousData,
  });
}

export function useThreads(gameId: string) {
  return useQuery({
    queryKey: [...THREADS_QUERY_KEY, gameId],
    queryFn: () => fetchThreads(gameId),
    enabled: useIsFocused(),
    refetchInterval: THREADS_POLL_INTERVAL_MS,
  });
}

export function useCreateThread(gameId: string) {
  const queryClient = useQueryClient();
  const queryKey = [...THREADS_QUERY_KEY, gameId];
  return useMutation({
    mutationFn: (draft: NewThread) => createThread(gameId, draft),
    onSuccess: (thread) => {
      queryClient.setQueryData<Thread[]>(queryKey, (threads = []) => [
        ...threads.filter(({ id }) => id !== thread.id),
        thread,
      ]);
      void queryClient.invalidateQueries({ queryKey });
    },
    onError: refreshProfileAfterRefusal,
  });
}
