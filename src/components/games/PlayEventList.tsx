import { FlagIcon } from "@solar-icons/react-native/bold/flag";
import { TransferHorizontalIcon } from "@solar-icons/react-native/bold/transfer-horizontal";
import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { PlayEvent } from "@/types/games";
import { describeEvent, describeEventDetail } from "@/utils/playText";
import { PITCH_MARKER_SIZE, PitchMarker } from "./PitchMarker";

const COUNTED_KINDS: PlayEvent["kind"][] = ["pitch", "awarded_ball", "awarded_strike"];

/** Lists `events`, which are oldest first, from the newest. */
export function PlayEventList({ events }: { events: PlayEvent[] }) {
  const pitches = events.filter(({ kind }) => kind === "pitch");
  return (
    <View role="list">
      {[...events].reverse().map((event, index) => (
        <Fragment key={event.event_number}>
          {index > 0 && <Divider inset />}
          <PlayEventRow event={event} pitchNumber={pitches.indexOf(event) + 1} />
        </Fragment>
      ))}
    </View>
  );
}

type RowProps = { event: PlayEvent; pitchNumber: number };

const PlayEventRow = memo(function PlayEventRow({ event, pitchNumber }: RowProps) {
  const { t } = useTranslation();
  const detail = describeEventDetail(t, event, useLanguage());
  return (
    <Row accessible role="listitem" gap={10} style={styles.row}>
      {event.kind === "pitch" ? (
        <PitchMarker pitchNumber={pitchNumber} result={event.pitch_result} />
      ) : (
        <IconCircle
          icon={event.kind === "substitution" ? TransferHorizontalIcon : FlagIcon}
          size={PITCH_MARKER_SIZE}
          tone="neutral"
        />
      )}
      <View style={styles.text}>
        <AppText>{describeEvent(t, event)}</AppText>
        {detail !== "" && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {COUNTED_KINDS.includes(event.kind) && (
        <AppText variant="numeralSmall" color="textSecondary">
          {event.balls}-{event.strikes}
        </AppText>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 9 },
  text: { flex: 1 },
});
