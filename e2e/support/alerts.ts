import { expect, type Page } from "@playwright/test";
import { API_URL } from "./addresses";
import { controlLeague } from "./league";

/** Restarts and pauses the live game, waits until the server has its 2–3 score, and returns its id. */
export async function pauseLiveGameAtOpening(): Promise<string> {
  await controlLeague("restart-game");
  const { live_game_id } = await controlLeague("pause", { is_paused: true });
  const { access_token } = await (await fetch(`${API_URL}/auth/guest`, { method: "POST" })).json();
  const headers = { Authorization: `Bearer ${access_token}` };
  await expect
    .poll(async () => (await fetch(`${API_URL}/games/${live_game_id}`, { headers })).json())
    .toMatchObject({ status: "live", away_score: 2, home_score: 3 });
  return live_game_id;
}

/** Presses the Alerts screen's permission button, and waits until the phone is linked. */
export async function allowNotifications(page: Page, buttonName = "Allow notifications") {
  const linkResponse = page.waitForResponse(`${API_URL}/alerts/device`);
  await page.getByRole("button", { name: buttonName }).click();
  await linkResponse;
}

/** Opens the dev panel, and returns its list of received alerts and live activities. */
export async function openLockScreen(page: Page) {
  await page.getByRole("button", { name: "Dev panel" }).click();
  return page.getByRole("region", { name: "Lock screen" });
}
