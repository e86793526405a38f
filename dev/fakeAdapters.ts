import type { Adapters } from "@/adapters/adapters";
import { fakePhotoPicker } from "./fakes/photoPicker";
import { fakePhotoStorage } from "./fakes/photoStorage";
import { fakeSystemSettings } from "./fakes/systemSettings";
import { fakeTokenStorage } from "./fakes/tokenStorage";

export const fakeAdapters: Adapters = {
  photoPicker: fakePhotoPicker,
  photoStorage: fakePhotoStorage,
  systemSettings: fakeSystemSettings,
  tokenStorage: fakeTokenStorage,
};
