import { useEffect } from "react";
import { sendEntitlement } from "@/services/checkout";
import { useAdapters } from "./useAdapters";
import { useCurrentUserId } from "./useCurrentUser";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/**
 * Sends the store's entitlement at launch, sign-in, foreground and reconnection, and whenever it
 * changes, so that a purchase whose proof did not reach the server is not lost.
 */
export function useEntitlementSync(): void {
  const { billing } = useAdapters();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!userId || !isOnline || !isForeground) return;

    function syncEntitlement() {
      // A refusal is normal on a shared phone. Restore shows its reason to a fan who asks.
      sendEntitlement(billing).catch(() => {});
    }

    syncEntitlement();
    return billing.onEntitlementChange(syncEntitlement);
  }, [billing, userId, isOnline, isForeground]);
}
