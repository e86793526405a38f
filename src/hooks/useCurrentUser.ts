import { selectAccountId, selectCurrentUser, useAuthStore } from "@/stores/authStore";
import type { UserProfile } from "@/types/account";

/** The signed-in user, also while offline. Null for a guest and for an expired session. */
export function useCurrentUser(): UserProfile | null {
  return useAuthStore(selectCurrentUser);
}

export function useCurrentUserId(): string | null {
  return useAuthStore((state) => selectCurrentUser(state)?.id ?? null);
}

/** The owner of the data to show from the phone. An expired session keeps it. */
export function useAccountId(): string | null {
  return useAuthStore(selectAccountId);
}
