import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { UserProfile } from "@/types/account";

type AuthState = {
  /** The server's last known profile of the account on this phone. Null for a guest. */
  account: UserProfile | null;
  /** The account has no valid tokens. Its data stays on the phone until the fan signs in again. */
  isSessionExpired: boolean;
  /** The last account that the server reported as deleted. `useAccountEffects` erases its data. */
  deletedAccountId: string | null;
};

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ account: null, isSessionExpired: false, deletedAccountId: null }), {
    name: "auth",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account }) => ({ account }),
    // `restoreAuthSession` hydrates the store together with the tokens.
    skipHydration: true,
  }),
);

/** The user for whom the app can call the server. Null for a guest and for an expired session. */
export function selectCurrentUser(state: AuthState): UserProfile | null {
  return state.isSessionExpired ? null : state.account;
}

/** The owner of the data to show from the phone. An expired session keeps it. */
export function selectAccountId(state: AuthState): string | null {
  return state.account?.id ?? null;
}

export function getCurrentUser(): UserProfile | null {
  return selectCurrentUser(useAuthStore.getState());
}
