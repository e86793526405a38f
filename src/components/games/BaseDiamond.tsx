import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/constants/theme";
import type { OccupiedBases } from "@/types/games";

const BASE_CENTERS = [
  { base: "third", x: 10, y: 25 },
  { base: "second", x: 24, y: 10 },
  { base: "first", x: 38, y: 25 },
] as const;

export function BaseDiamond({ bases, width = 48 }: { bases: OccupiedBases; width?: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 35) / 48} viewBox="0 0 48 35">
        {BASE_CENTERS.map(({ base, x, y }) => {
          const color = bases[base] ? colors.accent : colors.borderStrong;
          return (
            <Path
              key={base}
              d={`M${x} ${y - 9}l9 9-9 9-9-9z`}
              fill={color}
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
