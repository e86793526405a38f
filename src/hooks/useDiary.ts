import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { getDiary } from "@/services/diary/diaryRegistry";
import { useAuthStore } from "@/stores/authStore";
import type { Diary, DiaryState } from "@/stores/diaryStore";
import type { DiaryEntry, DiaryGame } from "@/types/diary";
import { findEntryForGame } from "@/utils/diaryEntries";
import { calculateLimits, type DiaryLimits } from "@/utils/diaryLimits";
import { useAdapters } from "./useAdapters";
import { useAccountId } from "./useCurrentUser";

export type DiaryStatus = Pick<DiaryState, "loadStatus" | "isSyncing" | "syncError"> & {
  unreadableCount: number;
};

/** Returns the diary of the account on this phone, or the guest's. */
export function useDiary(): Diary {
  return getDiary(useAccountId(), useAdapters().photoStorage);
}

/** Newest first. An unchanged entry keeps its identity. */
export function useDiaryEntries(): DiaryEntry[] {
  return useStore(useDiary().store, (state) => state.entries);
}

export function useDiaryEntry(id: string | undefined): DiaryEntry | undefined {
  return useStore(useDiary().store, (state) => state.entries.find((entry) => entry.id === id));
}

export function useDiaryEntryForGame(game: Pick<DiaryGame, "id" | "date">): DiaryEntry | undefined {
  return useStore(useDiary().store, (state) => findEntryForGame(state.entries, game));
}

/** Counts the entries whose latest version exists only on this phone. */
export function useUnsyncedEntryCount(): number {
  return useStore(
    useDiary().store,
    (state) => state.entries.filter((entry) => entry.sync_state !== "synced").length,
  );
}

export function useDiaryStatus(): DiaryStatus {
  return useStore(
    useDiary().store,
    useShallow(({ loadStatus, isSyncing, syncError, unreadableIds }) => ({
      loadStatus,
      isSyncing,
      syncError,
      unreadableCount: unreadableIds.length,
    })),
  );
}

/** An expired session keeps its plan, so that the diary stays writable until the fan signs in. */
export function useHasUnlimitedDiary(): boolean {
  return useAuthStore((state) => state.account?.is_pro ?? false);
}

export function useDiaryLimits(editedEntryId?: string): DiaryLimits {
  const entries = useDiaryEntries();
  const isPro = useHasUnlimitedDiary();
  return useMemo(
    () => calculateLimits(entries, { isPro, editedEntryId }),
    [entries, isPro, editedEntryId],
  );
}
