import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import type { TrackedPlateAppearance } from "@/types/pitchData";
import { describePitchResult } from "@/utils/atBatText";
import { PitchPlot } from "./PitchPlot";
import { PitchRow } from "./PitchRow";

/** The plot and the rows of one at-bat, newest first. They share one selected pitch. */
export function AtBatPitches({ atBat }: { atBat: TrackedPlateAppearance }) {
  const { t } = useTranslation();
  const { pitches } = atBat;
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? pitches.length - 1;

  const rows = pitches.map((pitch, index) => (
    <PitchRow
      key={pitch.event_number}
      pitch={pitch}
      pitchNumber={index + 1}
      resultText={describePitchResult(t, atBat, pitch)}
      selected={index === selectedIndex}
      onPress={() => setChosenIndex(index)}
    />
  ));
  return (
    <>
      <PitchPlot pitches={pitches} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      <ListGroup role="radiogroup">{rows.reverse()}</ListGroup>
    </>
  );
}
