import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { maxFontScale, radii, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./Row";
import { type Tone, TONES } from "./tones";

type Props = { label: string; tone?: Tone; icon?: IconComponent; style?: StyleProp<ViewStyle> };

export function Tag({ label, tone = "accent", icon, style }: Props) {
  const { backgroundColor, color } = TONES[tone];
  // The outer row keeps the pill at its content's width inside a column that stretches children.
  return (
    <Row style={[styles.container, style]}>
      <Row gap={spacing.xs} style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={color} size={12} />}
        <AppText
          variant="captionBold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
