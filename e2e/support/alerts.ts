import { expect, type Page } from "@playwright/test";
import { API_URL } from "./addresses";
import { controlLeague } from "./league";

/** Restarts and pauses the live game at its one-run margin, and returns it once the server has it. */
export async function pauseLiveGameAtOpening() {
  await controlLeague("restart-game");
  const { live_game_id } = await controlLeague("pause", { is_paused: true });
  const pausedAt = Date.now();
  const { access_token } = await (await fetch(`${API_URL}/auth/guest`, { method: "POST" })).json();
  const headers = { Authorization: `Bearer ${access_token}` };
  const fetchGame = () => fetch(`${API_URL}/games/${live_game_id}`, { headers });
  await expect(async () => {
    const response = await fetchGame();
    const game = await response.json();
    expect(Date.parse(response.headers.get("League-Read-At"))).toBeGreaterThan(pausedAt);
    expect([game.status, Math.abs(game.away_score - game.home_score)]).toEqual(["live", 1]);
  }).toPass({ intervals: [250] });
  return (await fetchGame()).json();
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
