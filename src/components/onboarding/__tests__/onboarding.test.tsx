import { fireEvent, screen } from "@testing-library/react-native";
import { Slot, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Text } from "react-native";
import OnboardingLayout from "@/app/onboarding/_layout";
import TeamStepScreen from "@/app/onboarding/index";
import NotificationsStepScreen from "@/app/onboarding/notifications";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import { pressButton } from "@/testing/interactions";
import { createWrapper } from "@/testing/render";
import { OnboardingGate } from "../OnboardingGate";

function launchApp({ initialUrl = "/", requestPermission = jest.fn(async () => "granted") } = {}) {
  updatePreferences({ hasCompletedOnboarding: false });
  const routes = {
    _layout: () => (
      <>
        <Stack screenOptions={{ headerShown: false }} />
        <SnackbarHost />
      </>
    ),
    "(tabs)/_layout": () => (
      <OnboardingGate>
        <Slot />
      </OnboardingGate>
    ),
    "(tabs)/index": () => <Text>Today screen</Text>,
    "(tabs)/stats": () => <Text>Stats screen</Text>,
    "onboarding/_layout": OnboardingLayout,
    "onboarding/index": TeamStepScreen,
    "onboarding/notifications": NotificationsStepScreen,
  };
  renderRouter(routes, { initialUrl, wrapper: createWrapper({ push: { requestPermission } }) });
  return requestPermission;
}

async function completeTeamStep() {
  fireEvent.press(await screen.findByRole("radio", { name: "Wei Chuan Dragons" }));
  await pressButton("Next");
  return screen.findByRole("button", { name: "Turn on notifications" });
}

test("Next is disabled until a team is picked", async () => {
  launchApp();

  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
});

test("the picked team's alerts are previewed before the permission is requested", async () => {
  const requestPermission = launchApp();

  await completeTeamStep();

  expect(screen.getByText("Dragons win!")).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ["granted", async () => "granted"],
  ["denied", async () => "denied"],
  ["failed", () => Promise.reject(new Error("requestPermission failed"))],
])("a %s permission request leads to Today", async (_result, implementation) => {
  const requestPermission = launchApp({ requestPermission: jest.fn(implementation) });

  fireEvent.press(await completeTeamStep());

  expect(await screen.findByText("Today screen")).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a guest who grants the permission is asked to sign in", async () => {
  launchApp();

  fireEvent.press(await completeTeamStep());

  expect(await screen.findByText("Alerts need an account.")).toBeOnTheScreen();
});

test("a guest who denies the permission is not asked to sign in", async () => {
  launchApp({ requestPermission: jest.fn(async () => "denied") });

  fireEvent.press(await completeTeamStep());

  await screen.findByText("Today screen");
  expect(screen.queryByText("Alerts need an account.")).toBeNull();
});

test("Skip completes onboarding without a favorite team", async () => {
  launchApp();

  await pressButton("Skip");

  await screen.findByText("Today screen");
  expect(usePreferencesStore.getState()).toMatchObject({
    hasCompletedOnboarding: true,
    favoriteTeamId: null,
  });
});

test("a deep link on the first launch opens its own screen", async () => {
  launchApp({ initialUrl: "/stats" });

  expect(await screen.findByText("Stats screen")).toBeOnTheScreen();
});
