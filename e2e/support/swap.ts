import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { SignInResult } from "@/types/account";
import { createApiClient } from "./api";
import { openApp } from "./app";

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
  await createApiClient(author).post("/swap/listings", draft);
  return id;
}
