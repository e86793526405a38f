import type { QueryKey } from "@tanstack/react-query";
import { THREADS_QUERY_KEY } from "@/constants/chat";
import { isTransientError } from "@/services/apiError";
import { queryClient } from "@/services/queryClient";
import {
  emitSocketEvent,
  isSocketConnected,
  subscribeToSocketConnection,
  subscribeToSocketEvent,
} from "@/services/socketClient";
import { addMessages, applyStateEvent } from "@/utils/chatHistory";
import { getHistoryQueryKey, updateHistory } from "./roomHistory";

const JOIN_RETRY_DELAY_MS = 3_000;

/** Keeps a room's cached history current, across reconnects, until the returned function is called. */
export function subscribeToRoom(roomId: string): () => void {
  let isSubscribed = true;

  async function joinRoom(): Promise<void> {
    if (!isSubscribed || !isSocketConnected()) return;
    try {
      await emitSocketEvent("room:join", { room_id: roomId });
    } catch (error) {
      // The history request reports a room that does not exist.
      if (isTransientError(error)) setTimeout(joinRoom, JOIN_RETRY_DELAY_MS);
      return;
    }
    if (!isSubscribed) return;
    // Events cover what happens after the join, and these requests what happened before it.
    await Promise.all([getHistoryQueryKey(roomId), THREADS_QUERY_KEY].map(restartQuery));
  }

  const unsubscribeFunctions = [
    subscribeToSocketConnection(joinRoom),
    subscribeToSocketEvent("message:new", ({ room_id, messages }) => {
      if (room_id === roomId) updateHistory(roomId, (history) => addMessages(history, messages));
    }),
    subscribeToSocketEvent("message:state", (event) => {
      if (event.room_id !== roomId) return;
      updateHistory(roomId, (history) => applyStateEvent(history, event));
    }),
  ];
  void joinRoom();

  return () => {
    isSubscribed = false;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    if (!isSocketConnected()) return;
    // Leaving fails only with the connection, which leaves every room.
    emitSocketEvent("room:leave", { room_id: roomId }).catch(() => undefined);
  };
}

/** Invalidation alone would share a first request that is still in progress. */
export async function restartQuery(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
