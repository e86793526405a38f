import { expect, type Page } from "@playwright/test";

/** Opens the dev panel, runs the control named `label`, and closes the panel. */
export async function pressDevControl(page: Page, label: string) {
  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("button", { name: label, exact: true }).click();
  await expect(page.getByText(`${label}: done`)).toBeVisible();
  await page.keyboard.press("Escape");
}
