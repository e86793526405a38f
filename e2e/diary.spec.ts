import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { SignInResult } from "@/types/account";
import { signIn } from "./support/accounts";
import { createApiClient } from "./support/api";
import { expect, openApp, test } from "./support/app";
import { pressDevControl } from "./support/devPanel";
import { fetchAllGames, filterByDragonsOutcome } from "./support/diaryEntries";

function getExactButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole("textbox", { name });
}

async function startEntryForLatestFinal(page: Page) {
  await getExactButton(page, "Add entry").click();
  await getExactButton(page, /Final/).first().click();
}

async function saveEntry(page: Page) {
  await getExactButton(page, "Save").click();
  await getExactButton(page, "Edit").waitFor();
}

async function fetchCheckedInGameIds(account: SignInResult) {
  const client = createApiClient(account);
  const { seasons } = (await client.get("/seasons")).data;
  return (await client.get(`/seasons/${seasons[0]}/check-ins`)).data.game_ids;
}

test("acceptance 5: 2 wins, 1 loss and 1 tie read 4 games, 2-1-1, win rate .667", async ({
  page,
}) => {
  const games = await fetchAllGames(page);
  const attendedGames = [
    ...filterByDragonsOutcome(games, "win").slice(0, 2),
    filterByDragonsOutcome(games, "loss")[0],
    filterByDragonsOutcome(games, "tie")[0],
  ];
  for (const game of attendedGames) {
    await openApp(page, `/games/${game.id}`);
    await getExactButton(page, "Add to diary").click();
    await saveEntry(page);
  }

  await openApp(page, "/diary");

  const header = getExactButton(page, /^4 games, 2-1-1, win rate \.667/);
  await expect(header.getByText(/\d/)).toHaveText([".667", "4", "2-1-1"]);
});

test("acceptance 6: a check-in 5 km away is refused with the distance, and not stored", async ({
  page,
}) => {
  const account = await signIn(page);
  await openApp(page);
  await pressDevControl(page, "5 km away");

  await getExactButton(page, "Check in").click();

  await expect(page.getByText("You're 5.0 km from Tianmu")).toBeVisible();
  expect(await fetchCheckedInGameIds(account)).toEqual([]);
});

test("a check-in at the ballpark is stored, and opens that game's diary entry", async ({
  page,
}) => {
  const account = await signIn(page);
  await openApp(page);

  await getExactButton(page, "Check in").click();
  await expect(page.getByText(/^Checked in\. You unlocked/)).toBeVisible();
  await getExactButton(page, "Write today's entry").click();

  await expect(page).toHaveURL("/diary/new");
  await expect(getExactButton(page, /Dragons.*Tianmu/)).toBeVisible();
  await expect(getInput(page, "Seat")).toBeVisible();
  expect(await fetchCheckedInGameIds(account)).toHaveLength(1);
});

test("acceptance 11: an offline entry is pending, then synced, then on a second phone", async ({
  page,
  secondPage,
}) => {
  const { user } = await signIn(page);
  const scheduleResponse = page.waitForResponse(/\/schedule$/);
  await openApp(page, "/diary");
  await (await scheduleResponse).finished();
  await page.context().setOffline(true);

  await startEntryForLatestFinal(page);
  await getInput(page, "Seat").fill("C8-12");
  await getInput(page, "Spending").fill("NT$1,280");
  await getExactButton(page, "Add ticket photo").click();
  await getExactButton(page, "Take a photo").click();
  await saveEntry(page);
  await getExactButton(page, "Back").click();
  await expect(getExactButton(page, /C8-12/)).toContainText("Pending sync");

  await page.context().setOffline(false);
  await expect(getExactButton(page, /C8-12/)).toContainText("Synced");

  await signIn(secondPage, "fan", user.email);
  await openApp(secondPage, "/diary");
  const syncedEntry = getExactButton(secondPage, /C8-12, NT\$1,280, Synced/);
  await expect(syncedEntry.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a fan edits an entry, then deletes it", async ({ page }) => {
  await openApp(page, "/diary");
  await startEntryForLatestFinal(page);
  await saveEntry(page);

  await getExactButton(page, "Edit").click();
  await getInput(page, "Note").fill("Walk-off in the ninth");
  await saveEntry(page);
  await expect(page.getByText("Walk-off in the ninth")).toBeVisible();

  await getExactButton(page, "Edit").click();
  await getExactButton(page, "Delete entry").click();
  await getExactButton(page, "Delete").click();
  await expect(page.getByText("Log your first ballpark visit")).toBeVisible();
});

test("an entry is shared as a PNG file", async ({ page }) => {
  await openApp(page, "/diary");
  await startEntryForLatestFinal(page);
  await saveEntry(page);
  const download = page.waitForEvent("download");

  await getExactButton(page, "Share").click();
  await getExactButton(page, "Share picture").click();

  const content = await readFile(await (await download).path());
  expect(content.toString("ascii", 1, 4)).toBe("PNG");
});
