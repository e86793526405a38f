import { act, renderHook, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/services/queryClient";
import { signInTestUser, signOutTestUser } from "@/testing/accounts";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";
import { replaceFakeToken, setFakePermission } from "../../../dev/fakes/push";
import { useAlertEffects } from "../useAlertEffects";

let linkRequests;
let unlinkRequests;

function launchApp() {
  queryClient.clear();
  return renderHook(useAlertEffects, { wrapper: createWrapper() });
}

async function waitForBody(requests, expected) {
  await waitFor(async () => expect(await requests.at(-1)?.clone().json()).toEqual(expected));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function launchLinkedApp() {
  await signInTestUser();
  const app = launchApp();
  await waitForBody(linkRequests, { platform: "android", token: "first" });
  return app;
}

beforeEach(async () => {
  await setFakePermission("granted");
  await replaceFakeToken("first");
  linkRequests = mockRoute("put", "/alerts/device", null);
  unlinkRequests = mockRoute("post", "/alerts/device/unlink", null);
});

test("signing in links the phone to that account", async () => {
  launchApp();

  const user = await signInTestUser();

  await waitForBody(linkRequests, { platform: "android", token: "first" });
  expect(linkRequests[0].headers.get("Authorization")).toBe(`Bearer access-${user.id}`);
});

test("signing out unlinks the phone", async () => {
  await launchLinkedApp();

  await signOutTestUser();

  await waitForBody(unlinkRequests, { token: "first" });
});

test("a sign-out made offline unlinks the phone after a restart", async () => {
  const app = await launchLinkedApp();
  setOnline(false);
  await signOutTestUser();
  app.unmount();
  expect(unlinkRequests).toHaveLength(0);

  setOnline(true);
  launchApp();

  await waitForBody(unlinkRequests, { token: "first" });
});

test("a refreshed token replaces the linked one", async () => {
  await launchLinkedApp();

  await act(() => replaceFakeToken("second"));

  await waitForBody(unlinkRequests, { token: "first" });
  await waitForBody(linkRequests, { platform: "android", token: "second" });
});

test("a withdrawn permission unlinks the phone", async () => {
  (await launchLinkedApp()).unmount();

  await setFakePermission("denied");
  launchApp();

  await waitForBody(unlinkRequests, { token: "first" });
});
