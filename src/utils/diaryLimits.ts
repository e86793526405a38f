import { FREE_ENTRY_LIMIT, FREE_PHOTO_ENTRY_LIMIT } from "@/constants/diary";
import type { DiaryEntry } from "@/types/diary";
import { listPhotoKeys } from "./diaryEntries";

export type DiaryLimits = {
  /** Null for Pro, which has no limit. */
  remainingEntryCount: number | null;
  /** How many more entries may have photos. Null for Pro. */
  remainingPhotoEntryCount: number | null;
  canAddEntry: boolean;
  /** Whether the entry being edited, or else a new entry, may get photos. */
  canAddPhotos: boolean;
};

export function calculateLimits(
  entries: readonly DiaryEntry[],
  { isPro, editedEntryId }: { isPro: boolean; editedEntryId?: string },
): DiaryLimits {
  const photoEntries = entries.filter((entry) => listPhotoKeys(entry).length > 0);
  const countRemaining = (limit: number, count: number) =>
    isPro ? null : Math.max(limit - count, 0);
  const remainingEntryCount = countRemaining(FREE_ENTRY_LIMIT, entries.length);
  const remainingPhotoEntryCount = countRemaining(FREE_PHOTO_ENTRY_LIMIT, photoEntries.length);
  return {
    remainingEntryCount,
    remainingPhotoEntryCount,
    canAddEntry: remainingEntryCount !== 0,
    canAddPhotos:
      remainingPhotoEntryCount !== 0 || photoEntries.some(({ id }) => id === editedEntryId),
  };
}
