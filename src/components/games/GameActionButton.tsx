import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";

type Props = Omit<TouchableProps, "children" | "style"> & {
  icon: IconComponent;
  label: string;
  active?: boolean;
  loading?: boolean;
};

/** One of the buttons under the scoreboard in `GameHeader`. */
export function GameActionButton({
  icon,
  label,
  active = false,
  loading = false,
  disabled,
  ...props
}: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, disabled && styles.disabled]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator size="small" color={colors.text} />
      ) : (
        <Icon icon={icon} color={active ? "accent" : "text"} size={18} />
      )}
      <AppText compact variant="secondaryBold" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.overlayLight,
  },
  // The label of a disabled button gives the reason, so it stays readable.
  disabled: { opacity: 0.8, backgroundColor: colors.overlayDark },
  label: { flexShrink: 1, minWidth: 44, fontSize: 12, lineHeight: 15 },
});
