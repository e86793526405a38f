import { usePreferencesStore } from "@/stores/preferencesStore";

export function useFavoriteTeamId(): string | null {
  return usePreferencesStore((preferences) => preferences.favoriteTeamId);
}
