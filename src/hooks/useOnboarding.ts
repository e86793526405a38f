import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { updatePreferences } from "@/stores/preferencesStore";
import { showSnackbar } from "@/stores/snackbarStore";
import { openSignIn } from "@/utils/navigation";
import { useAdapters } from "./useAdapters";
import { useIsGuest } from "./useCurrentUser";

export function completeOnboarding(): void {
  updatePreferences({ hasCompletedOnboarding: true });
  router.dismissTo("/");
}

/** Shows the system's permission prompt, then completes onboarding whatever the result. */
export function useAllowNotifications() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const isGuest = useIsGuest();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess(permission) {
      if (permission !== "granted" || !isGuest) return;
      showSnackbar(t("onboarding.notifications.signInPrompt"), {
        tone: "info",
        action: { label: t("common.signIn"), onPress: openSignIn },
      });
    },
    onSettled: completeOnboarding,
  });
}
