import { CrownStarIcon } from "@solar-icons/react-native/bold/crown-star";
import { LockKeyholeIcon } from "@solar-icons/react-native/bold/lock-keyhole";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PitchMarker } from "@/components/games/PitchMarker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Medal } from "@/components/ui/Medal";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { openPaywall } from "@/utils/navigation";
import { MeasuredValue } from "./MeasuredValue";
import { StrikeZone } from "./StrikeZone";

/** An illustration, the same for every game. Offsets are in plot points. */
const EXAMPLE_MARKERS = [
  { result: "called_strike", left: 106, top: 88 },
  { result: "ball", left: 204, top: 168 },
  { result: "swinging_strike", left: 160, top: 146 },
  { result: "ball", left: 72, top: 46 },
  { result: "in_play", left: 134, top: 114 },
] as const;

export function LockedPitchData() {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="highlight" style={styles.offer}>
        <Row gap={spacing.md}>
          <Medal icon={CrownStarIcon} size={52} />
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {t("pitchData.locked.title")}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t("pitchData.locked.message")}
            </AppText>
          </View>
        </Row>
        <Button label={t("pitchData.locked.unlock")} onPress={() => openPaywall("pitch_data")} />
      </Card>
      <Card aria-hidden padded={false}>
        <View style={styles.example}>
          <StrikeZone>
            {EXAMPLE_MARKERS.map(({ result, ...offsets }, index) => (
              <View key={index} style={[styles.marker, offsets]}>
                <PitchMarker pitchNumber={index + 1} result={result} />
              </View>
            ))}
          </StrikeZone>
        </View>
        <View style={styles.readout}>
          <MeasuredValue value={null} unit="km/h" />
          <MeasuredValue value={null} unit="rpm" />
        </View>
        <Tag
          tone="neutral"
          icon={LockKeyholeIcon}
          label={t("pitchData.locked.example")}
          style={styles.tag}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  example: { opacity: 0.5 },
  marker: { position: "absolute" },
  tag: { position: "absolute", top: spacing.md, left: spacing.md },
  readout: { position: "absolute", top: spacing.md, right: spacing.lg },
});
