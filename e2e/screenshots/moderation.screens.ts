import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { longPress } from "../support/moderation";
import { getListingCard, openSwap } from "../support/swap";
import { captureScreen, test } from "./capture";

test("reporting and blocking", async ({ page, t }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
  await signIn(page, "fan");
  await openSwap(page, t("swap.title"));
  await pressButton(t("swap.rule"));
  await captureScreen(page, "community-rules");
  await pressButton(t("common.done"));

  await longPress(getListingCard(page, "主場球衣"));
  await captureScreen(page, "content-menu");
  await pressButton(t("community.menu.report"));
  await page.getByRole("radio", { name: t("community.reasons.tickets_or_sales") }).click();
  await captureScreen(page, "content-report");
  await page.keyboard.press("Escape");

  await longPress(getListingCard(page, "主場球衣"));
  await pressButton(t("community.menu.block"));
  await captureScreen(page, "content-block");
  await pressButton(t("community.menu.block"));
  await pressButton(t("common.account"));
  await page.getByRole("button", { name: t("community.blockedUsers.title") }).click();
  await captureScreen(page, "blocked-users");
  await page.getByRole("button", { name: t("community.blockedUsers.unblock") }).click();
  await page.getByText(t("community.blockedUsers.emptyTitle")).waitFor();
  await captureScreen(page, "blocked-users-empty");
});

test("reviewing", async ({ page, t }) => {
  await signIn(page, "moderator");
  await openApp(page, "/account");
  const row = page.getByRole("button", { name: new RegExp(`${t("moderator.title")}.*\\d`) });
  await row.scrollIntoViewIfNeeded();
  await captureScreen(page, "moderation-account-row");
  await row.click();
  await page.getByRole("article").first().waitFor();
  await captureScreen(page, "moderation-reports");

  await page
    .getByRole("button", { name: t("moderator.decisions.suspend") })
    .first()
    .click();
  await captureScreen(page, "moderation-suspend");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await page
    .getByRole("button", { name: t("moderator.item.showContext") })
    .first()
    .click();
  await page.getByRole("progressbar").waitFor({ state: "hidden" });
  await captureScreen(page, "moderation-context");
  await page.keyboard.press("Escape");

  for (const tab of ["held", "history"] as const) {
    await page.getByRole("tab", { name: t(`moderator.tabs.${tab}`) }).click();
    await page.getByRole("article").first().waitFor();
    await captureScreen(page, `moderation-${tab}`);
  }
});

test("publishing", async ({ page, t }) => {
  await signIn(page, "moderator");
  await openApp(page, "/moderation");
  await page.getByRole("tab", { name: t("moderator.tabs.publish") }).click();
  await page.getByRole("progressbar").waitFor({ state: "hidden" });
  await captureScreen(page, "moderation-publish");

  await page.getByRole("button", { name: t("moderator.news.title") }).click();
  await captureScreen(page, "moderation-news");
  await page.getByRole("button", { name: t("common.close") }).click();

  await page.getByRole("button", { name: t("moderator.themeDays.title") }).click();
  for (const name of [t("moderator.themeDays.team"), t("moderator.themeDays.dates")]) {
    await page.getByRole("group", { name }).getByRole("button").nth(1).click();
  }
  await captureScreen(page, "moderation-theme-day");
});

test("empty and restricted", async ({ page, t }) => {
  await openApp(page, "/moderation");
  await page.getByText(t("moderator.restrictedTitle")).waitFor();
  await captureScreen(page, "moderation-restricted");

  const counts = { reported_count: 0, held_count: 0 };
  await page.route(`${API_URL}/moderation/counts`, (route) => route.fulfill({ json: counts }));
  await page.route(`${API_URL}/moderation/reported`, (route) => route.fulfill({ json: [] }));
  await signIn(page, "moderator");
  await page.getByText(t("moderator.empty.reported.title")).waitFor();
  await captureScreen(page, "moderation-empty");
});
