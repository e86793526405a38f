import { act, screen, waitFor } from "@testing-library/react-native";
import { signInTestUser } from "@/testing/accounts";
import { fakeSocket } from "@/testing/fakeSocket";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import { setOnline } from "@/testing/render";
import { buildQuota, getComposer, openLounge } from "./chatScreens";

async function openLoungeWithQuota(remainingCount) {
  await signInTestUser();
  mockRoute("get", "/chat/quota", buildQuota(remainingCount));
  await openLounge();
}

test("a guest is offered sign-in", async () => {
  await openLounge();
  expect(getComposer()).toBeDisabled();

  await pressButton("Sign in");

  expect(screen).toHavePathname("/sign-in");
});

test("a suspended fan sees when the suspension ends", async () => {
  await signInTestUser({ suspended_until: "2026-09-19T12:00:00Z" });

  await openLounge();

  expect(getComposer()).toBeDisabled();
  expect(screen.getByText(/suspended until .*19 at 20:00/)).toBeOnTheScreen();
});

test("going offline disables the composer", async () => {
  await openLoungeWithQuota(30);

  setOnline(false);

  expect(getComposer()).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("a lost connection disables the composer", async () => {
  await openLoungeWithQuota(30);

  act(() => void fakeSocket.disconnect());

  expect(getComposer()).toBeDisabled();
  expect(screen.getByText("Connecting…")).toBeOnTheScreen();
});

test("the remaining count is not shown far from the limit", async () => {
  await openLoungeWithQuota(11);

  expect(getComposer()).toBeEnabled();
  expect(screen.queryByText(/left today/)).toBeNull();
});

test("the remaining count is shown near the limit", async () => {
  await openLoungeWithQuota(10);

  expect(screen.getByText("10 messages left today")).toBeOnTheScreen();
});

test("reaching the limit offers the paywall", async () => {
  await openLoungeWithQuota(0);
  expect(getComposer()).toBeDisabled();

  await pressButton("Get Pro");

  expect(screen).toHavePathnameWithParams("/paywall?reason=messages");
});

test("becoming Pro lifts the limit", async () => {
  await openLoungeWithQuota(0);

  await signInTestUser({ is_pro: true });

  expect(getComposer()).toBeEnabled();
});

test("the limit ends by itself after the reset", async () => {
  await openLoungeWithQuota(0);
  mockRoute("get", "/chat/quota", buildQuota(30));

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  await waitFor(() => expect(getComposer()).toBeEnabled());
});
