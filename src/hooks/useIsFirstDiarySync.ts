import { useStore } from "zustand";
import { useDiary } from "./useDiary";

/** True during an account's first sync attempt since the app started. */
export function useIsFirstDiarySync(): boolean {
  const { accountId, store } = useDiary();
  return useStore(
    store,
    ({ isSyncing, hasRefreshedAllGames, consecutiveFailureCount }) =>
      accountId !== null && isSyncing && !hasRefreshedAllGames && consecutiveFailureCount === 0,
  );
}
