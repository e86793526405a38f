import { onlineManager, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";
import { apiClient } from "@/services/apiClient";
import { getDiary } from "@/services/diary/diaryRegistry";
import { getNextSyncDelayMs, syncDiary } from "@/services/diary/diarySync";
import { selectAccountId, useAuthStore } from "@/stores/authStore";
import { useCurrentUser } from "./useCurrentUser";
import { useDiary } from "./useDiary";

function getConditions() {
  const authState = useAuthStore.getState();
  return {
    accountId: selectAccountId(authState),
    isSessionExpired: authState.isSessionExpired,
    isOnline: onlineManager.isOnline(),
  };
}

/** Returns a function that syncs now, and retries a failed load. It never rejects. */
export function useRefreshDiary(): () => Promise<void> {
  const diary = useDiary();
  return useCallback(
    () =>
      syncDiary(diary, {
        client: apiClient,
        guestDiary: getDiary(null, diary.environment.photoStorage),
        getConditions,
      }),
    [diary],
  );
}

/**
 * Syncs at startup, on each edit, sign-in, change of plan, reconnect and return to the foreground,
 * and at intervals in the foreground. Mount it once.
 */
export function useDiarySync(): void {
  const { accountId, store } = useDiary();
  const user = useCurrentUser();
  const editCount = useStore(store, (state) => state.editCount);
  const refreshDiary = useRefreshDiary();

  useQuery({
    queryKey: ["diary-sync", accountId, user?.id, user?.is_pro, editCount],
    queryFn: () => refreshDiary().then(() => null),
    // Guest entries move to the account without a connection too.
    networkMode: "always",
    refetchOnReconnect: true,
    refetchInterval: () => getNextSyncDelayMs(store.getState(), Date.now()),
    staleTime: 0,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
