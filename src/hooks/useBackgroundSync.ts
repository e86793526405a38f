import { type QueryKey, useQuery } from "@tanstack/react-query";
import { queryClient } from "@/services/queryClient";

const RETRY_INTERVAL_MS = 30_000;

/**
 * Runs `sync` when `queryKey` changes, and on foreground and reconnection once its last success is
 * `staleTime` old. It waits while the phone is offline. It repeats after a failure, and
 * `intervalMs` after a success.
 */
export function useBackgroundSync(
  queryKey: QueryKey,
  sync: () => Promise<void>,
  { staleTime, intervalMs }: { staleTime: number; intervalMs?: number },
): void {
  useQuery({
    queryKey,
    queryFn: () => sync().then(() => null),
    staleTime,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : intervalMs),
    notifyOnChangeProps: [],
  });
}

/** A reset starts a new run. An invalidation would only join a first run that is in progress. */
export function restartBackgroundSync(keyPrefix: string): void {
  void queryClient.resetQueries({ queryKey: [keyPrefix] });
}
