import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/types/language";

type Preferences = {
  favoriteTeamId: string | null;
  /** Null follows the phone's language. */
  language: Language | null;
  hasCompletedOnboarding: boolean;
};

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ favoriteTeamId: null, language: null, hasCompletedOnboarding: false }),
    {
      name: "preferences",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // Startup hydrates the store and waits for it.
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
