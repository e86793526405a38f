import type { Adapters } from "@/adapters/adapters";
import { fakeSystemSettings } from "./fakes/systemSettings";
import { fakeTokenStorage } from "./fakes/tokenStorage";

export const fakeAdapters: Adapters = {
  systemSettings: fakeSystemSettings,
  tokenStorage: fakeTokenStorage,
};
