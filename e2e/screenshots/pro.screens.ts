import type { Page } from "@playwright/test";
import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { pressDevControl } from "../support/devPanel";
import { getLeagueState } from "../support/league";
import { captureScreen, test } from "./capture";

const SPONSOR = {
  id: 1,
  name: "外野便當",
  headline: "看球日限定：第二個便當半價",
  link_url: "https://example.com",
};

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name }).click();
}

async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

test("paywall", async ({ page, t }) => {
  await openApp(page, "/paywall?reason=diary_entries");
  await captureWithText(page, t("pro.signInToSubscribe"), "paywall-guest");
  await signIn(page);
  await captureWithText(page, t("pro.startTrial"), "paywall");

  await page.route(`${API_URL}/billing/purchases`, (route) => route.abort(), { times: 1 });
  for (const [control, outcome] of [
    ["Needs approval", "pending"],
    ["Fan cancels", "cancelled"],
    ["Refuses", "refused"],
    ["Grants", "unconfirmed"],
  ] as const) {
    await pressDevControl(page, control);
    await pressButton(page, t("pro.startTrial"));
    await captureWithText(page, t(`pro.outcomes.${outcome}`), `paywall-${outcome}`);
  }
  await pressButton(page, t("common.retry"));
  await captureWithText(page, t("pro.phases.trial.dateLabel"), "paywall-success");
});

test("paywall without prices", async ({ page, t }) => {
  await openApp(page, "/account");
  await pressDevControl(page, "No store (Android)");
  await pressButton(page, t("pro.name"));
  await captureWithText(page, t("pro.unavailable.title"), "paywall-android");
  await pressButton(page, t("common.close"));

  await pressDevControl(page, "Unreachable");
  await pressButton(page, t("pro.name"));
  await captureWithText(page, t("pro.pricesFailed"), "paywall-store-error");
});

test("subscription in Account", async ({ page, t }) => {
  await signIn(page, "pro");
  await openApp(page, "/account");
  const planName = t("pro.plans.pro_yearly.fullName");
  await captureWithText(page, planName, "subscription-row");
  for (const [control, phase] of [
    ["Renew", "renewing"],
    ["Cancel renewal", "cancelled"],
    ["Fail payment", "payment-failed"],
  ]) {
    await pressDevControl(page, control);
    await pressButton(page, planName);
    await captureWithText(page, t("pro.manage"), `subscription-${phase}`);
    await page.keyboard.press("Escape");
  }
  await pressDevControl(page, "Expire");
  await captureWithText(page, t("pro.resubscribe"), "subscription-lapsed");
});

test("banner", async ({ page, t }) => {
  await openApp(page);
  await page.getByText(t("ads.promotion.headline")).scrollIntoViewIfNeeded();
  await captureScreen(page, "banner-promotion");

  await page.route(`${API_URL}/ads/banner`, (route) =>
    route.fulfill({ json: { sponsor: SPONSOR } }),
  );
  await page.reload();
  await page.getByText(SPONSOR.headline).scrollIntoViewIfNeeded();
  await captureScreen(page, "banner-sponsor");
  await pressButton(page, t("ads.options"));
  await captureScreen(page, "banner-menu");
});

test("pitch data", async ({ page, t }) => {
  const { live_game_id, untracked_game_id } = await getLeagueState();
  const tab = page.getByRole("tab", { name: t("pitchData.tab") });
  await openApp(page, `/games/${untracked_game_id}`);
  await tab.click();
  await captureWithText(page, t("pitchData.empty.untracked.title"), "pitch-data-untracked");

  await page.goto(`/games/${live_game_id}`);
  await tab.click();
  await captureWithText(page, t("pitchData.locked.unlock"), "pitch-data-locked");

  await signIn(page, "pro");
  await tab.click();
  await captureWithText(page, t("pitchData.catcherView"), "pitch-data-live");
  const fifthPitch = page.getByLabel(t("pitchData.markerLabel", { pitchNumber: 5 }));
  do await pressButton(page, t("pitchData.previousAtBat"));
  while (!(await fifthPitch.isVisible()));
  await captureScreen(page, "pitch-data");

  await page.getByRole("button", { name: /(At-bat \d+|\d+ 打席)$/ }).click();
  await captureScreen(page, "pitch-data-at-bats");
});
