import { createUniqueEmail, getSignInCode, signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { pressDevControl } from "../support/devPanel";
import { captureScreen, test } from "./capture";

test("sign-in", async ({ page, t }) => {
  const getButton = (name: string) => page.getByRole("button", { name, exact: true });
  const email = createUniqueEmail();
  await openApp(page, "/account");
  await getButton(t("common.signIn")).waitFor();
  await captureScreen(page, "account-guest");

  await getButton(t("common.signIn")).click();
  await captureScreen(page, "sign-in-email");
  await page.getByRole("textbox").fill("an@example");
  await getButton(t("signIn.email.submit")).click();
  await page.getByText(t("signIn.email.invalid")).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "sign-in-email-invalid-offline");
  await page.context().setOffline(false);

  await page.getByRole("textbox").fill(email);
  await getButton(t("signIn.email.submit")).click();
  const codeInput = page.getByRole("textbox", { name: t("signIn.code.label") });
  await codeInput.fill("482");
  await captureScreen(page, "sign-in-code");
  await codeInput.fill("482917");
  await page.getByText(t("signIn.code.incorrect", { count: 4 })).waitFor();
  await captureScreen(page, "sign-in-code-incorrect");

  await codeInput.fill(await getSignInCode(page, email));
  await page.getByText(t("account.welcome.title")).waitFor();
  await captureScreen(page, "sign-in-name");
});

test("account", async ({ page, t, locale }) => {
  const pressButton = (name: string) => page.getByRole("button", { name }).last().click();
  const { user } = await signIn(page, "season");
  await openApp(page, "/account");
  await page.getByText(/backed up|已備份/).waitFor();
  await captureScreen(page, "account");

  await pressButton(t("account.language.title"));
  await captureScreen(page, "account-language");
  await page.getByRole("radio", { checked: true }).click();

  const destinations = [
    ["account-profile", user.display_name, t("common.back")],
    ["account-favorite-team", t("account.favoriteTeam.title"), t("common.back")],
    ["account-about", t("account.about.title"), t("common.back")],
    ["account-sign-out", t("account.signOut.action"), t("common.cancel")],
    ["account-delete", t("account.deletion.action"), t("account.deletion.action")],
  ];
  for (const [screenName, openLabel, nextLabel] of destinations) {
    await pressButton(openLabel);
    await captureScreen(page, screenName);
    await pressButton(nextLabel);
  }
  await captureScreen(page, "account-delete-confirmation");

  await page.evaluate(() => localStorage.removeItem("user-tokens"));
  await openApp(page, "/account");
  await page.getByText(t("account.expired.prompt")).waitFor();
  await captureScreen(page, "account-expired");
  await pressButton(t("account.removal.action"));
  await captureScreen(page, "account-remove-confirmation");

  await page.goto(`${API_URL}/legal/${locale.slice(0, 2)}/privacy`);
  await captureScreen(page, "account-privacy-page");
});

test("suspended account", async ({ page, t }) => {
  await openApp(page, "/account");
  await pressDevControl(page, "Suspended fan");
  await page.getByRole("button", { name: t("account.signOut.action") }).waitFor();
  await captureScreen(page, "account-suspended");
});
