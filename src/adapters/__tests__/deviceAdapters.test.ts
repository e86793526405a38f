import { screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { renderRouter } from "expo-router/testing-library";
import { signInTestUser } from "@/testing/accounts";
import { GAME_ID } from "@/testing/builders/games";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";
import { deviceAdapters } from "../deviceAdapters";

// jest-expo mocks every other native module that the iOS adapters use.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const nativeModules = {
    AppStoreBilling: Object.assign(new expo.NativeModule(), { getCurrentProof: async () => null }),
    ExpoWidgets: { LiveActivityFactory: jest.fn(() => ({ getInstances: () => [] })) },
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
});
// The generated mocks of these functions return no value.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  addPushTokenListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ data: "a1b2c3" }),
  getLastNotificationResponse: jest.fn(() => null),
}));

function launchApp() {
  return renderRouter("src/app", { wrapper: createWrapper(deviceAdapters) });
}

test("the app starts with the device adapters", async () => {
  launchApp();

  expect(await screen.findByText("Community")).toBeOnTheScreen();
});

test("signing in links the native push token", async () => {
  const linkRequests = mockRoute("put", "/alerts/device", null);
  launchApp();
  await screen.findByText("Community");

  await signInTestUser();

  await waitFor(() => expect(linkRequests).toHaveLength(1));
  expect(await linkRequests[0].json()).toEqual({ platform: "ios", token: "a1b2c3" });
});

test("an alert that launched the app opens its game", async () => {
  const content = { data: { game_id: GAME_ID, news_item_id: null } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });

  const app = launchApp();

  await waitFor(() => expect(app.getPathname()).toBe(`/games/${GAME_ID}`));
});
