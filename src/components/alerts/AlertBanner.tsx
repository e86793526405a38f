import { CloseIcon } from "@solar-icons/react-native/linear/close";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/IconButton";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useAdapters";
import type { ReceivedAlert } from "@/types/alerts";
import { isGameOpen, openAlertTarget } from "@/utils/alertNavigation";
import { AlertCard } from "./AlertCard";

const DISPLAY_DURATION_MS = 6000;

/** Shows the latest alert that arrives in the foreground. Mounted once, above the navigator. */
export function AlertBanner() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const [alert, setAlert] = useState<ReceivedAlert | null>(null);

  const showAlert = useEffectEvent((receivedAlert: ReceivedAlert) => {
    if (!isGameOpen(pathname, receivedAlert.game_id)) setAlert(receivedAlert);
  });
  useEffect(() => push.onReceive((receivedAlert) => showAlert(receivedAlert)), [push]);

  useEffect(() => {
    if (!alert) return;
    AccessibilityInfo.announceForAccessibility(`${alert.title} ${alert.body}`);
    const timer = setTimeout(() => setAlert(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <AlertCard
        alert={alert}
        style={styles.card}
        onPress={() => {
          setAlert(null);
          openAlertTarget(alert);
        }}
      />
      <View style={styles.closeButton}>
        <IconButton
          icon={CloseIcon}
          label={t("common.close")}
          color="textSecondary"
          onPress={() => setAlert(null)}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    justifyContent: "center",
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  card: { paddingRight: sizes.touchTarget },
  closeButton: { position: "absolute", right: spacing.xxs },
});
