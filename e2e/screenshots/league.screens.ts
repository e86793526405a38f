import { openApp } from "../support/app";
import { selectOption, selectPostponedDate } from "../support/schedule";
import {
  captureLoadedScreen,
  captureScreen,
  overrideResponse,
  scrollContent,
  test,
} from "./capture";

test("onboarding", async ({ page, t }) => {
  await page.goto("/");
  await page.getByRole("radiogroup").waitFor();
  await captureScreen(page, "onboarding-start");
  await page.getByRole("radio", { name: /Dragons|味全龍/ }).click();
  await captureScreen(page, "onboarding-team");
  await page.getByRole("button", { name: t("common.next") }).click();
  await captureScreen(page, "onboarding-notifications");
});

test("schedule", async ({ page, t }) => {
  await openApp(page, "/schedule");
  await captureLoadedScreen(page, "schedule");
  await selectPostponedDate(page, t);
  await captureScreen(page, "schedule-postponed");
  await selectOption(page, t("common.team"), t("common.allTeams"));
  await captureScreen(page, "schedule-all-teams");
  await page.getByRole("button", { name: `${t("common.venue")}: ` }).click();
  await captureScreen(page, "schedule-venues");
  await page.getByRole("radio", { name: /Hualien|花蓮/ }).click();
  await page.getByRole("button", { name: t("schedule.previousMonth") }).click();
  await page
    .getByRole("button", { name: t("schedule.noGames") })
    .first()
    .click();
  await page.context().setOffline(true);
  await captureScreen(page, "schedule-empty-day-offline");
});

test("schedule with a diary entry", async ({ page, t }) => {
  await openApp(page, "/schedule");
  await selectOption(page, t("common.team"), t("common.allTeams"));
  await page.getByRole("button", { name: `${t("common.season")}: ` }).click();
  await page.getByRole("radio").last().click();
  await page.getByText(t("games.kind.series", { number: "" })).click();
  await page.getByRole("button", { name: t("diary.addToDiary") }).click();
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByRole("button", { name: t("common.save") }).waitFor({ state: "hidden" });
  await page.getByRole("button", { name: t("common.back") }).click();
  await page.waitForURL(/games/);
  await page.getByRole("button", { name: t("common.back") }).click();
  await captureScreen(page, "schedule-past-season-attended");
});

test("standings, team stats and leaders", async ({ page, t }) => {
  await openApp(page, "/stats");
  await captureLoadedScreen(page, "standings");
  await page.getByRole("tab", { name: t("stats.tabs.teams") }).click();
  await captureLoadedScreen(page, "stats-teams");
  await page.getByRole("tab", { name: t("stats.tabs.leaders") }).click();
  await captureLoadedScreen(page, "stats-leaders");
  await page.getByRole("tab", { name: t("stats.tabs.standings") }).click();
  await page.getByRole("button", { name: t("stats.explainColumns") }).click();
  await captureScreen(page, "stats-glossary");
});

test("stats before opening day", async ({ page, t }) => {
  await overrideResponse(page, "/seasons", (body) => ({ current_season: body.current_season + 1 }));
  await overrideResponse(page, "/leaderboards*", () => ({ tables: [] }));
  await openApp(page, "/stats");
  await page.getByRole("button", { name: t("stats.periods.full_year") }).click();
  await captureLoadedScreen(page, "standings-last-season");
  await page.getByRole("tab", { name: t("stats.tabs.leaders") }).click();
  await captureLoadedScreen(page, "stats-leaders-empty");
});

test("news", async ({ page, t }) => {
  await openApp(page);
  await page.getByRole("heading", { name: t("news.title") }).waitFor();
  await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
  await scrollContent(page, 2000);
  await captureScreen(page, "today-news");
  await page
    .getByRole("button", { name: t("news.categories.trade") })
    .first()
    .click();
  await captureScreen(page, "news");
  await scrollContent(page, 900);
  await captureScreen(page, "news-older");
});

test("no news", async ({ page, t }) => {
  await overrideResponse(page, "/news", () => ({ items: [], next_cursor: null }));
  await openApp(page, "/news");
  await page.getByText(t("news.empty.title")).waitFor();
  await captureScreen(page, "news-empty");
});
