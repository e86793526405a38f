import type { Adapters } from "@/adapters/adapters";
import { fakeSystemSettings } from "./fakes/systemSettings";

export const fakeAdapters: Adapters = {
  systemSettings: fakeSystemSettings,
};
