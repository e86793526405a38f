import type { Page } from "@playwright/test";
import { API_URL } from "./support/addresses";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { controlLeague, getLeagueState } from "./support/league";

const LIVE_GAME_SENTENCE = /Dragons \d+.*(Top|Bottom|Mid|End) \d+th/;
const LAST_UPDATED = /Last updated \d\d:\d\d/;

async function openLiveGame(page: Page) {
  await openApp(page);
  await pressButton(page, LIVE_GAME_SENTENCE);
  await expect(getButton(page, "Scoring plays")).toBeVisible();
}

test.beforeAll(() => controlLeague("restart-game"));

test("acceptance 1: a live game's log and timestamp refresh twice in 30 seconds", async ({
  page,
}) => {
  await openLiveGame(page);
  const timestamps = new Set();
  const pitchCounts = new Set();

  await expect(async () => {
    timestamps.add(await page.getByText(/^Updated \d\d:\d\d:\d\d$/).textContent());
    pitchCounts.add(await page.getByText(/^\d+ pitch(es)? · \d+ K$/).textContent());
    expect(timestamps.size).toBeGreaterThanOrEqual(3);
    expect(pitchCounts.size).toBeGreaterThanOrEqual(3);
    // The extra seconds cover the latency of a read that starts at the end of the 30.
  }).toPass({ intervals: [250], timeout: 33_000 });
});

test("acceptance 2: unpublished lineups are reported as not yet announced", async ({ page }) => {
  const { upcoming_game_id } = await getLeagueState();
  await openApp(page, `/games/${upcoming_game_id}`);

  await page.getByRole("tab", { name: "Lineups" }).click();

  await expect(page.getByText("Lineups not yet announced")).toBeVisible();
});

test("a launch without the server shows the cached scores and their time", async ({ page }) => {
  await openApp(page);
  await page.waitForFunction(() =>
    localStorage.getItem("query-cache")?.includes("yesterday_games"),
  );
  // The page itself must still load, as the installed app would.
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(getButton(page, LIVE_GAME_SENTENCE)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(LAST_UPDATED)).toContainText("You're offline");
});

test.describe("with the league's site down", () => {
  test.beforeEach(() => controlLeague("site-state", { state: "down" }));
  test.afterEach(() => controlLeague("site-state", { state: "ok" }));

  test("a live game shows the last snapshot and its time", async ({ page }) => {
    const { live_game_id } = await getLeagueState();

    await openApp(page, `/games/${live_game_id}`);

    await expect(page.getByText(LAST_UPDATED).filter({ visible: true })).toBeVisible();
    await expect(page.getByRole("region", { name: LIVE_GAME_SENTENCE })).toBeVisible();
  });
});
