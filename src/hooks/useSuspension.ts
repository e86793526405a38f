import { useTranslation } from "react-i18next";
import { refreshCurrentUser } from "@/services/accountService";
import { hasErrorCode } from "@/services/apiError";
import { useCurrentUser } from "./useCurrentUser";
import { useNow } from "./useNow";

/** Returns the end of the current user's suspension, or null when none is in force. */
export function useSuspendedUntil(): string | null {
  const suspendedUntil = useCurrentUser()?.suspended_until;
  const now = useNow();
  return suspendedUntil && now < new Date(suspendedUntil) ? suspendedUntil : null;
}

/** Returns the props that disable a menu item, with the reason, during a suspension. */
export function useSuspendedActionProps(): { disabled?: boolean; subtitle?: string } {
  const { t } = useTranslation();
  const isSuspended = useSuspendedUntil() !== null;
  return isSuspended
    ? { disabled: true, subtitle: t("community.menu.unavailableWhileSuspended") }
    : {};
}

/** Reloads the profile when a refused write shows that the stored one is out of date. */
export function refreshProfileAfterRefusal(error: unknown): void {
  if (
    hasErrorCode(error, "suspended", "rules_not_accepted", "pro_required", "moderator_required")
  ) {
    // The refusal is already on screen, and the periodic account sync repeats a failed reload.
    refreshCurrentUser().catch(() => undefined);
  }
}
