import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { PhotoStorage } from "@/adapters/photoStorage";
import { createDiary, type Diary } from "@/stores/diaryStore";

/** One instance per account, and one under null for the guest, so that writes never interleave. */
export const diariesByAccountId = new Map<string | null, Diary>();

export function getDiary(accountId: string | null, photoStorage: PhotoStorage): Diary {
  let diary = diariesByAccountId.get(accountId);
  if (!diary) {
    diary = createDiary(accountId, {
      storage: AsyncStorage,
      photoStorage,
      generateId: randomUUID,
      getTimeMs: () => Date.now(),
    });
    diariesByAccountId.set(accountId, diary);
    void diary.load();
  }
  return diary;
}
