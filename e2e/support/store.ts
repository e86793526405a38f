import type { Page } from "@playwright/test";

/** Presses a control of the fake store in the dev panel, and closes the panel. */
export async function controlStore(page: Page, label: string) {
  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
  await page.getByText(`${label}: done`).waitFor();
  await page.keyboard.press("Escape");
}
