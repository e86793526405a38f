import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { DangerCircleIcon } from "@solar-icons/react-native/bold/danger-circle";
import { InfoCircleIcon } from "@solar-icons/react-native/bold/info-circle";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "@/constants/theme";
import { hideSnackbar, useSnackbarStore } from "@/stores/snackbarStore";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Row";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar, a form's footer and the chat composer. */
const BOTTOM_OFFSET = 84;

const TONE_ICONS = {
  success: { icon: CheckCircleIcon, color: "win" },
  error: { icon: DangerCircleIcon, color: "dangerLight" },
  info: { icon: InfoCircleIcon, color: "accent" },
} as const;

/** Renders the message passed to `showSnackbar`. Mounted once, above the navigator. */
export function SnackbarHost() {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const isLong = snackbar.tone === "error" || snackbar.action !== undefined;
    const timer = setTimeout(hideSnackbar, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { id, message, tone, action } = snackbar;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        key={id}
        role="status"
        entering={FadeInDown.duration(180)}
        style={styles.snackbar}
      >
        <Row style={styles.content}>
          <Icon {...TONE_ICONS[tone]} />
          <AppText style={styles.message}>{message}</AppText>
        </Row>
        {action && (
          <Button
            small
            variant="link"
            label={action.label}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  snackbar: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: "box-none",
  },
  content: { flex: 1, padding: spacing.md, pointerEvents: "none" },
  message: { flex: 1 },
});
