import { createContext } from "react";
import type { SystemSettings } from "./systemSettings";

/** The phone's capabilities. Each entry point passes its implementations to `App`. */
export type Adapters = {
  systemSettings: SystemSettings;
};

export const AdaptersContext = createContext<Adapters | null>(null);
