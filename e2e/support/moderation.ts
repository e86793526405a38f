import type { Locator } from "@playwright/test";

const LONG_PRESS_DURATION_MS = 800;

export async function longPress(locator: Locator) {
  await locator.click({ delay: LONG_PRESS_DURATION_MS });
}
