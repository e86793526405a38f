import { randomUUID } from "expo-crypto";
import type { PhotoPicker } from "@/adapters/photoPicker";
import type { PickedPhoto } from "@/types/photos";
// Written by `python -m dev.sample_photos` in server/. Data URIs need no network.
import samplePhotos from "./samplePhotos.json";

const LIBRARY_SELECTION_COUNT = 3;

const { ticket: ticketUri, ...scenes } = samplePhotos;
const sceneUris = Object.values(scenes);
let pickedSceneCount = 0;

function pickNextScene(): PickedPhoto {
  const uri = sceneUris[pickedSceneCount % sceneUris.length] ?? ticketUri;
  pickedSceneCount += 1;
  return { key: randomUUID(), uri };
}

/** Returns a ticket stub when there is room for one photo, and ballpark scenes otherwise. */
export const fakePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (maxCount === 1)
      return { status: "picked", photos: [{ key: randomUUID(), uri: ticketUri }] };
    const length = source === "camera" ? 1 : Math.min(maxCount, LIBRARY_SELECTION_COUNT);
    return { status: "picked", photos: Array.from({ length }, pickNextScene) };
  },
};
