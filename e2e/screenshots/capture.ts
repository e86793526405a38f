import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { i18n } from "@/locales/i18n";
import { test as base } from "../support/app";

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const ANIMATION_DURATION_MS = 500;
const HIDE_DEV_PANEL_STYLE = '[role="button"][aria-label="Dev panel"] { display: none; }';

/** Adds a phone's safe areas, and `t`, which returns the app's text in the project's language. */
export const test = base.extend<{ t: TFunction }>({
  page: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await provide(page);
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
