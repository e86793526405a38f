import { expect, type Page } from "@playwright/test";
import { pressButton } from "./app";

/** Opens the dev panel, runs the control named `label`, and closes the panel. */
export async function pressDevControl(page: Page, label: string) {
  await pressButton(page, "Dev panel");
  await page.getByRole("button", { name: label, exact: true }).click();
  await expect(page.getByText(`${label}: done`)).toBeVisible();
  await page.keyboard.press("Escape");
}
