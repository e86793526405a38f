import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { allowNotifications, openLockScreen, pauseLiveGameAtOpening } from "../support/alerts";
import { expect, openApp } from "../support/app";
import { pressDevControl } from "../support/devPanel";
import { controlLeague } from "../support/league";
import { captureScreen, test } from "./capture";

const ALERTS_PATH = "/account/alerts";

test.afterAll(() => pauseLiveGameAtOpening());

test("alerts for a guest", async ({ page, t }) => {
  await openApp(page, ALERTS_PATH);
  await page.getByText(t("alerts.guest.title")).waitFor();
  await captureScreen(page, "alerts-guest");
});

test("alerts without a permission, a team or a connection", async ({ page, context, t }) => {
  await signIn(page);
  await openApp(page, ALERTS_PATH, { favoriteTeamId: null });
  await pressDevControl(page, "Push denied");
  await captureScreen(page, "alerts-denied");

  await pressDevControl(page, "Push allowed");
  await context.setOffline(true);
  await page.getByText(t("alerts.offline")).waitFor();
  await captureScreen(page, "alerts-offline");

  await context.setOffline(false);
  await page.route(`${API_URL}/alerts/preferences`, (route) => route.abort());
  await page.reload();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "alerts-loading");
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen(page, "alerts-error");
});

test("alerts and the live activity", async ({ page, t }) => {
  await signIn(page);
  await openApp(page, ALERTS_PATH);
  await page.getByRole("switch", { name: t("alerts.categories.opponent_score") }).click();
  await captureScreen(page, "alerts-not-asked");
  await allowNotifications(page, t("alerts.permission.allow"));
  await captureScreen(page, "alerts");

  await page.goto("/");
  await page
    .getByRole("heading", { name: t("common.tabs.today") })
    .first()
    .waitFor();
  await controlLeague("score-run", { side: "home" });
  const banner = page.getByText(/^(Dragons|味全龍).*[!！]$/);
  await banner.waitFor();
  await captureScreen(page, "alerts-banner");

  await banner.click();
  await page.getByRole("button", { name: t("alerts.liveActivity.start") }).click();
  await page.getByText(t("alerts.liveActivity.started")).waitFor();
  await captureScreen(page, "live-activity-started");

  const lockScreen = await openLockScreen(page);
  await expect(lockScreen.getByRole("group")).toBeVisible();
  await lockScreen.scrollIntoViewIfNeeded();
  await captureScreen(page, "live-activity-preview");
});
