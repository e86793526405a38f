import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import TodayScreen from "@/app/(tabs)/index";
import GameScreen from "@/app/games/[id]";
import { buildGameDetail, GAME_ID } from "@/testing/builders/games";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper, HeaderlessStack } from "@/testing/render";

export const GAME_PATH = `/games/${GAME_ID}`;

const NOW = new Date("2026-09-12T19:42:20+08:00");
const SOURCE_HEADERS = { "League-Read-At": "2026-09-12T11:42:15+00:00", "League-State": "ok" };

export function mockSnapshot(path, body, headers = {}) {
  return mockRoute("get", path, body, { headers: { ...SOURCE_HEADERS, ...headers } });
}

/** Renders a navigator with only Today and Game Detail, at 19:42 on the day of the built game. */
export function renderGameScreens(initialUrl) {
  jest.useFakeTimers({ now: NOW });
  const routes = {
    _layout: HeaderlessStack,
    index: TodayScreen,
    "games/[id]": GameScreen,
  };
  return renderRouter(routes, { initialUrl, wrapper: createWrapper() });
}

/** Opens Game Detail, and returns the list that collects its polls. */
export async function openGame(overrides = {}, headers = {}) {
  const requests = mockSnapshot(GAME_PATH, buildGameDetail(overrides), headers);
  renderGameScreens(GAME_PATH);
  await screen.findAllByRole("tab");
  return requests;
}

export function selectTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
}

export async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
