import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Circle } from "@/components/ui/Circle";
import { colors } from "@/constants/theme";

const LINE_WIDTH = 2;
const NOTCH_SIZE = 16;

const HORIZONTAL_LINE = { x1: 0, y1: "50%", x2: "100%", y2: "50%" };
const VERTICAL_LINE = { x1: "50%", y1: 0, x2: "50%", y2: "100%" };

/** A dashed line with a notch at each end, between two children of a card. It takes no space. */
export function Perforation({ vertical = false }: { vertical?: boolean }) {
  return (
    <View aria-hidden style={[styles.perforation, vertical ? styles.vertical : styles.horizontal]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          {...(vertical ? VERTICAL_LINE : HORIZONTAL_LINE)}
          stroke={colors.background}
          strokeWidth={LINE_WIDTH}
          strokeDasharray="5 4"
        />
      </Svg>
      <Circle size={NOTCH_SIZE} backgroundColor={colors.background} style={styles.notch} />
      <Circle size={NOTCH_SIZE} backgroundColor={colors.background} style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: { zIndex: 1, alignItems: "center", justifyContent: "space-between" },
  horizontal: { height: LINE_WIDTH, marginVertical: -LINE_WIDTH / 2, flexDirection: "row" },
  vertical: { width: LINE_WIDTH, marginHorizontal: -LINE_WIDTH / 2 },
  notch: { margin: -NOTCH_SIZE / 2 },
});
