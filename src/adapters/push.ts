import type { AlertTarget, PushAddress, ReceivedAlert } from "@/types/alerts";

/** `undetermined` means that the phone can still show its permission prompt. */
export type PushPermission = "granted" | "denied" | "undetermined";

/** Each `on…` method returns a function that unsubscribes. */
export type Push = {
  /** Shows the phone's prompt if it can, and returns the resulting permission. */
  requestPermission: () => Promise<PushPermission>;
  getPermission: () => Promise<PushPermission>;
  /** Returns the phone's address at APNs or FCM, or null without the permission. */
  register: () => Promise<PushAddress | null>;
  onTokenChange: (listener: () => void) => () => void;
  /** Reports an alert that arrives in the foreground, where the phone shows no banner. */
  onReceive: (listener: (alert: ReceivedAlert) => void) => () => void;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen: (listener: (target: AlertTarget) => void) => () => void;
};
