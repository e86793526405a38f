import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { ROOM_SCHEDULE_QUERY_KEY } from "@/constants/chat";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import { fetchGameRooms, fetchRoomSchedule, fetchTimelinePlays } from "@/services/chat/chatApi";
import type { RoomSchedule } from "@/types/chat";
import type { GameDetail, GameListing } from "@/types/games";
import { getErrorRefetchDelay, getRefetchDelay } from "@/utils/refetchDelay";

const GAME_ROOMS_POLL_INTERVAL_MS = 15_000;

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

/** Refetches when the log's scoring plays change, which can be later than the score does. */
export function useTimelinePlays(game: GameDetail) {
  const scoringAppearances = game.plate_appearances
    .filter(({ runs_scored }) => runs_scored > 0)
    .map(({ id, result, runs_scored }) => ({ id, result, runs_scored }));
  return useQuery({
    queryKey: ["timeline-plays", game.id, scoringAppearances],
    queryFn: () => fetchTimelinePlays(game.id),
    placeholderData: keepPreviousData,
    refetchInterval: getErrorRefetchDelay,
  });
}
