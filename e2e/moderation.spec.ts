import { createApiUser, signIn } from "./support/accounts";
import { createApiClient } from "./support/api";
import { expect, getButton, openApp, pressButton, test } from "./support/app";
import { longPress } from "./support/moderation";
import { getListingCard, openSwap, postListing } from "./support/swap";

test("a third report hides a listing until a moderator dismisses it", async ({
  page,
  secondPage,
}) => {
  const listingId = await postListing(page, await createApiUser(page, "pro"), "Rain poncho");
  const report = { target_type: "listing", target_id: listingId, reason: "spam" };
  await createApiClient(await createApiUser(page, "fan")).post("/reports", report);
  await createApiClient(await createApiUser(page, "fan")).post("/reports", report);
  await signIn(page, "fan");
  await openSwap(page);

  await longPress(getListingCard(page, "Rain poncho"));
  await page.getByRole("button", { name: "Report", exact: true }).click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await pressButton(page, "Send report");
  await expect(page.getByText("A moderator will take a look")).toBeVisible();
  await expect(getListingCard(page, "Rain poncho")).toBeHidden();

  await signIn(secondPage, "moderator");
  await openApp(secondPage, "/account");
  await pressButton(secondPage, /^Moderation, \d+ to review/);
  const card = secondPage.getByRole("article").filter({ hasText: "Rain poncho" });
  await expect(card).toContainText("3 reports · hidden for now");
  await card.getByRole("button", { name: "Dismiss" }).click();
  await expect(card).toBeHidden();

  await page.getByRole("searchbox").fill("poncho");
  await expect(getListingCard(page, "Rain poncho")).toBeVisible();
});

test("a blocked fan's listing returns after unblocking in Account", async ({ page }) => {
  await postListing(page, await createApiUser(page, "pro"), "Seat cushion");
  await signIn(page, "fan");
  await openSwap(page);

  await longPress(getListingCard(page, "Seat cushion"));
  await pressButton(page, "Block");
  await page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();
  await expect(getListingCard(page, "Seat cushion")).toBeHidden();

  await pressButton(page, "Account");
  await pressButton(page, "Blocked users");
  await pressButton(page, "Unblock");
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getListingCard(page, "Seat cushion")).toBeVisible();
});

test("a moderator publishes a theme day and undoes it from History", async ({ page }) => {
  await signIn(page, "moderator");
  await openApp(page, "/moderation");
  const removeButton = getButton(page, /^Remove Pajama Night/);

  await page.getByRole("tab", { name: "Publish" }).click();
  await pressButton(page, "Add a theme day");
  await page.getByRole("textbox", { name: "Theme" }).fill("Pajama Night");
  await pressButton(page, "Lions");
  await page.getByRole("group", { name: "Home dates" }).getByRole("button").last().click();
  await page.getByRole("button", { name: "Publish", exact: true }).click();
  await expect(removeButton).toHaveCount(1);

  await page.getByRole("tab", { name: "History" }).click();
  const entry = page.getByRole("article").filter({ hasText: "Pajama Night" });
  await entry.getByRole("button", { name: "Undo" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Undo" }).click();
  await expect(entry).toContainText("Undone by");
  await page.getByRole("tab", { name: "Publish" }).click();
  await expect(page.getByRole("heading", { name: "Upcoming theme days" })).toBeVisible();
  await expect(removeButton).toHaveCount(0);
});
