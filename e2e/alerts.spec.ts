import type { Page } from "@playwright/test";
import { signIn } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { allowNotifications, openLockScreen, pauseLiveGameAtOpening } from "./support/alerts";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { pressDevControl } from "./support/devPanel";
import { controlLeague } from "./support/league";

async function openAlertsAsLinkedFan(page: Page) {
  await signIn(page);
  await openApp(page, "/account/alerts");
  await allowNotifications(page);
}

test.afterAll(() => controlLeague("restart-game"));

test("acceptance 3: with lead change off, a lead change sends only a scoring push", async ({
  page,
}) => {
  const { away_score, home_score } = await pauseLiveGameAtOpening();
  const trailingSide = away_score < home_score ? "away" : "home";
  await openAlertsAsLinkedFan(page);
  const saveResponse = page.waitForResponse(`${API_URL}/alerts/preferences/lead_change`);
  await page.getByRole("switch", { name: "Lead change" }).click();
  await saveResponse;

  await controlLeague("score-run", { side: trailingSide });
  await controlLeague("score-run", { side: trailingSide });
  // Alerts arrive in order, so the end's alert shows that no other one is still to come.
  await controlLeague("end-game");

  const lockScreen = await openLockScreen(page);
  await expect(lockScreen.getByRole("button")).toHaveText([
    / win!?Final: /,
    / score!?(Top|Bottom) /,
    / tie the game!?(Top|Bottom) /,
  ]);
});

test("an alert shows a banner, and opens its game from a cold start", async ({ page }) => {
  const game = await pauseLiveGameAtOpening();
  await openAlertsAsLinkedFan(page);
  await controlLeague("score-run", { side: "home" });
  await expect(page.getByText(`${game.away_score}–${game.home_score + 1} Dragons`)).toBeVisible();

  await pressDevControl(page, "Open last alert at next launch");
  await page.goto("/");

  await expect(page).toHaveURL(`/games/${game.id}`);
});

test("a guest's live activity follows the game across a restart, to the final", async ({
  page,
}) => {
  const game = await pauseLiveGameAtOpening();
  await openApp(page, `/games/${game.id}`);
  await pressButton(page, "Start live activity");
  await expect(page.getByText("The score is on your lock screen")).toBeVisible();
  await page.reload();
  await expect(getButton(page, "Stop live activity")).toBeVisible();
  const activity = (await openLockScreen(page)).getByRole("group");

  await controlLeague("score-run", { side: "home" });
  await expect(activity).toHaveAccessibleName(
    new RegExp(`${game.away_score}–${game.home_score + 1} Dragons`),
  );
  await controlLeague("end-game");

  await expect(activity).toContainText("Final");
});
