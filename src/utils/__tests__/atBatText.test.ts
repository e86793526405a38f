import { i18n } from "@/locales/i18n";
import { describePitchResult } from "../atBatText";

test.each([
  ["ball", { result: null, direction: null }, "Ball"],
  ["ball", { result: "walk", direction: null }, "Ball · Walk"],
  ["in_play", { result: "single", direction: "LF" }, "Single to left field"],
  ["hit_by_pitch", { result: "hit_by_pitch", direction: null }, "Hit by pitch"],
])("only the last pitch (%s) carries the result %j", (lastPitchResult, outcome, expectedText) => {
  const pitches = [{ pitch_result: "foul" }, { pitch_result: lastPitchResult }];

  const texts = pitches.map((pitch) => describePitchResult(i18n.t, { ...outcome, pitches }, pitch));

  expect(texts).toEqual(["Foul", expectedText]);
});
