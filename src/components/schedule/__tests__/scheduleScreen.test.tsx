import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import ScheduleScreen from "@/app/(tabs)/schedule";
import { updatePreferences } from "@/stores/preferencesStore";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { buildGameOverview, buildTodayGames, buildVenue } from "@/testing/builders/games";
import { buildSchedule, buildScheduleEntry } from "@/testing/builders/schedule";
import { storeDiaryEntries } from "@/testing/diary";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";

const DRAGONS_CARD = /^Guardians 3, Dragons 5/;
const BROTHERS_CARD = /^Lions 3, Brothers 5/;
const dome = buildVenue({ id: "taipei-dome", short_name: { en: "Taipei Dome", zh: "大巨蛋" } });
const brothersEntry = buildScheduleEntry({
  game_id: "2026-A-302",
  away_team_id: "ADD011",
  home_team_id: "ACN011",
  venue_id: dome.id,
  theme_day: "家庭日",
});

function renderSchedule(seasons) {
  mockRoute("get", "/seasons", { seasons, current_season: seasons[0] ?? null });
  // The date in Taipei is one day after the date in UTC.
  jest.useFakeTimers({ now: new Date("2026-09-12T00:30:00+08:00") });
  renderRouter({ index: ScheduleScreen }, { wrapper: createWrapper() });
}

async function openSchedule(entries = [buildScheduleEntry(), brothersEntry]) {
  mockRoute(
    "get",
    "/seasons/2026/schedule",
    buildSchedule({ entries, venues: [buildVenue(), dome] }),
  );
  renderSchedule([2026, 2025]);
  await screen.findByText("Theme days");
}

function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function selectOption(chipLabel, name) {
  pressByLabel(chipLabel);
  fireEvent.press(screen.getByRole("radio", { name }));
}

test("today's game of the favorite team is shown first", async () => {
  updatePreferences({ favoriteTeamId: "AAA011" });

  await openSchedule();

  expect(screen.getByLabelText(DRAGONS_CARD)).toBeOnTheScreen();
  expect(screen.queryByLabelText(BROTHERS_CARD)).toBeNull();
});

test("with a team selected, a day shows the opponent and the result", async () => {
  updatePreferences({ favoriteTeamId: "AAA011" });

  await openSchedule();

  expect(screen.getByLabelText(/^Sat, Sep 12, Today/)).toHaveTextContent("12悍Won");
});

test.each([
  ["team", () => selectOption("Team: All teams", "Brothers")],
  ["venue", () => selectOption("Ballpark: All ballparks", /Taipei Dome/)],
  ["theme day", () => pressByLabel("Theme days")],
])("the %s filter hides the other games", async (_name, applyFilter) => {
  await openSchedule();

  applyFilter();

  expect(screen.getByLabelText(BROTHERS_CARD)).toBeOnTheScreen();
  expect(screen.queryByLabelText(DRAGONS_CARD)).toBeNull();
});

test("filters that match no game can be cleared", async () => {
  updatePreferences({ favoriteTeamId: "AAA011" });
  await openSchedule();
  pressByLabel("Theme days");

  fireEvent.press(screen.getByText("Clear filters"));

  expect(screen.getByText("2 games")).toBeOnTheScreen();
});

test("the next month opens on its first game", async () => {
  await openSchedule([brothersEntry, buildScheduleEntry({ date: "2026-10-03" })]);

  pressByLabel("Next month");

  expect(screen.getByText("Sat, Oct 3")).toBeOnTheScreen();
});

test("the month buttons stop at the ends of the season", async () => {
  await openSchedule();

  expect(screen.getByLabelText("Previous month")).toBeDisabled();
  expect(screen.getByLabelText("Next month")).toBeDisabled();
});

test("a day without games links to the next game", async () => {
  await openSchedule([buildScheduleEntry({ date: "2026-09-15" })]);

  fireEvent.press(screen.getByText("Next game"));

  expect(screen.getByLabelText(/^Tue, Sep 15/)).toBeSelected();
});

test("a postponed date links to the new date", async () => {
  await openSchedule([
    buildScheduleEntry({ status: "postponed", rescheduled_date: "2026-10-03" }),
    buildScheduleEntry({ status: "scheduled", date: "2026-10-03" }),
  ]);

  fireEvent.press(screen.getByText("Go to the new date"));

  expect(screen.getByLabelText(/^Sat, Oct 3, Guardians at Dragons/)).toBeSelected();
});

test("a date with a diary entry is marked", async () => {
  await storeDiaryEntries([buildDiaryEntry()]);

  await openSchedule();

  expect(screen.getByLabelText(/^Sat, Sep 12.*In your diary$/)).toBeOnTheScreen();
});

test("a live score follows the poll of today's games", async () => {
  mockRoute("get", "/games/today", buildTodayGames());
  await openSchedule([buildScheduleEntry({ status: "scheduled" })]);
  await screen.findByLabelText(DRAGONS_CARD);
  mockRoute(
    "get",
    "/games/today",
    buildTodayGames({ games: [buildGameOverview({ home_score: 6 })] }),
  );

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByLabelText(/^Guardians 3, Dragons 6/)).toBeOnTheScreen();
});

test("a past season opens on its last game that was not cancelled", async () => {
  const entries = [
    buildScheduleEntry({ date: "2025-04-01" }),
    buildScheduleEntry({ date: "2025-10-24" }),
    buildScheduleEntry({ date: "2025-10-25", status: "cancelled" }),
  ];
  mockRoute("get", "/seasons/2025/schedule", buildSchedule({ season: 2025, entries }));
  await openSchedule();

  selectOption("Season: 2026", "2025");

  expect(await screen.findByText("Fri, Oct 24")).toBeOnTheScreen();
});

test("a season that has not started opens on its first game", async () => {
  await openSchedule(["2026-11-07", "2026-11-08"].map((date) => buildScheduleEntry({ date })));

  expect(screen.getByText("Sat, Nov 7")).toBeOnTheScreen();
});

test("no published season shows the empty state", async () => {
  renderSchedule([]);

  expect(await screen.findByText("No schedule yet")).toBeOnTheScreen();
});
