import { router } from "expo-router";
import type { PaywallReason } from "@/constants/paywall";

/** Returns to the previous screen, or to Today when a deep link opened the app on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openSignIn(): void {
  router.push("/sign-in");
}

export function openPaywall(reason?: PaywallReason): void {
  router.push({ pathname: "/paywall", params: reason ? { reason } : {} });
}
