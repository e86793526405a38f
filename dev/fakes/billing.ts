import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Billing, BillingProduct } from "@/adapters/billing";
import { apiClient } from "@/services/apiClient";
import type { Plan } from "@/types/billing";
import { createListenerSet } from "@/utils/listenerSet";

const PROOF_STORAGE_KEY = "fake-store-proof";

const PRODUCTS: BillingProduct[] = [
  { id: "pro_monthly", displayPrice: "NT$90", price: 90, trialDayCount: null },
  { id: "pro_yearly", displayPrice: "NT$690", price: 690, trialDayCount: 7 },
];

/** `unreachable` fails every call; `unavailable` is an Android phone. */
export type StoreMode =
  "grant" | "pending" | "cancelled" | "refuse" | "unreachable" | "unavailable";

type FakeStoreState = { mode: StoreMode; pendingPlan: Plan | null };

export const useFakeStore = create<FakeStoreState>(() => ({ mode: "grant", pendingPlan: null }));

const entitlementListeners = createListenerSet();

/** The phone's side of the fake store. The dev server issues the proofs. */
export const fakeBilling: Billing = {
  get isAvailable() {
    return useFakeStore.getState().mode !== "unavailable";
  },

  async getProducts() {
    assertStoreReachable();
    return fakeBilling.isAvailable ? PRODUCTS : [];
  },

  async purchase(id) {
    const { mode } = useFakeStore.getState();
    if (mode === "grant") return { status: "purchased", proof: await issueProof(id) };
    if (mode === "cancelled") return { status: "cancelled" };
    if (mode !== "pending") throw new Error(`fake store refused id=${id} in mode=${mode}`);
    useFakeStore.setState({ pendingPlan: id });
    return { status: "pending" };
  },

  async restore() {
    assertStoreReachable();
    const { data } = await apiClient.get<{ proof: string | null }>("/dev/store/latest-purchase");
    return data.proof ?? fakeBilling.entitlement();
  },

  entitlement: () => AsyncStorage.getItem(PROOF_STORAGE_KEY),

  onEntitlementChange: entitlementListeners.subscribe,
};

export async function approvePendingPurchase(): Promise<void> {
  const { pendingPlan } = useFakeStore.getState();
  if (!pendingPlan) throw new Error("no purchase is pending");
  await issueProof(pendingPlan);
  useFakeStore.setState({ pendingPlan: null });
  entitlementListeners.emit();
}

async function issueProof(plan: Plan): Promise<string> {
  const { data } = await apiClient.post<{ proof: string }>(`/dev/store/purchases/${plan}`);
  await AsyncStorage.setItem(PROOF_STORAGE_KEY, data.proof);
  return data.proof;
}

function assertStoreReachable(): void {
  if (useFakeStore.getState().mode === "unreachable") throw new Error("fake store is unreachable");
}
