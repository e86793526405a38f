import { useRouter } from "expo-router";
import { useCallback } from "react";
import type { PaywallReason } from "@/constants/paywall";

/** Returns a function that pushes the paywall. Closing it returns to the current screen. */
export function useOpenPaywall(): (reason?: PaywallReason) => void {
  const router = useRouter();
  return useCallback(
    (reason) => router.push({ pathname: "/paywall", params: reason ? { reason } : {} }),
    [router],
  );
}
