import type { Page, Route } from "@playwright/test";
import type { TFunction } from "i18next";
import { i18n } from "@/locales/i18n";
import { API_URL } from "../support/addresses";
import { pauseLiveGameAtOpening } from "../support/alerts";
import { test as base } from "../support/app";
import { controlLeague } from "../support/league";

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const ANIMATION_DURATION_MS = 500;
const HIDE_DEV_PANEL_STYLE = '[role="button"][aria-label="Dev panel"] { display: none; }';

/**
 * Pauses the live game, so that every picture has the same score however long the run takes. Adds a
 * phone's safe areas, and `t`, which returns the app's text in the project's language.
 */
export const test = base.extend<{ t: TFunction }, { pausedLiveGame: void }>({
  pausedLiveGame: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      await pauseLiveGameAtOpening();
      await provide();
      await controlLeague("restart-game");
    },
    { scope: "worker", auto: true },
  ],
  page: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await provide(page);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },
  t: async ({ locale }, provide) => provide(i18n.getFixedT(locale.slice(0, 2))),
});

/** Writes `screenshots/<language>-<width>/<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: HIDE_DEV_PANEL_STYLE,
  });
}

/** Forwards the request without its ETag, so that the response has a body. */
export function fetchFullResponse(route: Route) {
  return route.fetch({ headers: { ...route.request().headers(), "if-none-match": "" } });
}

/** Changes a real response, for a state that the simulated league is not in. */
export async function overrideResponse(page: Page, path: string, getOverrides) {
  await page.route(`${API_URL}${path}`, async (route) => {
    const response = await fetchFullResponse(route);
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getOverrides(body) } });
  });
}

export async function captureLoadedScreen(page: Page, name: string) {
  await page.getByRole("tab").first().waitFor();
  await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
  await captureScreen(page, name);
}

export async function scrollContent(page: Page, distance: number) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}
