import { createApiUser, signIn } from "./support/accounts";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { getListingCard, openSwap, postListing } from "./support/swap";

test("a Pro fan posts a listing with photos and finds it by search", async ({ page }) => {
  await signIn(page, "pro");
  await openSwap(page);

  await page.getByRole("button", { name: "Post", exact: true }).click();
  await pressButton(page, "Add photos");
  await pressButton(page, "Choose from library");
  await page.getByRole("textbox", { name: "Offering" }).fill("Mascot bobblehead");
  await page.getByRole("textbox", { name: "Wanting" }).fill("Away cap");
  await pressButton(page, "Post listing");

  await expect(getButton(page, "Mark as traded")).toBeVisible();
  await expect(getButton(page, /^Photo \d of 3/)).toHaveCount(3);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("searchbox").fill("BOBBLE");
  await expect(getListingCard(page, "主場球衣")).toBeHidden();
  await expect(getListingCard(page, "Mascot bobblehead")).toBeVisible();
});

test("the grid shows an author's edit, trade and removal", async ({ page }) => {
  await postListing(page, await signIn(page, "pro"), "Felt pennant");
  await openSwap(page);

  await getListingCard(page, "Felt pennant").click();
  await pressButton(page, "More");
  await pressButton(page, "Edit");
  await page.getByRole("textbox", { name: "Offering" }).fill("Signed pennant");
  await pressButton(page, "Save changes");
  await pressButton(page, "Mark as traded");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getListingCard(page, "Signed pennant")).toContainText("Traded");

  await getListingCard(page, "Signed pennant").click();
  await pressButton(page, "More");
  await pressButton(page, "Remove listing");
  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await expect(getListingCard(page, "Signed pennant")).toBeHidden();
});

test("a refused comment keeps its text and can be corrected", async ({ page }) => {
  const listingId = await postListing(page, await createApiUser(page, "pro"), "Foam finger");
  await signIn(page, "pro");
  await openApp(page, `/swap/${listingId}`);
  const input = page.getByRole("textbox", { name: "Add a comment" });

  await input.fill("I'll pay NT$300");
  await pressButton(page, "Send");
  await expect(page.getByText("Tickets and sales aren't allowed in Swap")).toBeVisible();
  await expect(input).toHaveValue("I'll pay NT$300");

  await input.fill("I have a spare cap");
  await pressButton(page, "Send");
  await expect(input).toHaveValue("");
  await expect(page.getByText("I have a spare cap")).toBeVisible();
});
