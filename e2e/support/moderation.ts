import type { Locator, Page } from "@playwright/test";
import type { SignInResult } from "@/types/account";
import { createUniqueEmail } from "./accounts";
import { API_URL } from "./addresses";

const LONG_PRESS_DURATION_MS = 800;

export async function longPress(locator: Locator) {
  await locator.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Creates an account that acts through `postAsUser`, without a phone. */
export async function createApiUser(page: Page, persona: string): Promise<SignInResult> {
  const response = await page.request.post(`${API_URL}/dev/test-logins/${persona}`, {
    data: { email: createUniqueEmail() },
    failOnStatusCode: true,
  });
  return response.json();
}

export async function postAsUser(page: Page, user: SignInResult, path: string, data: object) {
  await page.request.post(`${API_URL}${path}`, {
    data,
    headers: { Authorization: `Bearer ${user.access_token}` },
    failOnStatusCode: true,
  });
}
