import { expect, type Page, test as base } from "@playwright/test";

export { expect };

export const DRAGONS_ID = "AAA011";

/** Playwright's `test`, failing on any uncaught error in the app. `secondPage` is another phone. */
export const test = base.extend<{ secondPage: Page }>({
  page: async ({ page }, provide) => {
    await provide(page);
    expect(await page.pageErrors()).toEqual([]);
  },
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

/** Opens `path` on a phone that has completed onboarding. Stored preferences survive a reload. */
export async function openApp(page: Page, path = "/", preferences = {}) {
  const state = { favoriteTeamId: DRAGONS_ID, hasCompletedOnboarding: true, ...preferences };
  await page.addInitScript(
    (value) => {
      if (!localStorage.getItem("preferences")) localStorage.setItem("preferences", value);
    },
    JSON.stringify({ state, version: 1 }),
  );
  await page.goto(path);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}
