import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { updatePreferences } from "@/stores/preferencesStore";
import { useAdapters } from "./useAdapters";

export function completeOnboarding(): void {
  updatePreferences({ hasCompletedOnboarding: true });
  router.dismissTo("/");
}

/** Shows the system's permission prompt, then completes onboarding whatever the result. */
export function useAllowNotifications() {
  const { push } = useAdapters();
  return useMutation({ mutationFn: () => push.requestPermission(), onSettled: completeOnboarding });
}
