import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Push } from "@/adapters/push";
import type { AlertPreferences, PreferenceChange } from "@/types/alerts";
import { createTaskQueue } from "@/utils/taskQueue";
import { apiClient } from "./apiClient";
import { getSessionUserId } from "./authSession";

const LINKED_TOKEN_KEY = "linked-push-token";

const enqueueTask = createTaskQueue();

export async function fetchAlertPreferences(): Promise<AlertPreferences> {
  return (await apiClient.get<AlertPreferences>("/alerts/preferences")).data;
}

export async function saveAlertPreference({ category, isEnabled }: PreferenceChange) {
  await apiClient.put(`/alerts/preferences/${category}`, { is_enabled: isEnabled });
}

/**
 * Links this phone to the signed-in account, or unlinks it. The token is stored from before its
 * link until after its unlink, so a later call completes a sign-out that was made offline.
 */
export function syncDeviceLink(push: Push): Promise<void> {
  return enqueueTask(async () => {
    const userId = getSessionUserId();
    const address = userId ? await push.register() : null;
    const linkedToken = await AsyncStorage.getItem(LINKED_TOKEN_KEY);
    if (linkedToken && linkedToken !== address?.token) {
      await apiClient.post("/alerts/device/unlink", { token: linkedToken });
      await AsyncStorage.removeItem(LINKED_TOKEN_KEY);
    }
    if (userId && address) {
      await AsyncStorage.setItem(LINKED_TOKEN_KEY, address.token);
      await apiClient.put("/alerts/device", address, { userId });
    }
  });
}
