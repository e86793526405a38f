import type { BillingStatus } from "@/types/billing";
import { apiClient } from "./apiClient";

export async function fetchBillingStatus(): Promise<BillingStatus> {
  return (await apiClient.get<BillingStatus>("/billing/status")).data;
}

export async function redeemProof(proof: string): Promise<void> {
  await apiClient.post("/billing/purchases", { proof });
}
