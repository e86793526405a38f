import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { SignInResult } from "@/types/account";
import { API_URL, APP_URL } from "./addresses";

export function createUniqueEmail() {
  return `fan-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a test login's tokens and profile, without signing a phone in. */
export async function createApiUser(
  page: Page,
  persona: string,
  email = createUniqueEmail(),
): Promise<SignInResult> {
  const response = await page.request.post(`${API_URL}/dev/test-logins/${persona}`, {
    data: { email },
    failOnStatusCode: true,
  });
  return response.json();
}

/**
 * Signs the phone in to a test login, and returns its tokens and profile. Call it before `openApp`;
 * an app that is already open is reloaded. The same `email` gives the same account on a second phone.
 * The favorite team of `openApp` counts as chosen after sign-in, so the account receives it.
 */
export async function signIn(page: Page, persona = "fan", email = createUniqueEmail()) {
  const result = await createApiUser(page, persona, email);
  await page.addInitScript(storeSessionOnce, result);
  if (page.url().startsWith(APP_URL)) await page.reload();
  return result;
}

/** Runs on every page load, so a marker keeps it from undoing a later sign-out or refresh. */
function storeSessionOnce({ user, access_token, refresh_token }: SignInResult) {
  const marker = `test-login:${refresh_token}`;
  if (localStorage.getItem(marker)) return;
  localStorage.setItem(marker, "stored");
  localStorage.setItem("auth", JSON.stringify({ state: { account: user }, version: 1 }));
  localStorage.setItem(
    "user-tokens",
    JSON.stringify({ userId: user.id, access_token, refresh_token }),
  );
}

export async function getSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${API_URL}/dev/sign-in-code`, { params: { email } });
  return (await response.json()).code;
}
