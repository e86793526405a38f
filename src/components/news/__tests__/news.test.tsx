import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import NewsScreen from "@/app/news";
import { i18n } from "@/locales/i18n";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";
import { LatestNews } from "../LatestNews";

function buildNewsItem(id, overrides = {}) {
  return {
    id,
    category: "trade",
    title: { en: `Story ${id}`, zh: `消息 ${id}` },
    body: null,
    team_id: null,
    game_id: null,
    published_at: "2026-08-10T12:00:00+08:00",
    ...overrides,
  };
}

function renderNews(initialUrl, items = ["A", "B", "C", "D"].map((id) => buildNewsItem(id))) {
  mockRoute("get", "/news", { items, next_cursor: null });
  const routes = { index: LatestNews, news: NewsScreen, "games/[id]": () => null };
  return renderRouter(routes, { initialUrl, wrapper: createWrapper() });
}

async function findTitles() {
  return (await screen.findAllByText(/^Story/)).map((element) => element.props.children);
}

test("Today shows the latest three items", async () => {
  renderNews("/");

  expect(await findTitles()).toEqual(["Story A", "Story B", "Story C"]);
});

test("an item pressed on Today is listed first, once", async () => {
  renderNews("/");

  fireEvent.press(await screen.findByText("Story C"));

  await screen.findByText("Story D");
  expect(await findTitles()).toEqual(["Story C", "Story A", "Story B", "Story D"]);
});

test("offline, the list opens with the page that Today loaded", async () => {
  renderNews("/");
  await findTitles();
  setOnline(false);

  fireEvent.press(screen.getByText("See all"));

  expect(await screen.findByText("Story D")).toBeOnTheScreen();
});

test("a linked item that is not on the first page is fetched", async () => {
  mockRoute("get", "/news/Z", buildNewsItem("Z"));

  renderNews("/news?id=Z");

  expect(await screen.findByText("Story Z")).toBeOnTheScreen();
});

test("a link to a missing item says so", async () => {
  mockRefusal("get", "/news/Z", "not_found", {}, 404);

  renderNews("/news?id=Z");

  expect(await screen.findByText("That story is no longer available.")).toBeOnTheScreen();
});

test("an item about a game opens that game", async () => {
  const app = renderNews("/news", [buildNewsItem("A", { game_id: "2026-C-5" })]);

  fireEvent.press(await screen.findByText("See the game"));

  expect(app.getPathname()).toBe("/games/2026-C-5");
});

test("titles follow the app's language", async () => {
  await i18n.changeLanguage("zh");

  renderNews("/news");

  expect(await screen.findByText("消息 A")).toBeOnTheScreen();
});

test("no news shows the empty state", async () => {
  renderNews("/news", []);

  expect(await screen.findByText("No news yet")).toBeOnTheScreen();
});
