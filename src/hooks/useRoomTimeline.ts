import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { isTransientError } from "@/services/apiError";
import {
  fetchHistory,
  getCachedHistory,
  getHistoryQueryKey,
  loadOlderMessages,
  updateHistory,
} from "@/services/chat/roomHistory";
import { subscribeToRoom } from "@/services/chat/roomSubscription";
import { removeOutgoingMessage, selectOutbox, useOutboxStore } from "@/stores/outboxStore";
import type { RoomHistory, TimelineItem, TimelinePlay } from "@/types/chat";
import { keepNewestMessages } from "@/utils/chatHistory";
import { buildTimeline } from "@/utils/chatTimeline";
import { useBlockedUserIds } from "./useBlocks";

const MAX_MESSAGE_COUNT_AT_END = 400;
const MAX_MESSAGE_COUNT = 2_000;
const TRIMMED_MESSAGE_COUNT = 150;

/** Loads a room's newest messages, and receives its events while `isActive`. */
export function useRoomHistory(roomId: string, isActive: boolean) {
  useEffect(() => {
    if (isActive) return subscribeToRoom(roomId);
  }, [roomId, isActive]);

  return useQuery({
    queryKey: getHistoryQueryKey(roomId),
    queryFn: () => fetchHistory(roomId),
    enabled: isActive,
    // Sharing compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: false,
    // Both also reconnect the socket, and each join reloads the history.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    // A reload that gave up would leave a gap before the messages that events go on adding.
    retry: (_failureCount, error) => isTransientError(error) && Boolean(getCachedHistory(roomId)),
  });
}

export function useOlderMessages(roomId: string) {
  return useMutation({ mutationFn: () => loadOlderMessages(roomId) });
}

/** Bounds a busy room's memory. The limit is higher while the fan reads older messages. */
export function useHistoryTrim(roomId: string, history: RoomHistory, isAtEnd: boolean): void {
  const maxCount = isAtEnd ? MAX_MESSAGE_COUNT_AT_END : MAX_MESSAGE_COUNT;
  const shouldTrim = history.messages.length > maxCount;
  useEffect(() => {
    if (!shouldTrim) return;
    updateHistory(roomId, (current) => keepNewestMessages(current, TRIMMED_MESSAGE_COUNT));
  }, [roomId, shouldTrim]);
}

export function useTimelineItems(
  roomId: string,
  history: RoomHistory,
  plays: readonly TimelinePlay[] | undefined,
): TimelineItem[] {
  const blockedUserIds = useBlockedUserIds();
  const outgoingMessages = useOutboxStore((state) => selectOutbox(state, roomId).messages);

  // A message whose acknowledgement was lost shows up in the history instead.
  useEffect(() => {
    for (const { id } of outgoingMessages) {
      if (history.messages.some((message) => message.id === id)) removeOutgoingMessage(roomId, id);
    }
  }, [roomId, history, outgoingMessages]);

  return useMemo(
    () => buildTimeline({ history, plays: plays ?? [], outgoingMessages, blockedUserIds }),
    [history, plays, outgoingMessages, blockedUserIds],
  );
}
