import * as Voltra from "@use-voltra/android-client";
import { scheduleNotificationAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { buildAlert, buildLiveScore } from "@/testing/builders/alerts";
import { GAME_ID } from "@/testing/builders/games";
// Without the extension, Jest resolves the iOS implementation.
import "../liveActivity.ts";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("@use-voltra/android-client", () => ({
  isAndroidOngoingNotificationActive: jest.fn(),
  stopAndroidOngoingNotification: jest.fn(),
  updateAndroidOngoingNotification: jest.fn(),
}));

const [[, runBackgroundTask]] = defineTask.mock.calls;

function receiveMessage(payload, sentTime = Date.now()) {
  return runBackgroundTask({ data: { sentTime, data: { dataString: JSON.stringify(payload) } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  Voltra.isAndroidOngoingNotificationActive.mockReturnValue(true);
});

test.each([
  [false, "Bottom 7th · 1 out, runner on first"],
  [true, "Bottom 7th · Score may be out of date"],
])("a pushed score with is_stale=%s updates the notification", async (isStale, expectedText) => {
  await receiveMessage(buildLiveScore({ is_stale: isStale }));

  expect(Voltra.updateAndroidOngoingNotification).toHaveBeenCalledWith(
    GAME_ID,
    expect.objectContaining({
      title: "Guardians 3–5 Dragons",
      text: expectedText,
      shortCriticalText: "3:5",
    }),
  );
});

test("a score that arrives after a newer one is ignored", async () => {
  await receiveMessage(buildLiveScore());

  await receiveMessage(buildLiveScore(), Date.now() - 60_000);

  expect(Voltra.updateAndroidOngoingNotification).toHaveBeenCalledTimes(1);
});

test("a delayed score shows the time at which it was sent", async () => {
  const sentTime = Date.now() - 60_000;

  await receiveMessage(buildLiveScore({ game_id: "2026-A-999" }), sentTime);

  expect(Voltra.updateAndroidOngoingNotification.mock.lastCall[1].when).toBe(sentTime);
});

test("the final score replaces the ongoing notification with a plain one", async () => {
  await receiveMessage(buildLiveScore({ is_over: true, status_text: "Final" }));

  expect(Voltra.stopAndroidOngoingNotification).toHaveBeenCalledWith(GAME_ID);
  expect(scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: "Guardians 3–5 Dragons",
    body: "Final",
    data: { game_id: GAME_ID },
  });
});

test("the final score does not bring back a dismissed notification", async () => {
  Voltra.isAndroidOngoingNotificationActive.mockReturnValue(false);

  await receiveMessage(buildLiveScore({ is_over: true }));

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("an alert for the same game leaves the notification unchanged", async () => {
  await receiveMessage(buildAlert());

  expect(Voltra.updateAndroidOngoingNotification).not.toHaveBeenCalled();
});
