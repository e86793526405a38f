import type { Schemas } from "./api";

export type Plan = Schemas["Plan"];
export type BillingStatus = Schemas["BillingStatus"];
export type SubscriptionSummary = Schemas["SubscriptionSummary"];
