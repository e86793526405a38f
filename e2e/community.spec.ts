import type { Page } from "@playwright/test";
import { createApiUser, signIn } from "./support/accounts";
import { createApiClient } from "./support/api";
import { expect, openApp, pressButton, test } from "./support/app";
import { buildTexts, refuseFirstSend, sendAsUser } from "./support/chat";
import { controlLeague, getLeagueState } from "./support/league";
import { longPress } from "./support/moderation";
import { openSwap } from "./support/swap";

const OPENING_TIME = /^Chat opens at .*\d\d:\d\d$/;

function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Message" });
}

function getMessage(page: Page, text: string) {
  return page.getByRole("log").getByText(text, { exact: true });
}

async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(getMessage(page, text)).toBeInViewport();
  await expect(page.getByText("Sending…")).toBeHidden();
}

async function openLounge(page: Page) {
  await signIn(page);
  await openApp(page, "/community");
  await expect(getComposer(page)).toBeEditable();
}

async function scrollToTop(page: Page) {
  await page.getByRole("log").hover();
  await page.mouse.wheel(0, -10_000);
}

test.afterAll(() => controlLeague("start-time", { minutes_from_now: 180 }));

test("acceptance 7: a room's composer shows the opening time, then enables itself", async ({
  page,
}) => {
  await controlLeague("start-time", { minutes_from_now: 180 });
  await openLounge(page);
  await page.getByRole("tab", { name: "Game Rooms" }).click();

  await page.getByText(OPENING_TIME).first().click();
  await expect(page.getByText("The gates aren't open yet")).toBeVisible();
  await expect(page.getByText(OPENING_TIME).filter({ visible: true })).toHaveCount(1);
  await expect(getComposer(page)).not.toBeEditable();

  // The room then opens in three seconds, with no further change at the league.
  await controlLeague("start-time", { minutes_from_now: 120.05 });
  await expect(getComposer(page)).toBeEditable();
});

test("acceptance 8: a free fan who tries to post in Swap gets the paywall", async ({ page }) => {
  await signIn(page, "fan");
  await openSwap(page);

  await page.getByRole("button", { name: "Post", exact: true }).click();

  await expect(page).toHaveURL(/\/paywall/);
  await expect(page.getByText("Posting and commenting in Swap need Pro.")).toBeVisible();
});

test("acceptance 9: a listing that mentions a ticket is rejected", async ({ page }) => {
  await signIn(page, "pro");
  await openApp(page, "/swap/new");

  await page.getByRole("textbox", { name: "Offering" }).fill("Trade ticket for cap");
  await page.getByRole("textbox", { name: "Wanting" }).fill("Cap");
  await pressButton(page, "Post listing");

  await expect(page.getByText("Tickets and sales aren't allowed in Swap")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Offering" })).toHaveValue("Trade ticket for cap");
});

test("acceptance 10: a blocked fan's Lounge message is not shown", async ({ page }) => {
  const blockedFan = await createApiUser(page, "fan");
  await sendAsUser(blockedFan, ["Before the block"]);
  await openLounge(page);

  await longPress(getMessage(page, "Before the block"));
  await page.getByRole("button", { name: "Block", exact: true }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();
  await expect(getMessage(page, "Before the block")).toBeHidden();
  await sendAsUser(blockedFan, ["After the block"]);
  await sendAsUser(await createApiUser(page, "fan"), ["From a third fan"]);

  await expect(getMessage(page, "From a third fan")).toBeVisible();
  await expect(getMessage(page, "After the block")).toBeHidden();
});

test("a deleted account's message reads 'deleted' on an open screen", async ({ page }) => {
  const author = await createApiUser(page, "fan");
  await openLounge(page);
  await sendAsUser(author, ["My last message"]);
  await expect(getMessage(page, "My last message")).toBeVisible();

  await createApiClient(author).delete("/me");

  await expect(getMessage(page, "My last message")).toBeHidden();
  await expect(getMessage(page, "deleted").last()).toBeVisible();
});

test("a fan opens a game's chat, starts a topic and posts in it", async ({ page }) => {
  await signIn(page);
  await openApp(page, `/games/${(await getLeagueState()).live_game_id}`);

  await pressButton(page, "Open chat");
  await pressButton(page, "Start a topic");
  await page.getByRole("textbox", { name: "Topic title" }).fill("Best seats");
  await pressButton(page, "Create topic");
  await expect(page.getByRole("heading", { name: "Best seats" })).toBeVisible();
  await sendMessage(page, "Behind first base");

  await pressButton(page, "Game chat");
  await expect(page.getByRole("log")).toContainText(/runs? scores?/);
  await expect(getMessage(page, "Behind first base")).toBeHidden();
});

test("the list follows a busy room, loads earlier messages and counts new ones", async ({
  page,
}) => {
  await sendAsUser(await createApiUser(page, "fan"), buildTexts("First", 30));
  await sendAsUser(await createApiUser(page, "fan"), buildTexts("Second", 28));
  const liveAuthor = await createApiUser(page, "fan");
  await openLounge(page);
  await expect(getMessage(page, "Second 28")).toBeInViewport();
  await sendAsUser(liveAuthor, buildTexts("Live", 15));
  await expect(getMessage(page, "Live 15")).toBeInViewport();

  await scrollToTop(page);
  await expect(getMessage(page, "First 8")).toBeAttached();
  await sendAsUser(liveAuthor, buildTexts("Latest", 2));
  await expect(getMessage(page, "First 12")).toBeInViewport();

  await pressButton(page, "2 new messages");
  await expect(getMessage(page, "Latest 2")).toBeInViewport();
});

test("a phone that was offline catches up", async ({ page, context }) => {
  const author = await createApiUser(page, "fan");
  await sendAsUser(author, ["Sent while online"]);
  await openLounge(page);
  await expect(getMessage(page, "Sent while online")).toBeInViewport();
  await context.setOffline(true);
  await expect(getComposer(page)).not.toBeEditable();
  await expect(getMessage(page, "Sent while online")).toBeInViewport({ ratio: 1 });

  await sendAsUser(author, ["Sent while offline"]);
  await context.setOffline(false);

  await expect(getMessage(page, "Sent while offline")).toBeInViewport();
});

test("a message that is refused for an expired token is sent on a new connection", async ({
  page,
}) => {
  await refuseFirstSend(page, "invalid_token");
  await openLounge(page);
  const tokenRefresh = page.waitForResponse("**/auth/refresh");

  await sendMessage(page, "Sent after a renewal");

  expect((await tokenRefresh).ok()).toBe(true);
  await expect(page.getByText("Not sent")).toBeHidden();
});
