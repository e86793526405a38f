import { ActivityIndicator, StyleSheet, View } from "react-native";
import { type ColorName, colors, radii, sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: "textOnAccent" },
  secondary: { backgroundColor: colors.surfaceRaised, color: "text" },
  danger: { backgroundColor: colors.surfaceRaised, color: "dangerLight" },
  text: { backgroundColor: "transparent", color: "textSecondary" },
  link: { backgroundColor: "transparent", color: "accent" },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: IconComponent;
  /** Shows progress and ignores presses, so that a form cannot be submitted twice. */
  loading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  small = false,
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: Props) {
  // A translucent accent fill renders as brown, so a disabled primary button is gray.
  const isDisabledPrimary = variant === "primary" && disabled && !loading;
  const { backgroundColor, color } = VARIANTS[isDisabledPrimary ? "secondary" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, loading && styles.loading, style]}
      {...props}
    >
      <View style={[styles.button, small && styles.small, { backgroundColor }]}>
        {loading && <ActivityIndicator size="small" color={colors[color]} />}
        {!loading && icon && (
          <Icon
            icon={icon}
            color={color}
            size={small ? sizes.iconSmall : sizes.icon}
            strokeWidth={2}
          />
        )}
        <AppText
          variant={small ? "secondaryBold" : "bodyBold"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  loading: { opacity: 0.8 },
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.control, gap: spacing.xs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
