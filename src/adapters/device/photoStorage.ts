import { File, Paths } from "expo-file-system";
import type { PhotoStorage } from "@/adapters/photoStorage";
import { createNativeFormPart } from "./formPart";

// The path is resolved on each use, because iOS moves the app's container on an update.
function getPhotoFile(key: string): File {
  return new File(Paths.document, "photos", `${key}.jpg`);
}

export const devicePhotoStorage: PhotoStorage = {
  async savePhoto(key, sourceUri) {
    const file = getPhotoFile(key);
    file.parentDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  async findPhotoUri(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.uri : null;
  },

  async deletePhoto(key) {
    const file = getPhotoFile(key);
    if (file.exists) file.delete();
  },

  createFormPart: createNativeFormPart,
};
