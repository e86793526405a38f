import { signIn } from "../support/accounts";
import { openApp } from "../support/app";
import { pressDevControl } from "../support/devPanel";
import { captureScreen, test } from "./capture";

const REFUSAL_CONTROLS = {
  distance: "5 km away",
  inaccurate: "Approximate",
  denied: "Location denied",
};

test("check-in", async ({ page, t }) => {
  const checkInButton = page.getByRole("button", { name: t("checkIns.action"), exact: true });
  const closeButton = page.getByRole("button", { name: t("common.close"), exact: true });
  await signIn(page);
  await openApp(page);
  await checkInButton.waitFor();
  await captureScreen(page, "check-in-offer");

  for (const [name, control] of Object.entries(REFUSAL_CONTROLS)) {
    await pressDevControl(page, control);
    await checkInButton.click();
    await closeButton.waitFor();
    await captureScreen(page, `check-in-refused-${name}`);
    await closeButton.click();
  }

  await pressDevControl(page, "At the ballpark");
  await checkInButton.click();
  await page.getByText(t("checkIns.success.writeEntry")).waitFor();
  await captureScreen(page, "check-in-success");
  await page.getByRole("button", { name: t("common.notNow") }).click();
  await page.getByText(t("errors.already_checked_in")).click();
  await captureScreen(page, "check-in-game-picker");
});

test("achievements", async ({ page, t }) => {
  await openApp(page, "/achievements");
  await page.getByText(t("achievements.guestTitle")).waitFor();
  await captureScreen(page, "achievements-guest");

  await signIn(page, "season");
  const lockedTile = page.getByText(t("achievements.items.all_home_venues.title"));
  await lockedTile.waitFor();
  await captureScreen(page, "achievements");
  await lockedTile.click();
  await captureScreen(page, "achievement-locked");
});

test("unknown link", async ({ page, t }) => {
  await openApp(page, "/unknown");
  await page.getByText(t("app.notFound.title")).waitFor();
  await captureScreen(page, "not-found");
});
