import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Button } from "react-native";
import { signInTestUser, TEST_USER_ID } from "@/testing/accounts";
import { renderScreen } from "@/testing/render";
import { useCurrentUserId } from "../useCurrentUser";
import { useGatedAction, useProGate, useSignInGate } from "../useGatedAction";

function pressGatedButton(useGate = useSignInGate) {
  const action = jest.fn();
  function GatedButton() {
    const userId = useCurrentUserId();
    const runAction = useGatedAction(useGate(), (gameId) => action({ gameId, userId }));
    return <Button title="Run" onPress={() => runAction("2026-A-1")} />;
  }
  const app = renderScreen(<GatedButton />);
  fireEvent.press(screen.getByRole("button"));
  return { action, app };
}

test("runs an allowed action at once", async () => {
  await signInTestUser();

  const { action } = pressGatedButton();

  expect(action).toHaveBeenCalledTimes(1);
});

test("opens sign-in for a guest", () => {
  const { app } = pressGatedButton();

  expect(app.getPathname()).toBe("/sign-in");
});

test("opens the paywall with its reason for a free user", async () => {
  await signInTestUser();
  const useSwapGate = () => useProGate("swap");

  const { app } = pressGatedButton(useSwapGate);

  expect(app.getPathnameWithParams()).toBe("/paywall?reason=swap");
});

test("defers the action while the gate's screen is open", async () => {
  const { action } = pressGatedButton();

  await signInTestUser();

  expect(action).not.toHaveBeenCalled();
});

test("resumes with the original arguments and the current state", async () => {
  const { action } = pressGatedButton();
  await signInTestUser();

  act(() => router.back());

  expect(action.mock.calls).toEqual([[{ gameId: "2026-A-1", userId: TEST_USER_ID }]]);
});

test("a later sign-in does not run an abandoned action", async () => {
  const { action } = pressGatedButton();
  act(() => router.back());

  act(() => router.push("/sign-in"));
  await signInTestUser();
  act(() => router.back());

  expect(action).not.toHaveBeenCalled();
});
