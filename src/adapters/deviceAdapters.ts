import type { Adapters } from "./adapters";
import { deviceSystemSettings } from "./device/systemSettings";

export const deviceAdapters: Adapters = {
  systemSettings: deviceSystemSettings,
};
