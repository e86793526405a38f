import { useEffect } from "react";
import { syncDeviceLink } from "@/services/alertService";
import { openAlertTarget } from "@/utils/alertNavigation";
import { useAdapters } from "./useAdapters";
import { restartBackgroundSync, useBackgroundSync } from "./useBackgroundSync";
import { useCurrentUserId } from "./useCurrentUser";
import { usePushPermission } from "./usePushPermission";

const DEVICE_SYNC_KEY = "device-link-sync";
const LINK_RENEWAL_INTERVAL_MS = 60 * 60_000;

/** Keeps this phone linked to the signed-in account, and opens the target of a tapped alert. */
export function useAlertEffects(): void {
  const { push } = useAdapters();
  const userId = useCurrentUserId();
  const permission = usePushPermission();

  useBackgroundSync(
    [DEVICE_SYNC_KEY, userId, permission],
    async () => permission && syncDeviceLink(push),
    { staleTime: LINK_RENEWAL_INTERVAL_MS },
  );
  useEffect(() => push.onTokenChange(() => restartBackgroundSync(DEVICE_SYNC_KEY)), [push]);
  useEffect(() => push.onOpen(openAlertTarget), [push]);
}
