import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "@/constants/theme";

/** A translucent line drawing of a ballfield, for a club gradient. */
export function FieldArtwork({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 200 150">
        <G
          stroke={colors.white}
          strokeOpacity={0.28}
          strokeLinejoin="round"
          fill={colors.white}
          fillOpacity={0.05}
        >
          <Path d="M100 144 8 52A115 115 0 0 1 192 52Z" />
          <Path d="M15 59A106 106 0 0 1 185 59" fill="none" strokeDasharray="2 4" />
          <Path d="M100 144 54 98A51 51 0 0 1 146 98Z" />
          <Path d="M100 144 68 112 100 80 132 112Z" />
          <Circle cx={100} cy={113} r={6} />
        </G>
        <Path
          d="m68 108 4 4-4 4-4-4Zm32-32 4 4-4 4-4-4Zm32 32 4 4-4 4-4-4ZM96 138h8v4l-4 4-4-4Z"
          fill={colors.white}
          fillOpacity={0.7}
        />
      </Svg>
    </View>
  );
}
