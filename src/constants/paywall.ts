import type { Plan } from "@/types/billing";

/** The store's product ids, in display order. */
export const PLANS: readonly Plan[] = ["pro_yearly", "pro_monthly"];

/** The free limits that can open the paywall. */
export const PAYWALL_REASONS = [
  "diary_entries",
  "diary_photos",
  "messages",
  "swap",
  "pitch_data",
  "export",
  "ads",
] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];
