import type { Page } from "@playwright/test";
import { createUniqueEmail, getSignInCode, signIn } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { expect, getButton, openApp, pressButton, test } from "./support/app";

async function requestCode(page: Page, email: string) {
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

function enterCode(page: Page, code: string) {
  return page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}

test("a new fan signs in with a pasted email and code, and chooses a name", async ({ page }) => {
  const email = createUniqueEmail();
  await openApp(page, "/account");

  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await getSignInCode(page, email);
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole("textbox", { name: "Display name" }).fill("外野小安");
  await pressButton(page, "Save");

  await expect(page).toHaveURL("/account");
  await expect(getButton(page, "外野小安")).toContainText(email);
});

test("a returning fan corrects a wrong code and returns to the opener", async ({
  page,
  secondPage,
}) => {
  const { user } = await signIn(secondPage, "fan");
  await openApp(page, "/account", { favoriteTeamId: null });
  await requestCode(page, user.email);
  const code = await getSignInCode(page, user.email);

  await enterCode(page, code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code isn't right. 4 tries left.")).toBeVisible();
  await page.keyboard.type(code);

  await expect(page).toHaveURL("/account");
  await expect(getButton(page, "Favorite team")).toContainText("Dragons");
});

test("a favorite team chosen offline reaches a second phone", async ({ page, secondPage }) => {
  const { user } = await signIn(page, "fan");
  await signIn(secondPage, "fan", user.email);
  await openApp(page, "/account");
  await pressButton(page, "Favorite team");

  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "TSG Hawks" }).click();
  const upload = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes("favorite_team_id")),
  );
  await page.context().setOffline(false);
  await upload;

  await openApp(secondPage, "/account");
  await expect(getButton(secondPage, "Favorite team")).toContainText("Hawks");
});

test("signing out offline revokes the session after reconnecting", async ({ page }) => {
  const { refresh_token } = await signIn(page, "fan");
  await openApp(page, "/account");
  await pressButton(page, "Sign out");

  await page.context().setOffline(true);
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  const revocation = page.waitForResponse(`${API_URL}/auth/sign-out`);
  await page.context().setOffline(false);
  await revocation;

  const response = await page.request.post(`${API_URL}/auth/refresh`, { data: { refresh_token } });
  expect(await response.json()).toMatchObject({ code: "session_expired" });
});

test("deleting the account removes it from both phones", async ({ page, secondPage }) => {
  const { user } = await signIn(page, "fan");
  await signIn(secondPage, "fan", user.email);
  await openApp(page, "/account");

  await pressButton(page, "Delete account");
  await expect(page.getByText("Cancel the subscription separately")).toBeVisible();
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete permanently");

  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  await openApp(secondPage, "/account");
  await expect(secondPage.getByText("You're browsing as a guest")).toBeVisible();
});
