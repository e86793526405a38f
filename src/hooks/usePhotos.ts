import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { apiClient } from "@/services/apiClient";
import { resolvePhotoSource } from "@/services/photoService";
import { uploadPhoto } from "@/services/photoUpload";
import type { PhotoReference, PhotoSize, PickedPhoto } from "@/types/photos";
import { useAdapters } from "./useAdapters";

// Half of a signed URL's lifetime.
const SOURCE_STALE_TIME_MS = 30 * 60_000;

type PhotoSourceState = {
  /** Null while loading, and if the photo is unavailable. */
  source: ImageSource | null;
  /** The phone has no copy and the server supplied none. A reconnect retries. */
  isUnavailable: boolean;
};

/** Returns the expo-image source of one of the fan's own photos. */
export function usePhotoSource(photo: PhotoReference, size: PhotoSize): PhotoSourceState {
  const { photoStorage } = useAdapters();
  const { data: source = null, isError } = useQuery({
    queryKey: ["photo-source", photo.key, size],
    queryFn: () => resolvePhotoSource(photoStorage, photo.key, size),
    enabled: !photo.uri,
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: SOURCE_STALE_TIME_MS,
  });
  if (photo.uri) return { source: { uri: photo.uri }, isUnavailable: false };
  return { source, isUnavailable: isError && !source };
}

export function useUploadPhoto(): (photo: PickedPhoto) => Promise<void> {
  const { photoStorage } = useAdapters();
  return (photo) => uploadPhoto(apiClient, photoStorage, photo);
}
