import { CalendarIcon } from "@solar-icons/react-native/bold/calendar";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoSchedule({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarIcon}
      title={t("schedule.unpublished.title")}
      message={t("schedule.unpublished.message")}
      action={{ label: t("schedule.unpublished.action"), onPress: onRetry }}
    />
  );
}
