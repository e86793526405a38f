import type { Plan } from "@/types/billing";

export interface BillingProduct {
  id: Plan;
  /** Formatted by the store in the customer's currency. */
  displayPrice: string;
  price: number;
  /** Null when the product has no free trial, or the store customer has already used it. */
  trialDayCount: number | null;
}

export type PurchaseResult =
  { status: "purchased"; proof: string } | { status: "pending" | "cancelled" };

/** The phone's store. A proof is an opaque string from which the server decides who is Pro. */
export interface Billing {
  /** False on a phone whose store does not sell Pro. */
  isAvailable: boolean;
  getProducts(): Promise<BillingProduct[]>;
  /** The store signs `userId` into the proof. Rejects when the store refuses the purchase. */
  purchase(id: Plan, userId: string): Promise<PurchaseResult>;
  /** Reloads the customer's purchases, which may ask for a password, and returns the entitlement. */
  restore(): Promise<string | null>;
  /** Returns the proof of the current subscription, without a prompt. */
  entitlement(): Promise<string | null>;
  /** Reports renewals and approved pending purchases. Returns a function that unsubscribes. */
  onEntitlementChange(listener: () => void): () => void;
}
