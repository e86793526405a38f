import type { Page } from "@playwright/test";
import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { getListingCard, openSwap } from "../support/swap";
import { captureScreen, test } from "./capture";

const LISTINGS_URL = `${API_URL}/swap/listings?*`;

async function overrideListingFields(page: Page, fields: object): Promise<void> {
  await page.route(`${API_URL}/swap/listings/*`, async (route) => {
    if (route.request().method() !== "GET") return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test("browsing", async ({ page, t }) => {
  await openSwap(page, t("swap.title"));
  await getListingCard(page, "主場球衣").waitFor();
  await captureScreen(page, "swap");

  await getListingCard(page, "主場球衣").click();
  await page.getByText("請問背號").waitFor();
  await captureScreen(page, "swap-listing");
  await page.getByRole("button", { name: t("common.back"), exact: true }).click();

  await page.getByRole("searchbox").fill("鑰匙圈");
  await getListingCard(page, "主場球衣").waitFor({ state: "hidden" });
  await page.context().setOffline(true);
  await captureScreen(page, "swap-search-offline");
  await page.context().setOffline(false);
  await page.getByRole("searchbox").fill("mascot");
  await page.getByText(t("swap.empty.searchMessage")).waitFor();
  await captureScreen(page, "swap-no-match");
});

test("loading, error, empty and unavailable", async ({ page, t }) => {
  await page.route(LISTINGS_URL, () => {});
  await openSwap(page, t("swap.title"));
  await captureScreen(page, "swap-loading");

  await page.route(LISTINGS_URL, (route) => route.abort());
  await openSwap(page, t("swap.title"));
  await page.getByText(t("common.loadFailed")).waitFor();
  await captureScreen(page, "swap-error");

  await page.route(LISTINGS_URL, (route) =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByText(t("swap.empty.title")).waitFor();
  await captureScreen(page, "swap-empty");

  await openApp(page, "/swap/unknown");
  await page.getByText(t("swap.detail.unavailableTitle")).waitFor();
  await captureScreen(page, "swap-unavailable");
});

test("posting", async ({ page, t }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const fillField = (name: string, text: string) => page.getByRole("textbox", { name }).fill(text);
  await signIn(page, "pro");
  await openSwap(page, t("swap.title"));
  await pressButton(t("swap.post"));
  await captureScreen(page, "swap-form");

  await pressButton(t("photos.add"));
  await pressButton(t("photos.sources.library"));
  await fillField(t("swap.offering"), "Trade ticket for cap");
  await fillField(t("swap.wanting"), "客場球帽");
  await pressButton(t("swap.form.create.submit"));
  await page.getByText(t("errors.swap_rule_violation")).waitFor();
  await captureScreen(page, "swap-form-refused");

  await fillField(t("swap.offering"), "球場明信片 3 張");
  await fillField(t("swap.form.description"), "加賴領明牌，穩贏");
  await pressButton(t("swap.form.create.submit"));
  await page.getByText(t("swap.comments.empty")).waitFor();
  await captureScreen(page, "swap-listing-own-held");

  await overrideListingFields(page, { state: "hidden" });
  await page.reload();
  await pressButton(t("common.more"));
  await captureScreen(page, "swap-listing-own-hidden");

  await pressButton(t("swap.detail.remove"));
  await captureScreen(page, "swap-remove");
  await pressButton(t("common.remove"));
  await page.getByText(t("swap.detail.removed")).waitFor();
});

test("commenting", async ({ page, t }) => {
  await signIn(page, "pro");
  await openSwap(page, t("swap.title"));
  await getListingCard(page, "主場球衣").click();
  const deleteButton = page.getByRole("button", { name: t("swap.comments.delete") });
  for (const text of ["加賴領明牌，穩贏", "500 元賣我好嗎"]) {
    await page.getByRole("textbox", { name: t("swap.comments.placeholder") }).fill(text);
    await page.getByRole("button", { name: t("community.send"), exact: true }).click();
    await deleteButton.waitFor();
  }
  await page.getByText(t("errors.swap_rule_violation")).waitFor();
  await captureScreen(page, "swap-comments");

  await overrideListingFields(page, { status: "traded" });
  await deleteButton.click();
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: t("common.delete") })
    .click();
  await page.getByText(t("swap.comments.deleted")).waitFor();
  await page.getByText(t("swap.comments.deleted")).waitFor({ state: "hidden" });
  await captureScreen(page, "swap-comments-closed");
});

test("suspended", async ({ page, t }) => {
  await signIn(page, "suspended");
  await openSwap(page, t("swap.title"));
  await getListingCard(page, "主場球衣").waitFor();
  await captureScreen(page, "swap-suspended");
});
