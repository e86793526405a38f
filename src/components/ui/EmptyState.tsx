import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import type { Action } from "./action";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Circle } from "./Circle";
import type { IconComponent } from "./Icon";
import { IconCircle } from "./IconCircle";
import type { Tone } from "./tones";

type Props = {
  icon?: IconComponent;
  /** A drawing to show instead of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  /** Less vertical padding, for a sheet with its own full-width buttons. */
  inSheet?: boolean;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  tone,
  action,
  inSheet = false,
  children,
}: Props) {
  return (
    <View style={[styles.container, inSheet && styles.inSheet]}>
      {illustration}
      {icon && (
        <Circle size={92} style={styles.ring}>
          <IconCircle icon={icon} size={72} tone={tone} />
        </Circle>
      )}
      <AppText role="heading" variant={illustration ? "subtitle" : "heading"} align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  inSheet: { paddingVertical: spacing.xs },
  ring: {
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
});
