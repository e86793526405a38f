import type { AxiosInstance, AxiosRequestConfig } from "axios";
import type { PhotoStorage } from "@/adapters/photoStorage";
import type { PickedPhoto } from "@/types/photos";

// About 600 KB at the 40 kbit/s of a congested cell.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads `photo` under its own key, so a retry stores it once. Attach it within 24 hours. */
export async function uploadPhoto(
  client: AxiosInstance,
  photoStorage: PhotoStorage,
  photo: PickedPhoto,
  config?: Pick<AxiosRequestConfig, "userId">,
): Promise<void> {
  const form = new FormData();
  form.append("file", await photoStorage.createFormPart(photo.uri));
  await client.postForm("/media", form, {
    ...config,
    params: { key: photo.key },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
