import { useMemo } from "react";
import {
  deleteEntry,
  discardEntry,
  discardUnreadableEntries,
  saveEntry,
  saveEntryAsNew,
} from "@/services/diary/diaryEditing";
import type { DiaryDraft, DiaryEntry } from "@/types/diary";
import { useDiary, useHasUnlimitedDiary } from "./useDiary";

/** Binds the functions of `diaryEditing.ts` to the current diary. */
export function useDiaryActions() {
  const diary = useDiary();
  const isPro = useHasUnlimitedDiary();
  return useMemo(
    () => ({
      saveEntry: (draft: DiaryDraft, original?: DiaryEntry) =>
        saveEntry(diary, draft, { isPro, original }),
      deleteEntry: (id: string) => deleteEntry(diary, id),
      discardEntry: (id: string) => discardEntry(diary, id),
      saveEntryAsNew: (entry: DiaryEntry) => saveEntryAsNew(diary, entry),
      discardUnreadableEntries: () => discardUnreadableEntries(diary),
    }),
    [diary, isPro],
  );
}
