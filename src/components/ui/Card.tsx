import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, spacing } from "@/constants/theme";
import { Touchable } from "./Touchable";

export type CardProps = ViewProps & {
  variant?: "filled" | "outline" | "highlight" | "selected";
  padded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Card({ variant = "filled", padded = true, style, ...props }: CardProps) {
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
  if (props.onPress || props.onLongPress) return <Touchable style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.lg },
  filled: { backgroundColor: colors.surface },
  outline: { borderWidth: 1, borderColor: colors.border },
  highlight: { backgroundColor: colors.accentSurface },
  // An outline takes no layout space, so that selecting a card does not move its content.
  selected: {
    backgroundColor: colors.accentSurface,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 2,
  },
});
