import type { Billing } from "@/adapters/billing";
import { useAuthStore } from "@/stores/authStore";
import { refreshCurrentUser } from "./accountService";

/**
 * Replaces a stored `is_pro` whose `pro_until` has passed. The server decides if it can be asked.
 * Otherwise Pro ends, unless the store on this phone knows of a renewal.
 */
export async function revalidatePro(billing: Billing): Promise<void> {
  const { account, isSessionExpired } = useAuthStore.getState();
  if (!isSessionExpired && (await tryRefreshCurrentUser())) return;
  if (await billing.entitlement().catch(() => null)) return;
  if (account && useAuthStore.getState().account === account) {
    useAuthStore.setState({ account: { ...account, is_pro: false } });
  }
}

function tryRefreshCurrentUser(): Promise<boolean> {
  return refreshCurrentUser().then(
    () => true,
    () => false,
  );
}
