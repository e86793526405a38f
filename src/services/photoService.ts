import { Image, type ImageSource } from "expo-image";
import type { PhotoStorage } from "@/adapters/photoStorage";
import type { PhotoSize, SignedPhoto } from "@/types/photos";
import { getPhotoCacheKey, getSignedPhotoSource } from "@/utils/photoSource";
import { apiClient } from "./apiClient";

/** Requests a signed URL only if the phone holds neither its own copy nor a cached download. */
export async function resolvePhotoSource(
  photoStorage: PhotoStorage,
  key: string,
  size: PhotoSize,
): Promise<ImageSource> {
  const storedUri = await photoStorage.findPhotoUri(key);
  if (storedUri) return { uri: storedUri };

  const cachePath = await Image.getCachePathAsync(getPhotoCacheKey(key, size));
  if (cachePath) return { uri: `file://${cachePath}` };

  const { data: photo } = await apiClient.get<SignedPhoto>(`/media/${key}`);
  return getSignedPhotoSource(photo, size);
}
