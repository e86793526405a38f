import { createContext } from "react";
import type { Billing } from "./billing";
import type { FileSharing } from "./fileSharing";
import type { LiveActivity } from "./liveActivity";
import type { LocationProvider } from "./locationProvider";
import type { PhotoPicker } from "./photoPicker";
import type { PhotoStorage } from "./photoStorage";
import type { Push } from "./push";
import type { SystemSettings } from "./systemSettings";
import type { TokenStorage } from "./tokenStorage";

/** The phone's capabilities. Each entry point passes its implementations to `App`. */
export type Adapters = {
  billing: Billing;
  fileSharing: FileSharing;
  liveActivity: LiveActivity;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  push: Push;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
};

export const AdaptersContext = createContext<Adapters | null>(null);
