import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { LocationError } from "@/adapters/locationProvider";
import { TodayCheckIn } from "@/components/checkIns/TodayCheckIn";
import { signInTestUser } from "@/testing/accounts";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { buildGameSummary, buildVenue } from "@/testing/builders/games";
import { storeDiaryEntries } from "@/testing/diary";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderScreen, setOnline } from "@/testing/render";

beforeEach(() => {
  mockRoute("get", "/seasons/:season/check-ins", { game_ids: ["2026-A-1"] });
});

async function renderCheckIn(adapters = {}) {
  await signInTestUser();
  renderScreen(<TodayCheckIn games={[buildGameSummary()]} />, { adapters });
  await screen.findByText("Check-in No. 2 this season");
}

async function pressCheckIn(adapters = {}) {
  await renderCheckIn(adapters);
  await pressButton("Check in");
}

test("a check-in names the achievement that it unlocked", async () => {
  mockRoute("post", "/check-ins", {
    season_check_in_count: 2,
    unlocked_achievements: ["away_game"],
  });

  await pressCheckIn();

  expect(await screen.findByText(/You unlocked “Road trip”/)).toBeOnTheScreen();
});

test.each([
  ["too_far_from_venue", { distance_meters: 5020 }, "You're 5.0 km from Tianmu"],
  ["too_far_from_venue", { distance_meters: 640 }, "You're 640 m from Tianmu"],
  ["check_in_not_open", { opens_at: "2026-09-12T08:35:00Z" }, "Check-in opens at 16:35"],
  ["check_in_closed", {}, /closed an hour after/],
  ["position_inaccurate", {}, "Turn on precise location"],
  ["already_checked_in", {}, "Already checked in"],
])("the refusal %s %j is explained", async (code, details, expectedText) => {
  mockRefusal("post", "/check-ins", code, details);

  await pressCheckIn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a check-in offers to open the game's existing entry", async () => {
  mockRoute("post", "/check-ins", { season_check_in_count: 2, unlocked_achievements: [] });
  await signInTestUser();
  await storeDiaryEntries([buildDiaryEntry()]);

  await pressCheckIn();

  expect(await screen.findByRole("button", { name: "Open today's entry" })).toBeOnTheScreen();
});

test("a guest's check-in continues after sign-in", async () => {
  mockRoute("post", "/check-ins", { season_check_in_count: 2, unlocked_achievements: [] });
  renderScreen(<TodayCheckIn games={[buildGameSummary()]} />);
  await pressButton("Check in");

  await signInTestUser();
  act(() => router.back());

  expect(await screen.findByText("You're checked in")).toBeOnTheScreen();
});

test("a denied permission links to the phone's settings", async () => {
  const systemSettings = { openAppSettings: jest.fn() };
  const getCurrentPosition = () => Promise.reject(new LocationError("permission_denied"));
  await pressCheckIn({ systemSettings, locationProvider: { getCurrentPosition } });

  await pressButton("Open settings");

  expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

test("check-in is disabled while offline", async () => {
  await renderCheckIn();

  setOnline(false);

  expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
});

test.each([
  ["a venue without coordinates", { venue: buildVenue({ has_coordinates: false }) }],
  ["a game that ended over an hour ago", { ended_at: "2020-01-01T00:00:00Z" }],
  [
    "a game that was called off before the opening time",
    { start_time: "2099-01-01T10:35:00Z", ended_at: "2099-01-01T02:00:00Z" },
  ],
])("%s has no check-in", (_name, overrides) => {
  renderScreen(<TodayCheckIn games={[buildGameSummary(overrides)]} />);

  expect(screen.queryByRole("button", { name: "Check in" })).not.toBeOnTheScreen();
});
