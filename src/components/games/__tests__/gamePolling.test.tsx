import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import {
  buildGameDetail,
  buildPlateAppearance,
  buildPlayEvent,
  GAME_ID,
} from "@/testing/builders/games";
import { fakeSocket } from "@/testing/fakeSocket";
import { mockRefusal } from "@/testing/mockServer";
import { advanceSeconds, GAME_PATH, mockSnapshot, openGame, selectTab } from "./gameScreens";

const mockRenderedRowIds = new Set();

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

// The real FlashList, with a Profiler around each row.
jest.mock("@shopify/flash-list", () => {
  const { Profiler, useCallback } = require("react");
  const library = jest.requireActual("@shopify/flash-list");

  function ProfiledFlashList({ renderItem, ...props }) {
    const renderProfiledItem = useCallback(
      (info) => (
        <Profiler id={info.item.id ?? info.item} onRender={(id) => mockRenderedRowIds.add(id)}>
          {renderItem(info)}
        </Profiler>
      ),
      [renderItem],
    );
    return <library.FlashList renderItem={renderProfiledItem} {...props} />;
  }
  return { ...library, FlashList: ProfiledFlashList };
});

async function pollGame(overrides = {}, headers = {}) {
  mockSnapshot(GAME_PATH, buildGameDetail(overrides), headers);
  await advanceSeconds(16);
}

afterEach(() => {
  focusManager.setFocused(undefined);
  notificationAsync.mockClear();
});

describe("polling", () => {
  test.each([
    ["live", 4],
    ["scheduled", 1],
    ["final", 0],
    ["cancelled", 0],
  ])("a %s game is polled %d times a minute", async (status, pollCount) => {
    const requests = await openGame({ status });

    await advanceSeconds(61);

    expect(requests).toHaveLength(1 + pollCount);
  });

  test("polling stops when the game becomes final", async () => {
    await openGame();
    const requests = mockSnapshot(GAME_PATH, buildGameDetail({ status: "final" }));

    await advanceSeconds(61);

    expect(requests).toHaveLength(1);
  });

  test("polling stops in the background", async () => {
    const requests = await openGame();

    focusManager.setFocused(false);
    await advanceSeconds(61);

    expect(requests).toHaveLength(1);
  });

  test.each([
    [GAME_ID, 1],
    ["2026-A-999", 0],
  ])("game:updated for %s causes %d immediate requests", async (gameId, requestCount) => {
    const requests = await openGame();

    act(() => void fakeSocket.emit("game:updated", { game_id: gameId }));
    await advanceSeconds(1);

    expect(requests).toHaveLength(1 + requestCount);
  });

  test("a failed poll keeps the score and shows its age", async () => {
    await openGame();
    mockRefusal("get", GAME_PATH, "rate_limited");

    await advanceSeconds(16);

    expect(await screen.findByText("Updates are delayed. Last updated 19:42")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Guardians 3, Dragons 5/)).toBeOnTheScreen();
  });
});

describe("lineups", () => {
  const mockLineups = (version) =>
    mockSnapshot(`${GAME_PATH}/lineups`, { away: [], home: [] }, { ETag: `W/"${version}"` });

  test.each([
    ["are fetched again when their version changes", "Lineups", "v2", 1],
    ["are not fetched again while their version is the same", "Lineups", "v1", 0],
    ["are not fetched behind another tab", "Live", "v2", 0],
  ])("%s", async (_description, tabName, version, requestCount) => {
    mockLineups("v1");
    await openGame({ lineups_version: "v1" });
    selectTab("Lineups");
    await screen.findByText("Lineups not yet announced");
    selectTab(tabName);
    const requests = mockLineups(version);

    await pollGame({ lineups_version: version, home_score: 6 });
    await advanceSeconds(31);

    expect(requests).toHaveLength(requestCount);
  });
});

describe("haptics", () => {
  test.each([
    ["a run vibrates once", 6, 1],
    ["a score that goes down is silent", 4, 0],
  ])("%s", async (_description, homeScore, vibrationCount) => {
    await openGame();

    await pollGame({ home_score: homeScore });

    expect(await screen.findByLabelText(new RegExp(`Dragons ${homeScore},`))).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(vibrationCount);
  });
});

describe("rendering", () => {
  const finished = buildPlateAppearance();
  const inProgress = buildPlateAppearance({ id: "7-bottom-2", result: null });
  const game = { log_version: "v1", plate_appearances: [finished, inProgress] };

  beforeEach(async () => {
    const earlier = buildPlateAppearance({ id: "7-top-1", half: "top" });
    mockSnapshot(`${GAME_PATH}/log`, { plate_appearances: [earlier] }, { ETag: 'W/"v1"' });
    await openGame(game);
    await advanceSeconds(1);
    mockRenderedRowIds.clear();
  });

  test("an unchanged poll updates the time and re-renders no log row", async () => {
    await pollGame(game, { "League-Read-At": "2026-09-12T11:42:30+00:00" });

    expect(await screen.findByText("Updated 19:42:30")).toBeOnTheScreen();
    expect([...mockRenderedRowIds]).toEqual([]);
  });

  test("a new pitch re-renders only its own row", async () => {
    const foul = buildPlayEvent({ event_number: "0720002000", pitch_result: "foul" });
    const updated = { ...inProgress, events: [...inProgress.events, foul] };

    await pollGame({ ...game, plate_appearances: [finished, updated] });

    expect(await screen.findByText("Foul")).toBeOnTheScreen();
    expect([...mockRenderedRowIds]).toEqual([inProgress.id]);
  });
});
