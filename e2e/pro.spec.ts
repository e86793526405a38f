import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import Papa from "papaparse";
import { createUniqueEmail, getSignInCode, signIn } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { createApiClient } from "./support/api";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { pressDevControl } from "./support/devPanel";
import { getLeagueState } from "./support/league";

const AD_LABEL = /^Ad: /;

async function startTrial(page: Page) {
  await pressButton(page, "Start free trial");
  await pressButton(page, "Continue");
}

test("acceptance 4: a free fan with 20 entries gets the paywall, and nothing is saved", async ({
  page,
}) => {
  const client = createApiClient(await signIn(page, "full-diary"));
  await openApp(page, "/diary");
  await expect(page.getByText("All 20 free entries used")).toBeVisible();

  await pressButton(page, "Add entry");

  await expect(page.getByText("You've filled all 20 free diary entries.")).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByLabel(/^20 games/)).toBeVisible();
  expect((await client.get("/diary/changes")).data.entries).toHaveLength(20);
});

test("acceptance 12: a Pro fan with 3 entries exports a header and 3 rows", async ({ page }) => {
  await signIn(page, "pro");
  await openApp(page, "/diary");
  await expect(page.getByLabel(/^3 games/)).toBeVisible();
  await pressButton(page, "Account");
  const download = page.waitForEvent("download");

  await pressButton(page, "Export diary as CSV");

  const csv = await readFile(await (await download).path(), "utf8");
  const expectedRow = [
    expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    expect.stringContaining("Dragons"),
    expect.stringMatching(/\d+\D+\d+/),
    expect.stringMatching(/\S/),
    expect.stringMatching(/^\d+$/),
    expect.any(String),
    expect.stringMatching(/^(Win|Loss|Tie)$/),
  ];
  expect(Papa.parse(csv).data).toEqual([
    ["Date", "Teams", "Score", "Seat", "Spend", "Companions", "Outcome"],
    expectedRow,
    expectedRow,
    expectedRow,
  ]);
});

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
  await expect(getButton(page, /Pro yearly Trial ends/)).toBeVisible();

  await pressDevControl(page, "Expire");
  await pressButton(page, /Homestand Pro Ended/);

  await expect(getButton(page, "Subscribe")).toBeVisible();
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

  await expect(secondPage.getByText("Pro restored")).toBeVisible();
  await expect(getButton(secondPage, /Pro monthly Renews/)).toBeVisible();
});

test("a purchase that missed the server is applied at the next launch", async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/billing/purchases`, (route) => route.abort(), { times: 1 });
  await openApp(page, "/paywall");
  await pressButton(page, "Start free trial");
  await expect(page.getByText(/Your purchase went through/)).toBeVisible();

  await page.reload();

  await expect(page.getByText("You're Pro")).toBeVisible();
});

test("pitch data is locked, unlocked by Pro, and locked again after a lapse", async ({ page }) => {
  await signIn(page);
  const { final_game_id } = await getLeagueState();
  await openApp(page, `/games/${final_game_id}`);
  await page.getByRole("tab", { name: "Pitch Data" }).click();
  const pitchRow = page.getByRole("radio", { name: /\d+ km\/h \d+ rpm/ }).first();

  await pressButton(page, "Unlock with Pro");
  await expect(page.getByText("Pitch data needs Pro.")).toBeVisible();
  await startTrial(page);
  await expect(pitchRow).toBeVisible();

  await pressDevControl(page, "Expire");
  await expect(getButton(page, "Unlock with Pro")).toBeVisible();
  await expect(pitchRow).toBeHidden();
});
