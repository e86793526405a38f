import type { Adapters } from "./adapters";
import { deviceSystemSettings } from "./device/systemSettings";
import { deviceTokenStorage } from "./device/tokenStorage";

export const deviceAdapters: Adapters = {
  systemSettings: deviceSystemSettings,
  tokenStorage: deviceTokenStorage,
};
