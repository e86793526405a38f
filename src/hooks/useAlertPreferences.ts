import { useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchAlertPreferences, saveAlertPreference } from "@/services/alertService";
import { showSnackbar } from "@/stores/snackbarStore";
import type { AlertPreferences, PreferenceChange } from "@/types/alerts";
import { useIsGuest } from "./useCurrentUser";
import { useErrorMessage } from "./useErrorMessage";

const PREFERENCES_KEY = ["alert-preferences"];

function applyChange(preferences: AlertPreferences, change: PreferenceChange): AlertPreferences {
  return { ...preferences, [change.category]: change.isEnabled };
}

/** `data` includes the changes that are being saved, so a failed one is rolled back. */
export function useAlertPreferences() {
  const pendingChanges = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: "pending" },
    select: ({ state }) => state.variables as PreferenceChange,
  });
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: fetchAlertPreferences,
    enabled: !useIsGuest(),
    select: (preferences) => pendingChanges.reduce(applyChange, preferences),
  });
}

export function useSaveAlertPreference() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationKey: PREFERENCES_KEY,
    mutationFn: saveAlertPreference,
    // Sends the changes in order.
    scope: { id: "alert-preferences" },
    onSuccess: async (_, change) => {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData<AlertPreferences>(
        PREFERENCES_KEY,
        (preferences) => preferences && applyChange(preferences, change),
      );
    },
    onError: (error) =>
      showSnackbar(t("alerts.saveFailed", { reason: getErrorMessage(error) }), { tone: "error" }),
  });
}
