import { buildDiaryEntry } from "@/testing/builders/diary";
import { buildGameOverview, buildTeamSummary, buildTodayGames } from "@/testing/builders/games";
import { buildSchedule, buildScheduleEntry } from "@/testing/builders/schedule";
import { getTeamGameState, listScheduleGames, restrictFilters } from "../scheduleGames";

const rescheduledSeason = buildSchedule({
  entries: [
    buildScheduleEntry({ date: "2026-09-01", status: "postponed", rescheduled_date: "2026-09-12" }),
    buildScheduleEntry({ status: "scheduled" }),
  ],
});

test("a live make-up game leaves its earlier date postponed", () => {
  const games = listScheduleGames(rescheduledSeason, buildTodayGames(), []);

  expect(games.map(({ status }) => status)).toEqual(["postponed", "live"]);
});

test("a diary entry marks only the date attended", () => {
  const games = listScheduleGames(rescheduledSeason, undefined, [buildDiaryEntry()]);

  expect(games.map(({ hasDiaryEntry }) => hasDiaryEntry)).toEqual([false, true]);
});

test("a team and a venue that the season lacks are not filtered by", () => {
  const schedule = buildSchedule({ teams: [buildTeamSummary("AAA011")] });

  const filters = restrictFilters({ teamId: "AKP011", venueId: "taipei-dome" }, schedule);

  expect(filters).toEqual({ teamId: null, venueId: null });
});

test.each([
  ["win", "AAA011", { status: "final" }],
  ["loss", "AEO011", { status: "final" }],
  ["tie", "AAA011", { status: "final", away_score: 0, home_score: 0 }],
  ["home", "AAA011", { status: "scheduled" }],
  ["away", "AEO011", { status: "scheduled" }],
  ["suspended", "AAA011", { status: "suspended" }],
])("the state is %s for team %s with %j", (expected, teamId, overrides) => {
  expect(getTeamGameState(buildGameOverview(overrides), teamId)).toBe(expected);
});
