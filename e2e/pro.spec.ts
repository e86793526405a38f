import type { Page } from "@playwright/test";
import { createUniqueEmail, getSignInCode, signIn } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { expect, openApp, test } from "./support/app";
import { getLeagueState } from "./support/league";
import { controlStore } from "./support/store";

const AD_LABEL = /^Ad: /;

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name }).click();
}

async function startTrial(page: Page) {
  await pressButton(page, "Start free trial");
  await pressButton(page, "Continue");
}

async function openPitchData(page: Page, gameId: string) {
  await openApp(page, `/games/${gameId}`);
  await page.getByRole("tab", { name: "Pitch Data" }).click();
}

test("a guest signs in from the paywall, starts the trial and loses the banner", async ({
  page,
  secondPage,
}) => {
  const { email } = (await signIn(secondPage)).user;
  await openApp(page);
  await page.getByRole("link", { name: AD_LABEL }).click();

  await pressButton(page, "Sign in to subscribe");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, /Send/);
  const codeInput = page.getByRole("textbox", { name: /code/i });
  await codeInput.waitFor();
  await codeInput.fill(await getSignInCode(page, email));
  await startTrial(page);

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(page.getByRole("link", { name: AD_LABEL })).toBeHidden();
});

test("a lapsed trial is not offered again", async ({ page }) => {
  await signIn(page);
  await openApp(page, "/account");
  await pressButton(page, /Homestand Pro/);
  await startTrial(page);
  await expect(page.getByRole("button", { name: /Pro yearly Trial ends/ })).toBeVisible();

  await controlStore(page, "Expire");
  await pressButton(page, /Homestand Pro Ended/);

  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
  await expect(page.getByText(/free trial/)).toBeHidden();
});

test("a monthly purchase is restored on a second phone", async ({ page, secondPage }) => {
  const email = createUniqueEmail();
  await signIn(secondPage, "fan", email);
  await openApp(secondPage, "/account");
  await expect(secondPage.getByText("Upgrade")).toBeVisible();
  await signIn(page, "fan", email);
  await openApp(page, "/paywall");
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await pressButton(page, "Subscribe");
  await expect(page.getByText("You're Pro")).toBeVisible();

  await pressButton(secondPage, "Restore purchases");

  await expect(secondPage.getByText("Your Pro subscription is restored.")).toBeVisible();
  await expect(secondPage.getByRole("button", { name: /Pro monthly Renews/ })).toBeVisible();
});

test("a purchase that missed the server is applied at the next launch", async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/billing/purchases`, (route) => route.abort(), { times: 1 });
  await openApp(page, "/paywall");
  await pressButton(page, "Start free trial");
  await expect(page.getByText(/Your purchase is safe/)).toBeVisible();

  await page.reload();

  await expect(page.getByText("You're Pro")).toBeVisible();
});

test("pitch data is locked, unlocked by Pro, and locked again after a lapse", async ({ page }) => {
  await signIn(page);
  await openPitchData(page, (await getLeagueState()).final_game_id);
  const pitchRow = page.getByRole("radio", { name: /\d+ km\/h \d+ rpm/ }).first();

  await pressButton(page, "Unlock with Pro");
  await expect(page.getByText("Pitch data needs Pro.")).toBeVisible();
  await startTrial(page);
  await expect(pitchRow).toBeVisible();

  await controlStore(page, "Expire");
  await expect(page.getByRole("button", { name: "Unlock with Pro" })).toBeVisible();
  await expect(pitchRow).toBeHidden();
});
