import { openApp } from "../support/app";
import { getLeagueState } from "../support/league";
import {
  captureLoadedScreen,
  captureScreen,
  overrideResponse,
  scrollContent,
  test,
} from "./capture";

const DAY_MS = 24 * 60 * 60 * 1000;
const ENDED_AT = new Date().toISOString();

test("today", async ({ page }) => {
  await openApp(page);
  await captureLoadedScreen(page, "today");
});

test("today before the first pitch", async ({ page }) => {
  await overrideResponse(page, "/games/today", ({ games }) => ({
    games: games
      .filter(({ status }) => status !== "final")
      .map((game) => ({ ...game, status: "scheduled" })),
    yesterday_games: games.filter(({ status }) => status === "final"),
  }));
  await openApp(page);
  await captureLoadedScreen(page, "today-pregame");
});

test("today without games, offline", async ({ page }) => {
  const date = new Date(Date.now() + 78 * DAY_MS).toISOString().slice(0, 10);
  const upcoming = { status: "scheduled", date, start_time: `${date}T17:05:00+08:00` };
  await overrideResponse(page, "/games/today", ({ games }) => ({
    games: [],
    next_game_date: date,
    next_games: games.map((game) => ({ ...game, ...upcoming })),
  }));
  await openApp(page);
  await captureLoadedScreen(page, "today-no-games");
  await page.context().setOffline(true);
  await captureScreen(page, "today-offline");
});

test("today in the off-season", async ({ page }) => {
  await overrideResponse(page, "/games/today", () => ({ games: [], next_game_date: null }));
  await openApp(page);
  await captureLoadedScreen(page, "today-off-season");
});

test("live game", async ({ page, t }) => {
  await openApp(page, `/games/${(await getLeagueState()).live_game_id}`);
  await captureLoadedScreen(page, "game-live");
  await page.getByRole("button", { expanded: false }).first().click();
  await scrollContent(page, 300);
  await captureScreen(page, "game-live-log");
  await page.getByRole("tab", { name: t("games.tabs.lineups") }).click();
  await captureLoadedScreen(page, "game-lineups");
});

test("upcoming game", async ({ page, t }) => {
  await openApp(page, `/games/${(await getLeagueState()).upcoming_game_id}`);
  await captureLoadedScreen(page, "game-upcoming");
  await page.getByRole("tab", { name: t("games.tabs.lineups") }).click();
  await captureScreen(page, "game-lineups-unannounced");
});

test("final game in extra innings", async ({ page, t }) => {
  await openApp(page, `/games/${(await getLeagueState()).extra_inning_game_id}`);
  await page.getByRole("button", { name: t("games.log.scoringPlays") }).click();
  await captureScreen(page, "game-final");
  await page.getByRole("tab", { name: t("games.tabs.boxScore") }).click();
  await captureLoadedScreen(page, "game-box-score");
  await scrollContent(page, 2000);
  await captureScreen(page, "game-box-score-pitching");
});

for (const [name, overrides] of Object.entries({
  delayed: { is_delayed: true },
  suspended: { status: "suspended", ended_at: ENDED_AT },
  postponed: { status: "postponed", ended_at: ENDED_AT },
  cancelled: { status: "cancelled", ended_at: ENDED_AT },
  "high-score": { away_score: 12, home_score: 10, kind: "C", number: 4 },
})) {
  test(`${name} game`, async ({ page }) => {
    const path = `/games/${(await getLeagueState()).live_game_id}`;
    await overrideResponse(page, path, () => overrides);
    await openApp(page, path);
    await captureLoadedScreen(page, `game-${name}`);
  });
}
