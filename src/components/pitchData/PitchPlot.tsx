import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { TrackedPitch } from "@/types/pitchData";
import { getPlotPosition } from "@/utils/strikeZone";
import { MeasuredValue } from "./MeasuredValue";
import { PlotLegend } from "./PlotLegend";
import { PlotMarker } from "./PlotMarker";
import { StrikeZone } from "./StrikeZone";

type Props = { pitches: TrackedPitch[]; selectedIndex: number; onSelect: (index: number) => void };

export function PitchPlot({ pitches, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const selectedTracking = pitches[selectedIndex]?.tracking;
  const markers = pitches.flatMap(({ tracking, pitch_result: result }, index) =>
    tracking ? [{ index, result, position: getPlotPosition(tracking) }] : [],
  );

  return (
    <Card padded={false}>
      <Row justify="space-between" style={styles.captions}>
        <AppText compact variant="caption" color="textSecondary">
          {t("pitchData.catcherView")}
        </AppText>
        {/* Repeats the selected row, which can be below the fold. */}
        <Row aria-hidden align="baseline">
          <AppText compact variant="caption" color="textSecondary">
            {t("pitchData.pitchNumber", { pitchNumber: selectedIndex + 1 })}
          </AppText>
          {selectedTracking ? (
            <MeasuredValue value={selectedTracking.speed_kmh} unit="km/h" />
          ) : (
            <AppText compact variant="secondary">
              {t("pitchData.notTracked")}
            </AppText>
          )}
        </Row>
      </Row>
      <StrikeZone>
        {markers.map(({ index, ...marker }) => (
          <PlotMarker
            key={index}
            pitchNumber={index + 1}
            selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            {...marker}
          />
        ))}
      </StrikeZone>
      <PlotLegend hasClampedPitch={markers.some(({ position }) => position.isClamped)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: { minHeight: spacing.xxl, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
