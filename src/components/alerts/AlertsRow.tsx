import { BellIcon } from "@solar-icons/react-native/linear/bell";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useAlertPreferences } from "@/hooks/useAlertPreferences";
import { usePushPermission } from "@/hooks/usePushPermission";

export function AlertsRow() {
  const { t } = useTranslation();
  const { data: preferences } = useAlertPreferences();
  const permission = usePushPermission();
  const count = Object.values(preferences ?? {}).filter(Boolean).length;
  const isActive = permission === "granted" && count > 0;
  return (
    <ListRow
      icon={BellIcon}
      title={t("alerts.title")}
      value={preferences && (isActive ? t("alerts.enabledCount", { count }) : t("alerts.off"))}
      onPress={() => router.push("/account/alerts")}
    />
  );
}
