import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import { queryClient } from "@/services/queryClient";
import type { RoomHistory } from "@/types/chat";
import { addOlderPage, isInLoadedRange } from "@/utils/chatHistory";
import { fetchMessagePage } from "./chatApi";

const MAX_RELOADED_PAGE_COUNT = 4;
const EMPTY_HISTORY: RoomHistory = { messages: [], olderCursor: null };

type HistoryUpdate = (history: RoomHistory) => RoomHistory;

/** A response can predate the socket events that arrive while it is awaited, so they are kept. */
const activeRequests = new Set<{ roomId: string; updates: HistoryUpdate[] }>();

export function getHistoryQueryKey(roomId: string) {
  return [...COMMUNITY_QUERY_KEY, "messages", roomId];
}

export function getCachedHistory(roomId: string): RoomHistory | undefined {
  return queryClient.getQueryData(getHistoryQueryKey(roomId));
}

export function updateHistory(roomId: string, update: HistoryUpdate): void {
  for (const request of activeRequests) {
    if (request.roomId === roomId) request.updates.push(update);
  }
  setCachedHistory(roomId, update);
}

/** Loads the newest page, then older ones as far back as the cache goes, to keep the scroll position. */
export function fetchHistory(roomId: string): Promise<RoomHistory> {
  const oldestMessage = getCachedHistory(roomId)?.messages[0];
  return recordUpdates(roomId, async (replayUpdates) => {
    let history = EMPTY_HISTORY;
    for (let pageCount = 0; pageCount < MAX_RELOADED_PAGE_COUNT; pageCount++) {
      history = addOlderPage(history, await fetchMessagePage(roomId, history.olderCursor));
      if (!oldestMessage || isInLoadedRange(history, oldestMessage)) break;
    }
    return replayUpdates(history);
  });
}

export async function loadOlderMessages(roomId: string): Promise<void> {
  const cursor = getCachedHistory(roomId)?.olderCursor;
  if (!cursor) return;
  await recordUpdates(roomId, async (replayUpdates) => {
    const page = await fetchMessagePage(roomId, cursor);
    // After a reload or a trim, the page would no longer adjoin the cached messages.
    setCachedHistory(roomId, (history) =>
      history.olderCursor === cursor ? replayUpdates(addOlderPage(history, page)) : history,
    );
  });
}

async function recordUpdates<Result>(
  roomId: string,
  runRequest: (replayUpdates: HistoryUpdate) => Promise<Result>,
): Promise<Result> {
  const updates: HistoryUpdate[] = [];
  const request = { roomId, updates };
  activeRequests.add(request);
  try {
    return await runRequest((history) => updates.reduce((result, apply) => apply(result), history));
  } finally {
    activeRequests.delete(request);
  }
}

function setCachedHistory(roomId: string, update: HistoryUpdate): void {
  const history = getCachedHistory(roomId);
  if (history) queryClient.setQueryData(getHistoryQueryKey(roomId), update(history));
}
