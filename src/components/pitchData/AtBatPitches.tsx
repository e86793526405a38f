import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { TrackedPlateAppearance } from "@/types/pitchData";
import { describeResult } from "@/utils/playText";
import { PitchPlot } from "./PitchPlot";
import { PitchRow } from "./PitchRow";

/** The plot and the rows of one at-bat, newest first. They share one selected pitch. */
export function AtBatPitches({ atBat }: { atBat: TrackedPlateAppearance }) {
  const { t } = useTranslation();
  const { pitches } = atBat;
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? pitches.length - 1;
  const resultText = describeResult(t, atBat);

  const rows = pitches.map((pitch, index) => (
    <PitchRow
      key={pitch.event_number}
      pitch={pitch}
      pitchNumber={index + 1}
      selected={index === selectedIndex}
      onPress={() => setChosenIndex(index)}
    />
  ));
  return (
    <>
      <PitchPlot pitches={pitches} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      {resultText !== null && (
        <SectionHeader
          title={resultText}
          detail={t("plays.pitchCount", { count: pitches.length })}
        />
      )}
      <ListGroup role="radiogroup">{rows.reverse()}</ListGroup>
    </>
  );
}
