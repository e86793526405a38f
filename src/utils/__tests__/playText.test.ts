import { i18n } from "@/locales/i18n";
import { BATTER, buildPlateAppearance, buildPlayEvent } from "@/testing/builders/games";
import {
  describeEvent,
  describeEventDetail,
  describeScoringPlay,
  summarizePlateAppearance,
} from "../playText";

const english = i18n.getFixedT("en");
const chinese = i18n.getFixedT("zh");

test.each([
  ["Groundout to short · 1 pitch", {}],
  ["Strikeout · 1 pitch", { result: "strikeout", direction: null }],
  ["Reached on an error · 1 pitch", { result: "reached_on_error" }],
  ["To left field · 2 runs · 1 pitch", { result: "double", direction: "LF", runs_scored: 2 }],
  ["Intentional walk", { result: "intentional_walk", direction: null, events: [] }],
  ["Inning ended on the bases · 1 pitch", { result: null, outs: 3 }],
])("a plate appearance is summarized as %s", (expected, overrides) => {
  expect(summarizePlateAppearance(english, buildPlateAppearance(overrides))).toBe(expected);
});

test.each([
  ["Wild pitch, 1 run scores", { kind: "pitch", runner_play: "wild_pitch" }],
  ["Balk, 1 run scores", { kind: "balk" }],
  ["1 run scores", { kind: "other" }],
])("a run without a batting result does not credit the batter: %s", (expected, cause) => {
  const play = { batter: BATTER, result: null, runs_scored: 1, ...cause };

  expect(describeScoringPlay(english, play)).toBe(expected);
});

describe("a pitch with a stolen base", () => {
  const event = buildPlayEvent({
    text: "壞球。一壘跑者高立辰 盜壘上二壘。",
    runner_play: "stolen_base",
  });

  test("is detailed from its codes in English", () => {
    expect(describeEventDetail(english, event, "en")).toBe("Stolen base");
  });

  test("is detailed in the league's words in Chinese", () => {
    expect(describeEventDetail(chinese, event, "zh")).toBe(event.text);
  });
});

test("a plain pitch has no detail in Chinese", () => {
  expect(describeEventDetail(chinese, buildPlayEvent(), "zh")).toBe("");
});

test("a pitching change names both pitchers", () => {
  const change = { kind: "pitcher", player_name: "溫哲緯", replaced_player_name: "許承翰" };
  const event = buildPlayEvent({ kind: "substitution", substitutions: [change] });

  expect(describeEvent(english, event)).toBe("Pitching change");
  expect(describeEventDetail(english, event, "en")).toBe("溫哲緯 relieves 許承翰");
});

test("a result in a row without a pitch is named", () => {
  const event = buildPlayEvent({ kind: "other", pitch_result: null, result: "strikeout" });

  expect(describeEvent(english, event)).toBe("Strikeout");
});
