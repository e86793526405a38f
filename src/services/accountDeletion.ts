import { Image } from "expo-image";
import type { PhotoStorage } from "@/adapters/photoStorage";
import { apiClient } from "./apiClient";
import { endUserSession } from "./authSession";
import { eraseDiary } from "./diary/diaryEditing";
import { getDiary } from "./diary/diaryRegistry";

/** Deletes the account on the server, then its data on this phone. */
export async function deleteAccount(userId: string, photoStorage: PhotoStorage): Promise<void> {
  await apiClient.delete("/me", { userId });
  await Promise.all([endUserSession(), eraseDiary(getDiary(userId, photoStorage))]);
  // Photos that were added on another device are only in the image cache.
  await Image.clearDiskCache();
}
