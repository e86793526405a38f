import { CloudCrossIcon } from "@solar-icons/react-native/bold/cloud-cross";
import { DangerTriangleIcon } from "@solar-icons/react-native/bold/danger-triangle";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { EmptyState } from "./EmptyState";

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudCrossIcon}
        tone="neutral"
        title={t("common.offline")}
        message={t("common.offlineHint")}
      />
    );
  }
  return (
    <EmptyState
      icon={DangerTriangleIcon}
      tone="danger"
      title={t("common.loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
