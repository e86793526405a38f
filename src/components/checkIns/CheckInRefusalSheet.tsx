import { ClockCircleIcon } from "@solar-icons/react-native/bold/clock-circle";
import { GpsIcon } from "@solar-icons/react-native/bold/gps";
import { MapPointIcon } from "@solar-icons/react-native/bold/map-point";
import { RoutingIcon } from "@solar-icons/react-native/bold/routing";
import type { TFunction } from "i18next";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { LocationError } from "@/adapters/locationProvider";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/hooks/useAdapters";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { hasErrorCode, isTransientError } from "@/services/apiError";
import { formatTime } from "@/utils/dateTime";
import { formatDecimal } from "@/utils/numberFormat";

type Props = { error: unknown; venueName: string; onRetry: () => void; onClose: () => void };

export function CheckInRefusalSheet({ error, venueName, onRetry, onClose }: Props) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const getErrorMessage = useErrorMessage();

  function openSettings() {
    onClose();
    void systemSettings.openAppSettings();
  }

  function describeRefusal(): ComponentProps<typeof EmptyState> {
    const retryAction = { label: t("common.retry"), onPress: onRetry };
    const settingsAction = { label: t("common.openSettings"), onPress: openSettings };
    if (error instanceof LocationError) {
      return {
        icon: GpsIcon,
        title: t(`checkIns.refusal.${error.reason}.title`),
        message: t(`checkIns.refusal.${error.reason}.message`),
        action: error.reason === "permission_denied" ? settingsAction : retryAction,
      };
    }

    const message = getErrorMessage(error);
    if (hasErrorCode(error, "too_far_from_venue")) {
      const distance = formatDistance(t, Number(error.details.distance_meters));
      const title = t("checkIns.refusal.tooFar", { distance, venue: venueName });
      return { icon: RoutingIcon, title, message, action: retryAction };
    }
    if (hasErrorCode(error, "position_inaccurate")) {
      return {
        icon: GpsIcon,
        title: t("checkIns.refusal.inaccurate"),
        message,
        action: settingsAction,
      };
    }
    if (hasErrorCode(error, "check_in_not_open")) {
      const time = formatTime(String(error.details.opens_at));
      return { icon: ClockCircleIcon, title: t("checkIns.refusal.opensAt", { time }), message };
    }
    if (hasErrorCode(error, "already_checked_in")) return { icon: MapPointIcon, title: message };

    const action = isTransientError(error) ? retryAction : undefined;
    return { icon: MapPointIcon, title: t("checkIns.refusal.failed"), message, action };
  }

  const { action, ...refusal } = describeRefusal();
  return (
    <Sheet visible onClose={onClose}>
      <EmptyState inSheet {...refusal} />
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
      <Button variant="text" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}

function formatDistance(t: TFunction, meters: number): string {
  if (meters < 1000) return t("checkIns.meters", { value: meters });
  return t("checkIns.kilometers", { value: formatDecimal(meters / 1000, 1) });
}
