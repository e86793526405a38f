import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, spacing } from "@/constants/theme";

type Props = { vertical?: boolean; inset?: boolean; style?: StyleProp<ViewStyle> };

export function Divider({ vertical = false, inset = false, style }: Props) {
  return (
    <View
      style={[
        styles.line,
        vertical ? styles.vertical : styles.horizontal,
        inset && styles.inset,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch", backgroundColor: colors.border },
  horizontal: { height: StyleSheet.hairlineWidth },
  vertical: { width: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: spacing.lg },
});
