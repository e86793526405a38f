import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import AlertsScreen from "@/app/account/alerts";
import { queryClient } from "@/services/queryClient";
import { updatePreferences } from "@/stores/preferencesStore";
import { useSnackbarStore } from "@/stores/snackbarStore";
import { signInTestUser } from "@/testing/accounts";
import { buildAlertPreferences } from "@/testing/builders/alerts";
import { pressButton } from "@/testing/interactions";
import { API_URL, mockRefusal, mockRoute, mockServer } from "@/testing/mockServer";
import { renderComponent, setOnline } from "@/testing/render";
import { setFakePermission } from "../../../../dev/fakes/push";
import { AlertsRow } from "../AlertsRow";

const PREFERENCES_PATH = "/alerts/preferences";

async function openAlerts(adapters = {}) {
  await signInTestUser();
  renderComponent(<AlertsScreen />, { adapters });
  return screen.findByRole("switch", { name: "Lead change" });
}

/** Returns a function that answers every pending and later save with `status`. */
function deferSaves() {
  let respond;
  const status = new Promise((resolve) => (respond = resolve));
  mockServer.use(
    http.put(
      `${API_URL}${PREFERENCES_PATH}/:category`,
      async () => new HttpResponse(null, { status: await status }),
    ),
  );
  return respond;
}

beforeEach(async () => {
  await setFakePermission("granted");
  mockRoute("get", PREFERENCES_PATH, buildAlertPreferences({ opponent_score: false }));
});

test("a guest is offered sign-in instead of the switches", async () => {
  renderComponent(<AlertsScreen />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});

test("the nine switches show the saved preferences", async () => {
  await openAlerts();

  expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(8);
  expect(screen.getByRole("switch", { checked: false })).toHaveAccessibleName("Opponent scores");
});

test.each([
  ["AAA011", "Dragons"],
  [null, "Pick a team to get game alerts"],
])("favorite team %s reads as %s", async (favoriteTeamId, expected) => {
  updatePreferences({ favoriteTeamId });

  await openAlerts();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a switch saves only its own category", async () => {
  const requests = mockRoute("put", `${PREFERENCES_PATH}/lead_change`, null);
  const leadChange = await openAlerts();

  fireEvent.press(leadChange);

  await waitFor(() => expect(requests).toHaveLength(1));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(await requests[0].json()).toEqual({ is_enabled: false });
  expect(leadChange).not.toBeChecked();
});

test("a switch moves at once, and moves back when the save fails", async () => {
  const respond = deferSaves();
  const leadChange = await openAlerts();
  fireEvent.press(leadChange);
  await waitFor(() => expect(leadChange).not.toBeChecked());

  respond(503);

  await waitFor(() => expect(leadChange).toBeChecked());
  expect(useSnackbarStore.getState().snackbar.message).toMatch("That change wasn't saved.");
});

test("offline, the switches are disabled with the reason", async () => {
  const leadChange = await openAlerts();

  setOnline(false);

  expect(leadChange).toBeDisabled();
  expect(screen.getByText(/Connect to change your alerts/)).toBeOnTheScreen();
});

test("a failed load offers Retry", async () => {
  mockRefusal("get", PREFERENCES_PATH, "not_found");
  await signInTestUser();

  renderComponent(<AlertsScreen />);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a fan who was never asked can allow notifications here", async () => {
  await setFakePermission("undetermined");
  await openAlerts();

  await pressButton("Allow notifications");

  await waitFor(() => expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen());
});

test("a denied permission links to the phone's settings", async () => {
  const openAppSettings = jest.fn();
  await setFakePermission("denied");
  await openAlerts({ systemSettings: { openAppSettings } });

  fireEvent.press(screen.getByRole("button", { name: /Open settings/i }));

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ["granted", "8 on"],
  ["denied", "Off"],
])("with the permission %s, the Account row reads %s", async (permission, expected) => {
  await setFakePermission(permission);
  await signInTestUser();

  renderComponent(<AlertsRow />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
