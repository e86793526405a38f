import type { ImageSource } from "expo-image";
import type { PhotoSize, SignedPhoto } from "@/types/photos";

export function getPhotoCacheKey(key: string, size: PhotoSize): string {
  return `photo-${key}-${size}`;
}

/** Returns a source that is cached by the photo's key, because its URL changes with each signature. */
export function getSignedPhotoSource(photo: SignedPhoto, size: PhotoSize): ImageSource {
  return {
    uri: size === "thumbnail" ? photo.thumbnail_url : photo.url,
    cacheKey: getPhotoCacheKey(photo.key, size),
  };
}
