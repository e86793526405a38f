import { AddIcon } from "@solar-icons/react-native/linear/add";
import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  showLabel?: boolean;
  icon?: IconComponent;
};

/** Floats at the bottom right of its parent. Pad the list by `sizes.floatingButtonClearance`. */
export function FloatingButton({ label, showLabel, icon = AddIcon, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} color="textOnAccent" size={sizes.iconLarge} strokeWidth={2} />
      {showLabel && (
        <AppText variant="heading" color="textOnAccent" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: sizes.floatingButton,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  label: { marginHorizontal: spacing.xs },
});
