import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PitchMarker } from "@/components/games/PitchMarker";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { colors, spacing } from "@/constants/theme";
import type { TrackedPitch } from "@/types/pitchData";
import { MeasuredValue } from "./MeasuredValue";

type Props = {
  pitch: TrackedPitch;
  pitchNumber: number;
  resultText: string;
  selected: boolean;
  onPress: () => void;
};

export function PitchRow({ pitch, pitchNumber, resultText, selected, onPress }: Props) {
  const { t } = useTranslation();
  const { pitch_result: result, tracking } = pitch;
  const text = tracking?.pitch_type
    ? { title: t(`pitchData.types.${tracking.pitch_type}`), subtitle: resultText }
    : { title: resultText };

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      bold
      chevron={false}
      leading={<PitchMarker pitchNumber={pitchNumber} result={result} />}
      value={tracking ? undefined : t("pitchData.notTracked")}
      trailing={
        tracking && (
          <Row gap={spacing.md}>
            <MeasuredValue value={tracking.speed_kmh} unit="km/h" />
            <MeasuredValue value={tracking.spin_rpm} unit="rpm" />
          </Row>
        )
      }
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.surfaceRaised },
});
