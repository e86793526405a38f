import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { THREADS_QUERY_KEY } from "@/constants/chat";
import { createThread, fetchThreads } from "@/services/chat/chatApi";
import { restartQuery } from "@/services/chat/roomSubscription";
import { queryClient } from "@/services/queryClient";
import type { NewThread, Thread } from "@/types/chat";
import { getErrorRefetchDelay } from "@/utils/refetchDelay";
import { useSocketEvent } from "./useSocket";
import { refreshProfileAfterRefusal } from "./useSuspension";

/** Returns a game's threads. Events keep them current while its room or a thread is joined. */
export function useThreads(gameId: string): Thread[] {
  const queryKey = [...THREADS_QUERY_KEY, gameId];
  const { data: threads = [] } = useQuery({
    queryKey,
    queryFn: () => fetchThreads(gameId),
    enabled: useIsFocused(),
    refetchInterval: getErrorRefetchDelay,
  });

  useSocketEvent("thread:state", (event) => {
    if (event.game_id === gameId) updateCachedThreads(gameId, event.threads, event.removed_ids);
  });
  useSocketEvent("message:state", ({ deleted_author_ids }) => {
    const erasedThreads = threads
      .filter(({ author }) => author && deleted_author_ids.includes(author.id))
      .map((thread) => ({ ...thread, author: null, title: null }));
    if (erasedThreads.length > 0) updateCachedThreads(gameId, erasedThreads);
  });
  return threads;
}

export function useCreateThread(gameId: string) {
  return useMutation({
    mutationFn: (draft: NewThread) => createThread(gameId, draft),
    onSuccess: (thread) => updateCachedThreads(gameId, [thread]),
    onError: refreshProfileAfterRefusal,
  });
}

function updateCachedThreads(gameId: string, changedThreads: Thread[], removedIds: string[] = []) {
  const queryKey = [...THREADS_QUERY_KEY, gameId];
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<Thread[]>(queryKey, (threads = []) => {
    const threadsById = new Map([...threads, ...changedThreads].map((item) => [item.id, item]));
    return [...threadsById.values()].filter(({ id }) => !removedIds.includes(id));
  });
  // A request in progress can predate this change, and a failed one has left the list incomplete.
  if (state?.fetchStatus === "fetching" || state?.error) void restartQuery(queryKey);
}
