import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./Row";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  selected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
};

export function Chip({ label, selected = false, icon, trailingIcon, style, ...props }: Props) {
  const color = selected ? "accent" : "textSecondary";
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.target, style]}
      {...props}
    >
      <Row gap={spacing.xs} justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
        <AppText
          variant={selected ? "secondaryBold" : "secondary"}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={sizes.iconSmall} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    justifyContent: "center",
  },
  chip: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
});
