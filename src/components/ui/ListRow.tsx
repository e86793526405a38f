import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type ViewProps } from "react-native";
import { colors, sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

export type ListRowProps = Omit<ViewProps, "children"> & {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a row with `onPress` that is not `danger`. */
  chevron?: boolean;
  bold?: boolean;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  bold = false,
  danger = false,
  loading = false,
  disabled = false,
  onPress,
  chevron = onPress !== undefined && !danger,
  style,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={danger ? "danger" : "textSecondary"} size={22} />}
      {leading}
      <View style={styles.text}>
        <AppText variant={bold ? "bodyBold" : "body"} color={danger ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          compact
          variant="secondary"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {loading && <ActivityIndicator size="small" color={colors.textSecondary} />}
      {chevron && !loading && (
        <View style={styles.chevron}>
          <Icon icon={AltArrowRightIcon} color="textSecondary" size={sizes.iconSmall} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: "50%" },
  chevron: { marginLeft: -spacing.sm },
});
