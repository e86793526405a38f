import { createContext } from "react";
import type { SystemSettings } from "./systemSettings";
import type { TokenStorage } from "./tokenStorage";

/** The phone's capabilities. Each entry point passes its implementations to `App`. */
export type Adapters = {
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
};

export const AdaptersContext = createContext<Adapters | null>(null);
