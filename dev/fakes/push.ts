import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Push, PushPermission } from "@/adapters/push";
import type { AlertTarget, ReceivedAlert } from "@/types/alerts";
import { createListenerSet } from "@/utils/listenerSet";

const PERMISSION_KEY = "fake-push-permission";
const TOKEN_KEY = "fake-push-token";
const LAUNCH_TARGET_KEY = "fake-push-launch-target";

const tokenListeners = createListenerSet();
const receiveListeners = createListenerSet<ReceivedAlert>();
const openListeners = createListenerSet<AlertTarget>();

export const fakePush: Push = {
  async requestPermission() {
    if ((await fakePush.getPermission()) === "undetermined") await setFakePermission("granted");
    return fakePush.getPermission();
  },

  async getPermission() {
    return ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? "undetermined") as PushPermission;
  },

  async register() {
    if ((await fakePush.getPermission()) !== "granted") return null;
    const token = (await findFakeToken()) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return { platform: "android", token };
  },

  onTokenChange: tokenListeners.subscribe,
  onReceive: receiveListeners.subscribe,

  onOpen(listener) {
    void reportLaunchTarget();
    return openListeners.subscribe(listener);
  },
};

export const receiveFakeAlert = receiveListeners.emit;
export const tapFakeAlert = openListeners.emit;

export function setFakePermission(permission: PushPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_KEY, permission);
}

export function findFakeToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export async function replaceFakeToken(token: string): Promise<void> {
  await AsyncStorage.setItem(TOKEN_KEY, token);
  tokenListeners.emit();
}

/** The next launch of the app behaves as if a tap on an alert for `target` had caused it. */
export function setLaunchTarget(target: AlertTarget): Promise<void> {
  return AsyncStorage.setItem(LAUNCH_TARGET_KEY, JSON.stringify(target));
}

async function reportLaunchTarget(): Promise<void> {
  const target = await AsyncStorage.getItem(LAUNCH_TARGET_KEY);
  if (!target) return;
  await AsyncStorage.removeItem(LAUNCH_TARGET_KEY);
  tapFakeAlert(JSON.parse(target));
}
