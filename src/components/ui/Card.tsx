import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, spacing } from "@/constants/theme";
import { Touchable } from "./Touchable";

export type CardProps = ViewProps & {
  variant?: "filled" | "outline" | "highlight" | "selected";
  padded?: boolean;
  onPress?: () => void;
};

export function Card({ variant = "filled", padded = true, style, children, ...props }: CardProps) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, styles[variant], padded && styles.padded, style]} {...props}>
      {children}
      {variant === "selected" && <View style={styles.selectionBorder} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.lg },
  filled: { backgroundColor: colors.surface },
  outline: { borderWidth: 1, borderColor: colors.border },
  highlight: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accentSurface },
  // Drawn over the content, so that selecting a card does not move it.
  selectionBorder: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: "none",
  },
});
