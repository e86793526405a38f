import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorName, colors, radii } from "@/constants/theme";

type Props = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ progress, label, color = "accent", height = 6, style }: Props) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: "hidden", backgroundColor: colors.surfaceRaised },
  fill: { height: "100%", borderRadius: radii.pill },
});
