import { SmartphoneIcon as SmartphoneBoldIcon } from "@solar-icons/react-native/bold/smartphone";
import { SmartphoneIcon } from "@solar-icons/react-native/linear/smartphone";
import { useTranslation } from "react-i18next";
import { GameActionButton } from "@/components/games/GameActionButton";
import { useAdapters } from "@/hooks/useAdapters";
import { useErrorSnackbar } from "@/hooks/useErrorMessage";
import { type LiveActivityToggleResult, useLiveActivity } from "@/hooks/useLiveActivity";
import { showSnackbar } from "@/stores/snackbarStore";
import type { GameOverview } from "@/types/games";

export function LiveActivityButton({ game }: { game: GameOverview }) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const showError = useErrorSnackbar();
  const { isRunning, toggle } = useLiveActivity(game.id);

  function showResult(result: LiveActivityToggleResult) {
    const action = { label: t("common.openSettings"), onPress: systemSettings.openAppSettings };
    const options = result === "permission_denied" ? ({ tone: "info", action } as const) : {};
    showSnackbar(t(`alerts.liveActivity.${result}`), options);
  }

  if (game.ended_at !== null) return null;
  return (
    <GameActionButton
      icon={isRunning ? SmartphoneBoldIcon : SmartphoneIcon}
      label={isRunning ? t("alerts.liveActivity.stop") : t("alerts.liveActivity.start")}
      active={isRunning}
      loading={toggle.isPending}
      onPress={() => toggle.mutate(undefined, { onSuccess: showResult, onError: showError })}
    />
  );
}
