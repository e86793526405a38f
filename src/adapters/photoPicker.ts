import type { PickedPhoto } from "@/types/photos";

export type PhotoPickerSource = "camera" | "library";

/** `photos` is empty if the fan cancelled. Only the camera needs a permission. */
type PhotoPickerResult =
  { status: "picked"; photos: PickedPhoto[] } | { status: "permission_denied" };

export type PhotoPicker = {
  /** The camera returns one photo, and the library up to `maxCount`. */
  pickPhotos: (source: PhotoPickerSource, maxCount: number) => Promise<PhotoPickerResult>;
};
