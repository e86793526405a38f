import { StyleSheet, View } from "react-native";
import { type ColorName, colors, radii, sizes } from "@/constants/theme";
import { Icon, type IconComponent } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const BACKGROUND_COLORS = {
  plain: "transparent",
  filled: colors.surface,
  overlay: colors.overlayDark,
  accent: colors.accent,
};

type Props = Omit<TouchableProps, "children"> & {
  icon: IconComponent;
  /** The accessibility label: the button has no visible text. */
  label: string;
  variant?: keyof typeof BACKGROUND_COLORS;
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = variant === "accent" ? "textOnAccent" : "text",
  style,
  ...props
}: Props) {
  const isDisabledAccent = variant === "accent" && props.disabled;
  const backgroundColor = isDisabledAccent ? colors.surfaceRaised : BACKGROUND_COLORS[variant];
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.circle, variant === "accent" && styles.target, { backgroundColor }]}>
        <Icon icon={icon} color={isDisabledAccent ? "text" : color} size={sizes.iconLarge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
