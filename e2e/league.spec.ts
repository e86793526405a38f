import type { Page } from "@playwright/test";
import { formatMonthTitle, formatShortDate } from "@/utils/dateTime";
import { API_URL } from "./support/addresses";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { controlLeague } from "./support/league";
import { selectOption } from "./support/schedule";

function getCurrentMonthHeading(page: Page) {
  return page.getByRole("heading", { name: formatMonthTitle(Date.now(), "en") });
}

test.beforeAll(() => controlLeague("restart-game"));

test("onboarding completes without the server, and does not return", async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/");

  await page.getByRole("radio", { name: "TSG Hawks" }).click();
  await pressButton(page, "Next");
  await pressButton(page, "Turn on notifications");

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await page.getByRole("tab", { name: "Schedule" }).click();
  await expect(getButton(page, "Team: Hawks")).toBeVisible();
});

test("the schedule opens on today's game, and a swipe changes the month", async ({ page }) => {
  await openApp(page, "/schedule");
  await expect(
    page.getByRole("heading", { name: formatShortDate(Date.now(), "en") }),
  ).toBeVisible();

  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(300, 300, { steps: 8 });
  await page.mouse.up();

  await expect(getCurrentMonthHeading(page)).toBeHidden();
  await page.getByRole("button", { name: "Today", exact: true }).click();
  await expect(getCurrentMonthHeading(page)).toBeVisible();
});

test("a past season opens on its last Taiwan Series game", async ({ page }) => {
  await openApp(page, "/schedule");
  await selectOption(page, "Team", "All teams");

  await pressButton(page, "Season: ");
  await page.getByRole("radio").last().click();
  await page.getByText(/^Taiwan Series G\d$/).click();

  await expect(page).toHaveURL(/games\/\d{4}-C-\d/);
});

test("the schedule and the standings open from the cache without the server", async ({ page }) => {
  await openApp(page, "/stats");
  await page.waitForFunction(() =>
    ["games_behind", "venue_id"].every((field) =>
      localStorage.getItem("query-cache")?.includes(field),
    ),
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByLabel(/^No\. \d, /)).toHaveCount(6);
  await page.getByRole("tab", { name: "Schedule" }).click();
  await expect(getCurrentMonthHeading(page)).toBeVisible();
});

test("a team table's column explains itself and sorts the clubs", async ({ page }) => {
  await openApp(page, "/stats");
  await page.getByRole("tab", { name: "Teams" }).click();
  await pressButton(page, "Pitching");

  await pressButton(page, "Sort by Walks and hits per inning");

  await expect(page.getByRole("heading", { name: "Walks and hits per inning" })).toBeVisible();
  const values = (await page.getByLabel(/per inning \d\.\d\d$/).allInnerTexts()).map(Number);
  expect(values).toHaveLength(6);
  expect(values).toEqual(values.toSorted((first, second) => first - second));
});

test("the ERA leader card opens the pitching leaderboards", async ({ page }) => {
  await openApp(page, "/stats");

  await pressButton(page, /^ERA/);

  const glossaryButtons = getButton(page, /^Explain [A-Z]+$/);
  await expect(glossaryButtons).toHaveText(["ERA", "SO", "SV", "W", "HLD"]);
});

test("the news of last season's champion opens the deciding game", async ({ page }) => {
  await openApp(page);

  await pressButton(page, "See all");
  await page.getByRole("heading", { name: /win the \d{4} Taiwan Series/ }).click();

  await expect(page).toHaveURL(/games\/\d{4}-C-\d/);
});

test("a deep link on the first launch opens its screen before onboarding", async ({ page }) => {
  await page.goto("/news");
  await expect(page.getByRole("heading", { name: /Taiwan Series/ }).first()).toBeVisible();

  await pressButton(page, "Back");

  await pressButton(page, "Skip");
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});
