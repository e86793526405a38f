import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { useLiveActivitySync } from "@/hooks/useLiveActivity";
import { queryClient } from "@/services/queryClient";
import { buildLiveScore } from "@/testing/builders/alerts";
import { buildGameOverview, GAME_ID } from "@/testing/builders/games";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent, setOnline } from "@/testing/render";
import { fakeLiveActivity, listFakeScores } from "../../../../dev/fakes/liveActivity";
import { replaceFakeToken, setFakePermission } from "../../../../dev/fakes/push";
import { LiveActivityButton } from "../LiveActivityButton";

const ACTIVITY_PATH = `/live-activities/${GAME_ID}`;

let registrations;
let deletions;

function GameActions({ game }) {
  useLiveActivitySync();
  return (
    <>
      <LiveActivityButton game={game} />
      <SnackbarHost />
    </>
  );
}

async function launchApp(game = buildGameOverview(), adapters = {}) {
  queryClient.clear();
  renderComponent(<GameActions game={game} />, { adapters });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function restartApp() {
  screen.unmount();
  await launchApp();
}

async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function startActivity(adapters = {}) {
  await launchApp(buildGameOverview(), adapters);
  await pressEnabledButton("Start live activity");
  await screen.findByText("The score is on your lock screen");
}

beforeEach(async () => {
  await replaceFakeToken("first");
  mockRoute("get", `${ACTIVITY_PATH}/score`, buildLiveScore());
  registrations = mockRoute("put", ACTIVITY_PATH, null);
  deletions = mockRoute("delete", ACTIVITY_PATH, null);
});

test("a guest starts an activity with the server's score, and registers it", async () => {
  await startActivity();

  expect(await listFakeScores()).toEqual([buildLiveScore()]);
  expect(await registrations[0].json()).toMatchObject({ token: "first", language: "en" });
});

test("a token that is issued after the start is registered", async () => {
  const getPushAddress = jest.fn(fakeLiveActivity.getPushAddress).mockResolvedValueOnce(null);
  await startActivity({ liveActivity: { ...fakeLiveActivity, getPushAddress } });

  await act(() => replaceFakeToken("second"));

  await waitFor(() => expect(registrations).toHaveLength(1));
  expect(await registrations[0].json()).toMatchObject({ token: "second" });
});

test("the button offers to stop a running activity after a restart", async () => {
  await startActivity();

  await restartApp();

  expect(await screen.findByRole("button", { name: "Stop live activity" })).toBeOnTheScreen();
});

test("stopping works offline, and reaches the server on reconnection", async () => {
  await startActivity();
  setOnline(false);

  await pressEnabledButton("Stop live activity");
  await screen.findByText("Removed from your lock screen");
  setOnline(true);

  await waitFor(() => expect(deletions).toHaveLength(1));
  expect(deletions[0].url).toContain((await registrations[0].json()).installation_id);
});

test("an activity that the fan dismissed is unregistered at the next launch", async () => {
  await startActivity();
  await fakeLiveActivity.stop(GAME_ID);

  await restartApp();

  expect(deletions).toHaveLength(1);
});

test("an activity that missed the end of its game is removed at the next launch", async () => {
  await startActivity();
  mockRefusal("put", ACTIVITY_PATH, "live_activity_unavailable");

  await restartApp();

  expect(await listFakeScores()).toEqual([]);
});

test("a refused registration removes the activity and gives the reason", async () => {
  mockRefusal("put", ACTIVITY_PATH, "live_activity_limit_reached", { limit: 4 });
  await launchApp();

  await pressEnabledButton("Start live activity");

  expect(await screen.findByText(/You can follow 4 games at a time/)).toBeOnTheScreen();
  expect(await listFakeScores()).toEqual([]);
});

test("a denied permission offers the phone's settings", async () => {
  await setFakePermission("denied");
  await launchApp();

  await pressEnabledButton("Start live activity");

  expect(await screen.findByRole("button", { name: /Open settings/i })).toBeOnTheScreen();
});

test("a game that is over has no button", async () => {
  await launchApp(buildGameOverview({ status: "final", ended_at: "2026-09-12T13:40:00Z" }));

  expect(screen.queryByRole("button")).toBeNull();
});
