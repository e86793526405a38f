import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "@/constants/theme";
import { PLOT_SIZE, ZONE_RECTANGLE } from "@/utils/strikeZone";

const { x, y, width, height } = ZONE_RECTANGLE;
const GRID_PATH = [1 / 3, 2 / 3]
  .map((ratio) => `M${x + width * ratio} ${y}v${height}M${x} ${y + height * ratio}h${width}`)
  .join("");
// The plate's point faces the catcher.
const PLATE_PATH = `M${x + 3} ${PLOT_SIZE.height - 36}h${width - 6}l3 8l${-width / 2} 13l${-width / 2} -13z`;

/** The zone and home plate from the catcher's view. `children` are positioned over them. */
export function StrikeZone({ children }: { children: ReactNode }) {
  return (
    <View style={styles.plot}>
      <Svg aria-hidden {...PLOT_SIZE}>
        <Rect {...ZONE_RECTANGLE} fill={colors.overlayDark} />
        <Path d={GRID_PATH} stroke={colors.borderStrong} />
        <Rect {...ZONE_RECTANGLE} fill="none" stroke={colors.textSecondary} strokeWidth={1.5} />
        <Path d={PLATE_PATH} fill={colors.borderStrong} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { ...PLOT_SIZE, alignSelf: "center" },
});
