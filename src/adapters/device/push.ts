import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Push, PushPermission } from "@/adapters/push";
import { i18n } from "@/locales/i18n";
import type { AlertPayload, AlertTarget } from "@/types/alerts";

export const LIVE_SCORE_CHANNEL_ID = "live_score";

/** The server names `games` or `news` in each alert. */
const ANDROID_CHANNELS = [
  { id: "games", importance: Notifications.AndroidImportance.HIGH },
  { id: "news", importance: Notifications.AndroidImportance.DEFAULT },
  // A lower importance would hide the score from the lock screen.
  { id: LIVE_SCORE_CHANNEL_ID, importance: Notifications.AndroidImportance.DEFAULT, sound: null },
] as const;

// Without a notification handler, expo-notifications presents nothing in the foreground.
export const devicePush: Push = {
  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await createAndroidChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async register() {
    if ((await devicePush.getPermission()) !== "granted") return null;
    await createAndroidChannels();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === "ios" ? "ios" : "android", token };
  },

  onTokenChange(listener) {
    let knownToken: string | undefined;
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      // Reading the token also emits this event, so a listener that registers would never stop.
      if (token === knownToken) return;
      knownToken = token;
      listener();
    });
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const { title, body, data } = request.content;
      // On Android, a live score arrives here too, without a title.
      if (title) listener({ ...(data as AlertPayload), title, body: body ?? "" });
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    function reportResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as AlertTarget);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const { id, ...options } of ANDROID_CHANNELS) {
    const name = i18n.t(`alerts.groups.${id}`);
    await Notifications.setNotificationChannelAsync(id, { name, ...options });
  }
}
