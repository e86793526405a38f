import { expect, type Page } from "@playwright/test";
import { API_URL } from "./addresses";
import { createGuestClient } from "./api";
import { pressButton } from "./app";
import { controlLeague } from "./league";

/** Restarts and pauses the live game at its one-run margin, and returns it once the server has it. */
export async function pauseLiveGameAtOpening() {
  await controlLeague("restart-game");
  const { live_game_id } = await controlLeague("pause", { is_paused: true });
  const pausedAt = Date.now();
  const client = await createGuestClient();
  const fetchGame = () => client.get(`/games/${live_game_id}`);
  await expect(async () => {
    const { data: game, headers } = await fetchGame();
    expect(Date.parse(headers["league-read-at"])).toBeGreaterThan(pausedAt);
    expect([game.status, Math.abs(game.away_score - game.home_score)]).toEqual(["live", 1]);
  }).toPass({ intervals: [250] });
  return (await fetchGame()).data;
}

/** Presses the Alerts screen's permission button, and waits until the phone is linked. */
export async function allowNotifications(page: Page, buttonName = "Allow notifications") {
  const linkResponse = page.waitForResponse(`${API_URL}/alerts/device`);
  await pressButton(page, buttonName);
  await linkResponse;
}

/** Opens the dev panel, and returns its list of received alerts and live activities. */
export async function openLockScreen(page: Page) {
  await pressButton(page, "Dev panel");
  return page.getByRole("region", { name: "Lock screen" });
}
