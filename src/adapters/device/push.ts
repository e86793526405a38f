import * as Notifications from "expo-notifications";
import type { Push } from "@/adapters/push";

export const devicePush: Push = {
  async requestPermission() {
    const { granted, canAskAgain } = await Notifications.requestPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },
};
