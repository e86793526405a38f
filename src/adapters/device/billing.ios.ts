import { type NativeModule, requireNativeModule } from "expo";
import type { Billing, BillingProduct, PurchaseResult } from "@/adapters/billing";
import { PLANS } from "@/constants/paywall";
import type { Plan } from "@/types/billing";

/** Implemented in modules/app-store-billing. */
declare class AppStoreBillingModule extends NativeModule<{ onEntitlementChange(): void }> {
  getProducts(productIds: readonly Plan[]): Promise<BillingProduct[]>;
  purchaseProduct(productId: Plan, userId: string): Promise<PurchaseResult>;
  syncPurchases(): Promise<void>;
  getCurrentProof(): Promise<string | null>;
}

const appStore = requireNativeModule<AppStoreBillingModule>("AppStoreBilling");

export const deviceBilling: Billing = {
  isAvailable: true,
  getProducts: () => appStore.getProducts(PLANS),
  purchase: (id, userId) => appStore.purchaseProduct(id, userId),
  async restore() {
    await appStore.syncPurchases();
    return appStore.getCurrentProof();
  },
  entitlement: () => appStore.getCurrentProof(),
  onEntitlementChange(listener) {
    const subscription = appStore.addListener("onEntitlementChange", listener);
    return () => subscription.remove();
  },
};
