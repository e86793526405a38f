import { Image } from "expo-image";
import type { PhotoStorage } from "@/adapters/photoStorage";
import { selectAccountId, useAuthStore } from "@/stores/authStore";
import { apiClient } from "./apiClient";
import { endUserSession } from "./authSession";
import { eraseDiary } from "./diary/diaryEditing";
import { getDiary } from "./diary/diaryRegistry";

/** Deletes the account on the server, then its data on this phone. */
export async function deleteAccount(userId: string, photoStorage: PhotoStorage): Promise<void> {
  await apiClient.delete("/me", { userId });
  await eraseLocalAccount(userId, photoStorage);
}

/** The session ends last, so that an interrupted erasure is repeated at the next start. */
export async function eraseLocalAccount(
  accountId: string,
  photoStorage: PhotoStorage,
): Promise<void> {
  await eraseDiary(getDiary(accountId, photoStorage));
  // Photos that were added on another device are only in the image cache.
  await Image.clearDiskCache();
  if (selectAccountId(useAuthStore.getState()) === accountId) await endUserSession();
}
