import { buildDiaryEntry, buildDiaryGame } from "@/testing/builders/diary";
import { buildGameSummary, buildVenue } from "@/testing/builders/games";
import { convertToDiaryGame } from "../diaryGames";
import { calculateRecord, getOutcome } from "../diaryOutcome";

const EARLIER_DATE = "2026-08-01";

function buildEntryWithScore(id, home_score, away_score) {
  return buildDiaryEntry({ game: buildDiaryGame({ id, home_score, away_score }) });
}

function buildEntryOnEarlierDate(status) {
  const earlierDate = {
    date: EARLIER_DATE,
    start_time: `${EARLIER_DATE}T09:05:00Z`,
    status,
    venue: buildVenue({ id: "hualien" }),
    theme_day: null,
  };
  const game = buildGameSummary({ status: "final", earlier_dates: [earlierDate] });
  return buildDiaryEntry({ game: convertToDiaryGame(game, EARLIER_DATE) });
}

describe("getOutcome", () => {
  test.each([
    ["the winner", "win", "AAA011"],
    ["the loser", "loss", "AEO011"],
    ["a team that did not play", "none", "ACN011"],
    ["no team", "none", null],
  ])("for a fan of %s is %s", (_name, expected, supported_team_id) => {
    expect(getOutcome(buildDiaryEntry({ supported_team_id }))).toBe(expected);
  });

  test("is a tie at 0-0", () => {
    expect(getOutcome(buildEntryWithScore("2026-A-1", 0, 0))).toBe("tie");
  });

  test("is none until the game is final", () => {
    expect(getOutcome(buildDiaryEntry({ game: buildDiaryGame({ status: "live" }) }))).toBe("none");
  });

  test("is none on a date on which the game was postponed", () => {
    expect(getOutcome(buildEntryOnEarlierDate("postponed"))).toBe("none");
  });

  test("is the final result on a date on which the game was suspended", () => {
    expect(getOutcome(buildEntryOnEarlierDate("suspended"))).toBe("win");
  });
});

test("an earlier date keeps its own ballpark", () => {
  expect(buildEntryOnEarlierDate("postponed").game.venue.id).toBe("hualien");
});

describe("calculateRecord", () => {
  test("excludes ties from the win rate", () => {
    const record = calculateRecord([
      buildEntryWithScore("2026-A-1", 5, 3),
      buildEntryWithScore("2026-A-2", 1, 0),
      buildEntryWithScore("2026-A-3", 2, 4),
      buildEntryWithScore("2026-A-4", 3, 3),
    ]);

    expect(record).toEqual({ gameCount: 4, wins: 2, losses: 1, ties: 1, winRate: 2 / 3 });
  });

  test("has no win rate without a win or a loss", () => {
    expect(calculateRecord([buildEntryWithScore("2026-A-1", 3, 3)]).winRate).toBeNull();
  });

  test("counts a game with several entries once", () => {
    const entries = [buildEntryOnEarlierDate("postponed"), buildDiaryEntry(), buildDiaryEntry()];

    expect(calculateRecord(entries)).toMatchObject({ gameCount: 1, wins: 1 });
  });
});
