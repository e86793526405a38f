import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { captureScreen, test } from "./capture";

const SCREENS = [
  { name: "today", screenPath: "/", apiPath: "/games/today" },
  { name: "schedule", screenPath: "/schedule", apiPath: "/seasons" },
  { name: "stats", screenPath: "/stats", apiPath: "/standings" },
  { name: "game", screenPath: "/games/2026-A-1", apiPath: "/games/2026-A-1" },
  { name: "news", screenPath: "/news", apiPath: "/news" },
  { name: "achievements", screenPath: "/achievements", apiPath: "/achievements" },
];

for (const { name, screenPath, apiPath } of SCREENS) {
  test(`${name} loading, then failing`, async ({ page, t }) => {
    // A `game:updated` event would start another request, and replace the error with the skeleton.
    await page.routeWebSocket(/socket\.io/, () => {});
    await page.route(`${API_URL}${apiPath}`, () => {});
    await signIn(page);
    await openApp(page, screenPath);
    await page.getByRole("progressbar").first().waitFor();
    await captureScreen(page, `${name}-loading`);

    await page.route(`${API_URL}${apiPath}`, (route) => route.abort());
    await page.reload();
    await page.getByRole("button", { name: t("common.retry") }).waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
