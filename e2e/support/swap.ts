import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { SignInResult } from "@/types/account";
import { openApp } from "./app";
import { postAsUser } from "./moderation";

export async function openSwap(page: Page, tabName = "Swap") {
  await openApp(page, "/community");
  await page.getByRole("tab", { name: tabName }).click();
}

export function getListingCard(page: Page, offering: string) {
  return page.getByRole("button", { name: new RegExp(`^${offering}`) });
}

/** Returns the new listing's id. */
export async function postListing(page: Page, author: SignInResult, offering: string) {
  const id = randomUUID();
  const draft = { id, offering, wanting: "Any cap", description: "", photo_keys: [] };
  await postAsUser(page, author, "/swap/listings", draft);
  return id;
}
