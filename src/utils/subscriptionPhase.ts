import type { SubscriptionSummary } from "@/types/billing";

/** What happens, or happened, to a subscription at its `ends_at`. */
export type SubscriptionPhase = "trial" | "renewing" | "cancelled" | "paymentFailed" | "ended";

export function getSubscriptionPhase(subscription: SubscriptionSummary): SubscriptionPhase {
  const { state, will_renew } = subscription;
  if (state === "expired" || state === "refunded") return "ended";
  if (!will_renew) return "cancelled";
  if (state === "grace_period") return "paymentFailed";
  return state === "trial" ? "trial" : "renewing";
}
