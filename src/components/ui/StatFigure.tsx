import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { AppText } from "./AppText";

type Props = { value: string | number; label: string; labelColor?: ColorName };

/** A statistic above its label. */
export function StatFigure({ value, label, labelColor = "textSecondary" }: Props) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <AppText variant="numeralMedium">{value}</AppText>
      <AppText compact numberOfLines={2} variant="caption" color={labelColor} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, alignItems: "center" },
});
