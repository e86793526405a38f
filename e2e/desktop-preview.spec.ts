import { expect, openApp, pressButton, test } from "./support/app";

test.use({ viewport: { width: 1280, height: 800 } });

test("the desktop preview opens the dev panel in the phone frame", async ({ page }) => {
  await openApp(page);
  const phone = page.getByTitle("Homestand").contentFrame();
  await phone.getByRole("heading", { name: "Today" }).waitFor();

  await pressButton(page, "Open dev panel");

  await expect(phone.getByText("Test logins", { exact: true })).toBeVisible();
});
