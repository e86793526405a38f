import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter, screen } from "expo-router/testing-library";
import { useAlertEffects } from "@/hooks/useAlertEffects";
import { buildAlert } from "@/testing/builders/alerts";
import { GAME_ID } from "@/testing/builders/games";
import { createWrapper } from "@/testing/render";
import { fakePush, receiveFakeAlert, tapFakeAlert } from "../../../../dev/fakes/push";
import { AlertBanner } from "../AlertBanner";

const ALERT = buildAlert();
const GAME_PATH = `/games/${GAME_ID}`;

function AlertEffects() {
  useAlertEffects();
  return null;
}

async function renderNavigator(initialUrl = "/", adapters = {}) {
  const routes = {
    _layout: () => (
      <>
        <Stack screenOptions={{ headerShown: false }} />
        <AlertBanner />
        <AlertEffects />
      </>
    ),
    index: () => null,
    news: () => null,
    "games/[id]": () => null,
    "rooms/[id]": () => null,
  };
  renderRouter(routes, { initialUrl, wrapper: createWrapper(adapters) });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([
  ["/", 1],
  ["/games/2026-A-999", 1],
  [GAME_PATH, 0],
  [`/rooms/${GAME_ID}`, 0],
])("a foreground alert at %s shows %i banner", async (path, expectedCount) => {
  await renderNavigator(path);

  act(() => receiveFakeAlert(ALERT));

  expect(screen.queryAllByText(ALERT.title)).toHaveLength(expectedCount);
});

test("pressing the banner opens the game", async () => {
  await renderNavigator();
  act(() => receiveFakeAlert(ALERT));

  fireEvent.press(screen.getByText(ALERT.title));

  expect(screen).toHavePathname(GAME_PATH);
});

test("the banner disappears after 6 seconds", async () => {
  await renderNavigator();
  act(() => receiveFakeAlert(ALERT));

  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen.queryByText(ALERT.title)).toBeNull();
});

test("a tap on a news notification opens its item", async () => {
  await renderNavigator();

  act(() => tapFakeAlert({ game_id: null, news_item_id: "item-1" }));

  expect(screen).toHavePathnameWithParams("/news?id=item-1");
});

test("the tap that launched the app opens the game", async () => {
  function onOpen(listener) {
    listener(ALERT);
    return () => {};
  }

  await renderNavigator("/", { push: { ...fakePush, onOpen } });

  await waitFor(() => expect(screen).toHavePathname(GAME_PATH));
});
