import { selectAccountId, selectCurrentUser, useAuthStore } from "@/stores/authStore";
import type { UserProfile } from "@/types/account";

/** The signed-in user, also while offline. Null for a guest and for an expired session. */
export function useCurrentUser(): UserProfile | null {
  return useAuthStore(selectCurrentUser);
}

export function useCurrentUserId(): string | null {
  return useAuthStore((state) => selectCurrentUser(state)?.id ?? null);
}

/** Also true for an expired session. */
export function useIsGuest(): boolean {
  return useCurrentUserId() === null;
}

export function useIsPro(): boolean {
  return useAuthStore((state) => selectCurrentUser(state)?.is_pro ?? false);
}

/** The owner of the data to show from the phone. An expired session keeps it. */
export function useAccountId(): string | null {
  return useAuthStore(selectAccountId);
}
