import { create } from "zustand";
import type { Push, PushPermission } from "@/adapters/push";

export const useFakePushStore = create<{ permission: PushPermission }>(() => ({
  permission: "undetermined",
}));

export const fakePush: Push = {
  async requestPermission() {
    if (useFakePushStore.getState().permission === "undetermined") {
      useFakePushStore.setState({ permission: "granted" });
    }
    return useFakePushStore.getState().permission;
  },
};
