import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { colors } from "@/constants/theme";
import type { PitchResult } from "@/types/games";
import { getPitchColor } from "@/utils/gameState";

export const PITCH_MARKER_SIZE = 22;

type Props = { pitchNumber: number; result: PitchResult | null };

export function PitchMarker({ pitchNumber, result }: Props) {
  return (
    <Circle size={PITCH_MARKER_SIZE} backgroundColor={colors[getPitchColor(result)]}>
      <AppText
        variant="numeralSmall"
        color="textOnAccent"
        allowFontScaling={false}
        style={styles.number}
      >
        {pitchNumber}
      </AppText>
    </Circle>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: 14, lineHeight: 17 },
});
