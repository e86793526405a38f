import type { Adapters } from "./adapters";
import { deviceBilling } from "./device/billing";
import { deviceFileSharing } from "./device/fileSharing";
import { deviceLiveActivity } from "./device/liveActivity";
import { deviceLocationProvider } from "./device/locationProvider";
import { devicePhotoPicker } from "./device/photoPicker";
import { devicePhotoStorage } from "./device/photoStorage";
import { devicePush } from "./device/push";
import { deviceSystemSettings } from "./device/systemSettings";
import { deviceTokenStorage } from "./device/tokenStorage";

export const deviceAdapters: Adapters = {
  billing: deviceBilling,
  fileSharing: deviceFileSharing,
  liveActivity: deviceLiveActivity,
  locationProvider: deviceLocationProvider,
  photoPicker: devicePhotoPicker,
  photoStorage: devicePhotoStorage,
  push: devicePush,
  systemSettings: deviceSystemSettings,
  tokenStorage: deviceTokenStorage,
};
