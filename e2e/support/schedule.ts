import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

export async function selectOption(page: Page, chipTitle: string, optionLabel: string) {
  await page.getByRole("button", { name: `${chipTitle}: ` }).click();
  await page.getByRole("radio", { name: optionLabel }).click();
}

/** The Dragons' postponed game is a few days back, so it can be in the previous month. */
export async function selectPostponedDate(page: Page, t: TFunction) {
  const previousMonthButton = page.getByRole("button", { name: t("schedule.previousMonth") });
  const dayCell = page.getByRole("button", { name: t("games.status.postponed") }).first();
  await previousMonthButton.waitFor();
  if (await dayCell.isHidden()) await previousMonthButton.click();
  await dayCell.click();
}
