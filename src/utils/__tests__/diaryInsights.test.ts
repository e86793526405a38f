import { buildDiaryEntry, buildDiaryGame } from "@/testing/builders/diary";
import { buildVenue } from "@/testing/builders/games";
import { buildSchedule, buildScheduleEntry } from "@/testing/builders/schedule";
import {
  calculateSpending,
  calculateTeamWinRate,
  findMainTeamId,
  getLongestStreakLength,
  listStreaks,
  splitRecordByCompanion,
  splitRecordByOpponent,
  splitRecordByVenue,
} from "../diaryInsights";

const DRAGONS_ID = "AAA011";
const GUARDIANS_ID = "AEO011";
const LIONS_ID = "ADD011";
const AWAY_SCORES = { W: 3, T: 5, L: 7 };

/** Returns one entry for each letter of `results`, each for another game. */
function buildEntries(results, overrides = {}, gameOverrides = {}) {
  return [...results].map((result) => {
    const entry = buildDiaryEntry(overrides);
    return {
      ...entry,
      game: buildDiaryGame({ id: entry.id, away_score: AWAY_SCORES[result], ...gameOverrides }),
    };
  });
}

describe("streaks", () => {
  test("a tie neither extends nor ends a streak", () => {
    expect(listStreaks(buildEntries("WTWL"))).toEqual([
      { result: "win", length: 2 },
      { result: "loss", length: 1 },
    ]);
  });

  test("two entries for one game count once", () => {
    expect(listStreaks([buildDiaryEntry(), buildDiaryEntry()])).toEqual([
      { result: "win", length: 1 },
    ]);
  });

  test.each([
    ["WLWWWLL", "win", 3],
    ["WLWWWLL", "loss", 2],
    ["WW", "loss", 0],
  ])("in %s the longest %s streak is %i", (results, result, expected) => {
    expect(getLongestStreakLength(listStreaks(buildEntries(results)), result)).toBe(expected);
  });
});

describe("record splits", () => {
  test("opponents are ordered by games attended", () => {
    const entries = [...buildEntries("W"), ...buildEntries("WLT", {}, { away_team_id: LIONS_ID })];

    expect(splitRecordByOpponent(entries)).toMatchObject([
      { subject: LIONS_ID, record: { wins: 1, losses: 1, ties: 1 } },
      { subject: GUARDIANS_ID, record: { wins: 1, losses: 0, ties: 0 } },
    ]);
  });

  test("the home team is an away supporter's opponent", () => {
    expect(
      splitRecordByOpponent(buildEntries("W", { supported_team_id: GUARDIANS_ID })),
    ).toMatchObject([{ subject: DRAGONS_ID, record: { losses: 1 } }]);
  });

  test("a game without the supported team has no opponent", () => {
    expect(splitRecordByOpponent(buildEntries("W", { supported_team_id: LIONS_ID }))).toEqual([]);
  });

  test("ballparks are grouped by id", () => {
    const entries = [
      ...buildEntries("WL"),
      ...buildEntries("W", {}, { venue: buildVenue({ id: "hualien" }) }),
    ];

    expect(splitRecordByVenue(entries)).toMatchObject([
      { subject: { id: "tianmu" }, record: { gameCount: 2 } },
      { subject: { id: "hualien" }, record: { gameCount: 1 } },
    ]);
  });

  test("a game counts for each of its companions", () => {
    const entries = [
      ...buildEntries("W", { companions: ["Che", "An"] }),
      ...buildEntries("L", { companions: ["An"] }),
    ];

    expect(splitRecordByCompanion(entries)).toMatchObject([
      { subject: "An", record: { wins: 1, losses: 1 } },
      { subject: "Che", record: { wins: 1, losses: 0 } },
    ]);
  });
});

test("the main team ignores games in which the supported team did not play", () => {
  const entries = [...buildEntries("WW", { supported_team_id: LIONS_ID }), ...buildEntries("W")];

  expect(findMainTeamId(entries)).toBe(DRAGONS_ID);
});

describe("a team's own win rate", () => {
  const win = buildScheduleEntry({ status: "final", away_score: 3, home_score: 5 });
  const loss = { ...win, away_score: 7 };

  test("covers every given season", () => {
    const schedules = [
      buildSchedule({ entries: [win, win, win] }),
      buildSchedule({ entries: [loss] }),
    ];

    expect(calculateTeamWinRate(schedules, DRAGONS_ID)).toBe(0.75);
  });

  test.each([
    ["a tie", { away_score: 5 }],
    ["a live game", { status: "live" }],
    ["a Taiwan Series game", { kind: "C" }],
    ["a game of other teams", { home_team_id: LIONS_ID }],
  ])("excludes %s", (_name, overrides) => {
    expect(
      calculateTeamWinRate([buildSchedule({ entries: [{ ...win, ...overrides }] })], DRAGONS_ID),
    ).toBeNull();
  });
});

describe("spending", () => {
  test("is totaled by month, oldest first", () => {
    const entries = [
      ...buildEntries("WW", { spend_twd: 500 }, { date: "2026-06-30" }),
      ...buildEntries("W", { spend_twd: 300 }, { date: "2026-04-01" }),
    ];

    expect(calculateSpending(entries).months).toEqual([
      { monthStart: "2026-04-01", totalTwd: 300 },
      { monthStart: "2026-06-01", totalTwd: 1000 },
    ]);
  });

  test("averages only the entries that have an amount", () => {
    const entries = [0, 400, 800].map((spend_twd) => buildDiaryEntry({ spend_twd }));

    expect(calculateSpending(entries).averageTwd).toBe(600);
  });
});
