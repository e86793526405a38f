import type { TFunction } from "i18next";
import type { TrackedPitch, TrackedPlateAppearance } from "@/types/pitchData";
import { MISSING_VALUE } from "./numberFormat";
import { describeResult } from "./playText";

/** `許承翰 to 高立辰` */
export function describeMatchup(t: TFunction, { pitcher, batter }: TrackedPlateAppearance): string {
  return t("pitchData.matchup", {
    pitcher: pitcher?.name ?? MISSING_VALUE,
    batter: batter?.name ?? MISSING_VALUE,
  });
}

/** `Foul`, or for the pitch that ended `atBat`, `Ball · Walk` or `Single to left field`. */
export function describePitchResult(
  t: TFunction,
  atBat: TrackedPlateAppearance,
  pitch: TrackedPitch,
): string {
  const result = pitch.pitch_result;
  const pitchText = result ? t(`plays.pitches.${result}`) : t("plays.events.pitch");
  const atBatText = pitch === atBat.pitches.at(-1) ? describeResult(t, atBat) : null;
  if (atBatText === null) return pitchText;
  return result === "in_play" || result === "hit_by_pitch"
    ? atBatText
    : `${pitchText} · ${atBatText}`;
}
