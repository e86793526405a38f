import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PITCH_MARKER_SIZE, PitchMarker } from "@/components/games/PitchMarker";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, sizes } from "@/constants/theme";
import type { PitchResult } from "@/types/games";
import type { PlotPosition } from "@/utils/strikeZone";

const RING_SIZE = PITCH_MARKER_SIZE + 7;

type Props = {
  pitchNumber: number;
  result: PitchResult | null;
  position: PlotPosition;
  selected: boolean;
  onPress: () => void;
};

export function PlotMarker({ pitchNumber, result, position, selected, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("pitchData.markerLabel", { pitchNumber })}
      aria-selected={selected}
      hitSlop={(sizes.touchTarget - RING_SIZE) / 2}
      onPress={onPress}
      style={[
        styles.ring,
        { left: position.x - RING_SIZE / 2, top: position.y - RING_SIZE / 2 },
        position.isClamped && styles.clamped,
        selected && styles.selected,
      ]}
    >
      <PitchMarker pitchNumber={pitchNumber} result={result} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  clamped: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.textSecondary },
  selected: { zIndex: 1, borderWidth: 2, borderColor: colors.white },
});
