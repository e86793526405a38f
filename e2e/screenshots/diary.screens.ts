import type { Page } from "@playwright/test";
import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { pressDevControl } from "../support/devPanel";
import { fetchAllGames, filterByDragonsOutcome, storeGuestEntries } from "../support/diaryEntries";
import { captureScreen, test } from "./capture";

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).first().click();
}

async function captureScrolledScreen(page: Page, name: string) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 700);
  await captureScreen(page, name);
}

async function captureShareCard(page: Page, t, name: string) {
  await pressButton(page, t("common.share"));
  await captureScreen(page, name);
  const download = page.waitForEvent("download");
  await pressButton(page, t("diary.share.action"));
  await (await download).saveAs(`screenshots/${test.info().project.name}/${name}-file.png`);
}

test("list, entry and photos", async ({ page, t }) => {
  await signIn(page, "season");
  await openApp(page, "/diary");
  await page.locator("img").first().waitFor();
  await captureScreen(page, "diary-list");
  await pressButton(page, new RegExp(t("diary.syncStates.synced")));
  await captureScreen(page, "diary-entry");
  await captureScrolledScreen(page, "diary-entry-scrolled");
  await pressButton(page, t("photos.position", { number: 2, total: 6 }));
  await captureScreen(page, "diary-photo-viewer");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.edit"));
  await captureScreen(page, "diary-editor");
  await captureScrolledScreen(page, "diary-editor-scrolled");
  await pressButton(page, t("common.back"));
  await captureShareCard(page, t, "diary-share-entry");
});

test("season recap and insights", async ({ page, t }) => {
  const noGames = { games: [], yesterday_games: [], next_game_date: null, next_games: [] };
  await page.route(`${API_URL}/games/today`, (route) =>
    route.fulfill({ json: { ...noGames, date: new Date().toISOString().slice(0, 10) } }),
  );
  await signIn(page, "season");
  await openApp(page);
  await page.getByText(t("diary.recap.open")).waitFor();
  await captureScreen(page, "diary-today-recap");
  await pressButton(page, t("diary.recap.open"));
  await captureScreen(page, "diary-insights");
  await pressButton(page, t("common.all"));
  await pressButton(page, t("diary.insights.splits.venue"));
  await captureScrolledScreen(page, "diary-insights-scrolled");
  await captureShareCard(page, t, "diary-share-season");
});

test("first entry", async ({ page, t }) => {
  await openApp(page, "/diary");
  await page.getByText(t("diary.empty.title")).waitFor();
  await captureScreen(page, "diary-empty");
  await pressButton(page, t("diary.addEntry"));
  const finalGame = page.getByRole("button", { name: t("games.status.final") }).first();
  await finalGame.waitFor();
  await captureScreen(page, "diary-game-picker");
  await finalGame.click();
  await captureScreen(page, "diary-editor-new");
  await finalGame.click();
  await captureScreen(page, "diary-game-sheet");
  await page.keyboard.press("Escape");
  await pressButton(page, t("diary.editor.addTicket"));
  await captureScreen(page, "diary-photo-source");
  await pressButton(page, t("photos.sources.camera"));
  const spendingInput = page.getByRole("textbox", { name: t("diary.fields.spending") });
  await spendingInput.fill("12.5");
  await pressButton(page, t("common.save"));
  await captureScreen(page, "diary-editor-invalid");
  await pressButton(page, t("common.back"));
  await captureScreen(page, "diary-editor-discard");
  await pressButton(page, t("common.cancel"));
  await spendingInput.fill("1280");
  await pressButton(page, t("common.save"));
  await captureScreen(page, "diary-entry-saved");
  await captureShareCard(page, t, "diary-share-no-photo");
});

test("free limit", async ({ page, t }) => {
  await signIn(page, "full-diary");
  await openApp(page, "/diary");
  await page.getByText(t("common.getPro")).waitFor();
  await captureScreen(page, "diary-free-limit");
  await page
    .getByRole("button", { name: t("diary.syncStates.synced") })
    .filter({ hasNot: page.locator("img") })
    .last()
    .click();
  await pressButton(page, t("common.edit"));
  await captureScrolledScreen(page, "diary-photos-locked");
});

test("refused and unreadable entries", async ({ page, t }) => {
  const games = await fetchAllGames(page);
  const unfinishedGames = ["live", "postponed"].flatMap(
    (status) => games.find((game) => game.status === status) ?? [],
  );
  await storeGuestEntries(page, unfinishedGames);
  await storeGuestEntries(page, filterByDragonsOutcome(games, "loss").slice(0, 1), {
    sync_state: "not_backed_up",
    refusal: { reason: "deleted", server_entry: null },
  });
  await page.addInitScript(() => localStorage.setItem("diary:guest:entry:truncated", "{"));
  await openApp(page, "/diary");
  await page.getByText(t("diary.notices.review")).waitFor();
  await captureScreen(page, "diary-notices");
  await captureScrolledScreen(page, "diary-entry-states");
  await pressButton(page, t("diary.notices.review"));
  await captureScreen(page, "diary-not-backed-up");
});

test("denied camera and failed save", async ({ page, t }) => {
  const [game] = filterByDragonsOutcome(await fetchAllGames(page), "win");
  await openApp(page, `/games/${game.id}`);
  await pressDevControl(page, "Camera denied");
  await captureScreen(page, "diary-game-detail-button");
  await pressButton(page, t("diary.addToDiary"));
  await pressButton(page, t("photos.add"));
  await pressButton(page, t("photos.sources.camera"));
  await captureScreen(page, "diary-camera-denied");
  await pressButton(page, t("photos.sources.library"));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("storage quota exceeded");
    };
  });
  await pressButton(page, t("common.save"));
  await captureScrolledScreen(page, "diary-save-failed");
});
