import type { Billing } from "@/adapters/billing";

/** Android sells only through the Play Billing Library, which the app does not include. */
export const deviceBilling: Billing = {
  isAvailable: false,
  getProducts: async () => [],
  purchase: (id) => Promise.reject(new Error(`product id=${id} cannot be purchased on Android`)),
  restore: async () => null,
  entitlement: async () => null,
  onEntitlementChange: () => () => {},
};
