import { useQuery } from "@tanstack/react-query";
import type { Billing, BillingProduct } from "@/adapters/billing";
import { fetchBillingStatus } from "@/services/billingService";
import { buildPlanOffers } from "@/utils/planOffers";
import { useAdapters } from "./useAdapters";
import { useCurrentUser } from "./useCurrentUser";

// Both keys hold `pro_until`, because every purchase, renewal and refund changes it.

export function useBillingStatus() {
  const user = useCurrentUser();
  return useQuery({
    queryKey: ["billing", "status", user?.pro_until],
    queryFn: fetchBillingStatus,
    enabled: user !== null,
  });
}

/** The store's plans. One has a trial only if both the store and the account are eligible. */
export function usePlanOffers() {
  const { billing } = useAdapters();
  const proUntil = useCurrentUser()?.pro_until;
  const status = useBillingStatus().data;
  // An account that has never been Pro is eligible, so its offers need not wait for the status.
  const isTrialEligible = status?.is_trial_eligible ?? !proUntil;
  return useQuery({
    queryKey: ["billing", "products", proUntil],
    queryFn: () => loadProducts(billing),
    select: (products) => buildPlanOffers(products, isTrialEligible),
    enabled: billing.isAvailable,
  });
}

async function loadProducts(billing: Billing): Promise<BillingProduct[]> {
  const products = await billing.getProducts();
  // StoreKit omits a product that it cannot sell, instead of failing.
  if (products.length === 0) throw new Error("getProducts returned no products");
  return products;
}
