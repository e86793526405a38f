import { create } from "zustand";
import type { PhotoPicker } from "@/adapters/photoPicker";

export const useFakeCameraPermissionStore = create(() => ({ isGranted: true }));

/** Returns `photoPicker` with the camera permission that the dev panel has set. */
export function applyCameraPermission(photoPicker: PhotoPicker): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const { isGranted } = useFakeCameraPermissionStore.getState();
      if (source === "camera" && !isGranted) return { status: "permission_denied" };
      return photoPicker.pickPhotos(source, maxCount);
    },
  };
}
