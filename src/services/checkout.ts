import type { Billing } from "@/adapters/billing";
import { getCurrentUser } from "@/stores/authStore";
import type { Plan } from "@/types/billing";
import { refreshCurrentUser } from "./accountService";
import { isTransientError } from "./apiError";
import { redeemProof } from "./billingService";

/** `unconfirmed`: the store holds a purchase that the server has not acknowledged yet. */
export type CheckoutOutcome =
  | "completed"
  | "pending"
  | "cancelled"
  | "refused"
  | "unconfirmed"
  | "noSubscription"
  | "storeUnreachable";

export function purchasePlan(
  billing: Billing,
  plan: Plan,
  userId: string,
): Promise<CheckoutOutcome> {
  return billing.purchase(plan, userId).then(
    (result) => (result.status === "purchased" ? confirmProof(result.proof) : result.status),
    () => "refused",
  );
}

/** Also finds Pro that the account has from another store customer, as it does on Android. */
export function restorePurchases(billing: Billing): Promise<CheckoutOutcome> {
  return billing.restore().then(confirmProof, () => "storeUnreachable");
}

export function sendEntitlement(billing: Billing): Promise<CheckoutOutcome> {
  return billing.entitlement().then(
    (proof) => (proof ? confirmProof(proof) : "noSubscription"),
    () => "storeUnreachable",
  );
}

/** Rejects with `ApiError` when the server refuses the proof. */
async function confirmProof(proof: string | null): Promise<CheckoutOutcome> {
  try {
    if (proof) await redeemProof(proof);
    await refreshCurrentUser();
  } catch (error) {
    if (proof && isTransientError(error)) return "unconfirmed";
    throw error;
  }
  return getCurrentUser()?.is_pro ? "completed" : "noSubscription";
}
