import { signIn } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { openApp } from "../support/app";
import { getLeagueState } from "../support/league";
import { getListingCard } from "../support/swap";
import { captureLoadedScreen, captureScreen, fetchFullResponse, test } from "./capture";

const PLAYER_NAME = "拉瓦告．馬耀古木";
const ITEM_TITLE = "二十週年限定復刻主場球衣 Limited anniversary home jersey, size XXL";
const LONG_TEXT_BY_FIELD = {
  name: PLAYER_NAME,
  player_name: PLAYER_NAME,
  display_name: "天母外野第一排永遠不缺席的味全龍鐵粉小安",
  theme_day: "全壘打煙火祭暨啦啦隊二十週年感謝祭 Fireworks Festival",
  seat: "內野一壘側熱區 C 區 18 排 112 號 Infield hot zone",
  offering: ITEM_TITLE,
  wanting: ITEM_TITLE,
};
const OVERRIDDEN_URLS = new RegExp(
  `^${API_URL}/(games|seasons|leaderboards|chat|swap|diary/changes)`,
);

function lengthenText(field: string, value: unknown) {
  const isText = typeof value === "string" || field === "theme_day";
  return (isText && LONG_TEXT_BY_FIELD[field]) || value;
}

test.beforeEach(({ page }) =>
  page.route(OVERRIDDEN_URLS, async (route) => {
    const response = await fetchFullResponse(route);
    await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenText) });
  }),
);

test("long text in the tabs", async ({ page, t }) => {
  const pressTab = (name: string) => page.getByRole("tab", { name }).click();
  await signIn(page, "season");
  await openApp(page);
  for (const tab of ["today", "schedule", "stats"] as const) {
    await pressTab(t(`common.tabs.${tab}`));
    await captureLoadedScreen(page, `long-${tab}`);
  }
  await pressTab(t("stats.tabs.leaders"));
  await captureLoadedScreen(page, "long-leaders");

  await pressTab(t("common.tabs.diary"));
  await captureLoadedScreen(page, "long-diary");
  await page.getByText(LONG_TEXT_BY_FIELD.seat).first().click();
  await captureScreen(page, "long-diary-entry");
});

test("long text in a game", async ({ page, t }) => {
  await signIn(page, "pro");
  await openApp(page, `/games/${(await getLeagueState()).live_game_id}`);
  await captureLoadedScreen(page, "long-game-live");
  for (const [screenName, tabName] of [
    ["lineups", t("games.tabs.lineups")],
    ["box-score", t("games.tabs.boxScore")],
    ["pitch-data", t("pitchData.tab")],
  ]) {
    await page.getByRole("tab", { name: tabName }).click();
    await captureLoadedScreen(page, `long-game-${screenName}`);
  }
});

test("long text in the community", async ({ page, t }) => {
  await openApp(page, "/community");
  await captureLoadedScreen(page, "long-lounge");
  await page.getByRole("tab", { name: t("chat.gameRooms") }).click();
  await captureLoadedScreen(page, "long-game-rooms");
  await page.getByRole("tab", { name: t("swap.title") }).click();
  await captureLoadedScreen(page, "long-swap");
  await getListingCard(page, ITEM_TITLE).first().click();
  await captureScreen(page, "long-swap-listing");
});
