import { fireEvent, screen } from "@testing-library/react-native";
import { updatePreferences } from "@/stores/preferencesStore";
import {
  BATTER,
  buildGameOverview,
  buildTeamSummary,
  buildTodayGames,
} from "@/testing/builders/games";
import { mockRefusal } from "@/testing/mockServer";
import { setOnline } from "@/testing/render";
import { advanceSeconds, mockSnapshot, renderGameScreens } from "./gameScreens";

const LIVE_GAME_SENTENCE =
  "Guardians 3, Dragons 5, Bottom 7th, 1 out, runners on first and third, Tianmu";
const finalGame = buildGameOverview({
  id: "2026-A-300",
  status: "final",
  situation: null,
  away_team: buildTeamSummary("ADD011"),
  home_team: buildTeamSummary("ACN011"),
});

function openToday(overrides = {}, headers = {}) {
  const requests = mockSnapshot("/games/today", buildTodayGames(overrides), headers);
  renderGameScreens("/");
  return requests;
}

function findLiveGameCard() {
  return screen.findByRole("button", { name: LIVE_GAME_SENTENCE });
}

test("a live game's card reads as one sentence", async () => {
  openToday();

  expect(await findLiveGameCard()).toBeOnTheScreen();
});

test("the featured game shows its last scoring play", async () => {
  const play = { kind: "pitch", batter: BATTER, result: "double", direction: "LF", runs_scored: 2 };
  openToday({ games: [buildGameOverview({ last_scoring_play: play })] });

  expect(await screen.findByText("周柏宇 · Double to left field, 2 runs score")).toBeOnTheScreen();
});

test.each([
  ["the favorite team's game", "ACN011", /^Lions/],
  ["a live game, without a favorite,", null, /^Guardians/],
])("%s is listed first", async (_description, favoriteTeamId, expected) => {
  updatePreferences({ favoriteTeamId });
  openToday({ games: [finalGame, buildGameOverview()] });

  const [firstCard] = await screen.findAllByLabelText(/^\w+ 3, \w+ 5/);

  expect(firstCard).toHaveAccessibleName(expected);
});

test.each([
  ["one game", [finalGame]],
  ["several games", [finalGame, buildGameOverview()]],
])("a day with %s shows when the league was last read", async (_description, games) => {
  openToday({ games });

  expect(await screen.findByText("Updated 19:42")).toBeOnTheScreen();
});

test("yesterday's finals have their own section", async () => {
  openToday({ yesterday_games: [finalGame] });

  expect(await screen.findByText("Yesterday")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lions 3, Brothers 5, Final, Tianmu")).toBeOnTheScreen();
});

test("a day without games counts down to the next game", async () => {
  const nextGame = buildGameOverview({
    status: "scheduled",
    date: "2026-09-15",
    start_time: "2026-09-15T10:35:00Z",
  });
  openToday({ games: [], next_game_date: nextGame.date, next_games: [nextGame] });

  expect(await screen.findByText("No games today")).toBeOnTheScreen();
  expect(screen.getByText("3")).toBeOnTheScreen();
  expect(screen.getByText("Next game Tue, Sep 15 · 18:35")).toBeOnTheScreen();
});

test("the off-season says that no game is published", async () => {
  openToday({ games: [] });

  expect(await screen.findByText(/hasn't published its next games/)).toBeOnTheScreen();
});

test("offline, the scores stay with the time of the league read", async () => {
  openToday();
  await findLiveGameCard();

  setOnline(false);

  expect(screen.getByText("You're offline. Last updated 19:42")).toBeOnTheScreen();
  expect(await findLiveGameCard()).toBeOnTheScreen();
});

test.each(["stale", "blocked"])("a %s source shows the last update time", async (state) => {
  openToday({}, { "League-State": state });

  expect(await screen.findByText("Updates are delayed. Last updated 19:42")).toBeOnTheScreen();
});

test("Retry loads the games after a failure", async () => {
  mockRefusal("get", "/games/today", "rate_limited");
  renderGameScreens("/");
  const [retryButton] = await screen.findAllByRole("button", { name: "Retry" });
  mockSnapshot("/games/today", buildTodayGames());

  fireEvent.press(retryButton);

  expect(await findLiveGameCard()).toBeOnTheScreen();
});

test("an opened game shows Today's score before its own response arrives", async () => {
  openToday();

  fireEvent.press(await findLiveGameCard());

  expect(screen.getByRole("summary", { name: LIVE_GAME_SENTENCE })).toBeOnTheScreen();
});

test("Today polls every 15 seconds while a game is live", async () => {
  const requests = openToday();
  await findLiveGameCard();

  await advanceSeconds(31);

  expect(requests).toHaveLength(3);
});

test("Today does not poll behind another screen", async () => {
  const requests = openToday();
  fireEvent.press(await findLiveGameCard());

  await advanceSeconds(31);

  expect(requests).toHaveLength(1);
});

test("Today loads the new day after midnight in Taipei", async () => {
  openToday({ games: [finalGame] });
  await screen.findByLabelText(/^Lions/);
  mockSnapshot("/games/today", buildTodayGames({ date: "2026-09-13", games: [] }));

  jest.setSystemTime(new Date("2026-09-13T00:00:00+08:00"));
  await advanceSeconds(30);
  await advanceSeconds(15);

  expect(await screen.findByText("Sun, Sep 13")).toBeOnTheScreen();
});
