/** `undetermined` means that the phone can still show its permission prompt. */
export type PushPermission = "granted" | "denied" | "undetermined";

export type Push = {
  /** Shows the phone's prompt if it can, and returns the resulting permission. */
  requestPermission: () => Promise<PushPermission>;
};
