import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { signIn } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { expect, openApp, test } from "./support/app";
import { pressDevControl } from "./support/devPanel";
import { fetchAllGames, filterByDragonsOutcome } from "./support/diaryEntries";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole("textbox", { name });
}

async function startEntryForLatestFinal(page: Page) {
  await getButton(page, "Add entry").click();
  await getButton(page, /Final/).first().click();
}

async function saveEntry(page: Page) {
  await getButton(page, "Save").click();
  await getButton(page, "Edit").waitFor();
}

async function fetchCheckedInGameIds(page: Page, accessToken: string) {
  const options = { headers: { Authorization: `Bearer ${accessToken}` }, failOnStatusCode: true };
  const { seasons } = await (await page.request.get(`${API_URL}/seasons`, options)).json();
  const response = await page.request.get(`${API_URL}/seasons/${seasons[0]}/check-ins`, options);
  return (await response.json()).game_ids;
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
    await getButton(page, "Add to diary").click();
    await saveEntry(page);
  }

  await openApp(page, "/diary");

  const header = getButton(page, /^4 games, 2-1-1, win rate \.667/);
  await expect(header.getByText(/\d/)).toHaveText([".667", "4", "2-1-1"]);
});

test("acceptance 6: a check-in 5 km away is refused with the distance, and not stored", async ({
  page,
}) => {
  const { access_token } = await signIn(page);
  await openApp(page);
  await pressDevControl(page, "5 km away");

  await getButton(page, "Check in").click();

  await expect(page.getByText("You're 5.0 km from Tianmu")).toBeVisible();
  expect(await fetchCheckedInGameIds(page, access_token)).toEqual([]);
});

test("a check-in at the ballpark is stored, and opens that game's diary entry", async ({
  page,
}) => {
  const { access_token } = await signIn(page);
  await openApp(page);

  await getButton(page, "Check in").click();
  await expect(page.getByText(/^Checked in\. You unlocked/)).toBeVisible();
  await getButton(page, "Write today's entry").click();

  await expect(page).toHaveURL("/diary/new");
  await expect(getButton(page, /Dragons.*Tianmu/)).toBeVisible();
  await expect(getInput(page, "Seat")).toBeVisible();
  expect(await fetchCheckedInGameIds(page, access_token)).toHaveLength(1);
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
  await getButton(page, "Add ticket photo").click();
  await getButton(page, "Take a photo").click();
  await saveEntry(page);
  await getButton(page, "Back").click();
  await expect(getButton(page, /C8-12/)).toContainText("Pending sync");

  await page.context().setOffline(false);
  await expect(getButton(page, /C8-12/)).toContainText("Synced");

  await signIn(secondPage, "fan", user.email);
  await openApp(secondPage, "/diary");
  const syncedEntry = getButton(secondPage, /C8-12, NT\$1,280, Synced/);
  await expect(syncedEntry.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a fan edits an entry, then deletes it", async ({ page }) => {
  await openApp(page, "/diary");
  await startEntryForLatestFinal(page);
  await saveEntry(page);

  await getButton(page, "Edit").click();
  await getInput(page, "Note").fill("Walk-off in the ninth");
  await saveEntry(page);
  await expect(page.getByText("Walk-off in the ninth")).toBeVisible();

  await getButton(page, "Edit").click();
  await getButton(page, "Delete entry").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Log your first ballpark visit")).toBeVisible();
});

test("an entry is shared as a PNG file", async ({ page }) => {
  await openApp(page, "/diary");
  await startEntryForLatestFinal(page);
  await saveEntry(page);
  const download = page.waitForEvent("download");

  await getButton(page, "Share").click();
  await getButton(page, "Share picture").click();

  const content = await readFile(await (await download).path());
  expect(content.toString("ascii", 1, 4)).toBe("PNG");
});
