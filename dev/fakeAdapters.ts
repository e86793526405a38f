import type { Adapters } from "@/adapters/adapters";
import { fakeBilling } from "./fakes/billing";
import { applyCameraPermission } from "./fakes/cameraPermission";
import { fakeFileSharing } from "./fakes/fileSharing";
import { fakeLiveActivity } from "./fakes/liveActivity";
import { fakeLocationProvider } from "./fakes/locationProvider";
import { fakePhotoPicker } from "./fakes/photoPicker";
import { fakePhotoStorage } from "./fakes/photoStorage";
import { fakePush } from "./fakes/push";
import { fakeSystemSettings } from "./fakes/systemSettings";
import { fakeTokenStorage } from "./fakes/tokenStorage";

export const fakeAdapters: Adapters = {
  billing: fakeBilling,
  fileSharing: fakeFileSharing,
  liveActivity: fakeLiveActivity,
  locationProvider: fakeLocationProvider,
  photoPicker: applyCameraPermission(fakePhotoPicker),
  photoStorage: fakePhotoStorage,
  push: fakePush,
  systemSettings: fakeSystemSettings,
  tokenStorage: fakeTokenStorage,
};
