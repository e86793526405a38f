import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useAccountEffects } from "@/hooks/useAccountEffects";
import { useSocketConnection } from "@/hooks/useSocket";
import { queryClient } from "@/services/queryClient";
import { getCurrentUser } from "@/stores/authStore";
import { updatePreferences } from "@/stores/preferencesStore";
import { signInTestUser, signOutTestUser } from "@/testing/accounts";
import { fakeSocket } from "@/testing/fakeSocket";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";

test.each([
  ["clears an account's query", undefined, undefined],
  ["keeps a public query", { persistMs: 60_000 }, "cached"],
])("signing out %s", async (_name, meta, expectedData) => {
  await signInTestUser();
  await queryClient.fetchQuery({ queryKey: ["example"], queryFn: () => "cached", meta });
  renderHook(useAccountEffects, { wrapper: createWrapper() });

  await signOutTestUser();

  expect(queryClient.getQueryData(["example"])).toBe(expectedData);
});

test("a favorite team chosen offline is sent on reconnect", async () => {
  const user = await signInTestUser();
  mockRoute("get", "/me", user);
  mockRoute("patch", "/me", { ...user, favorite_team_id: "AKP011" });
  setOnline(false);
  renderHook(useAccountEffects, { wrapper: createWrapper() });
  act(() => updatePreferences({ favoriteTeamId: "AKP011" }));

  setOnline(true);

  await waitFor(() => expect(getCurrentUser().favorite_team_id).toBe("AKP011"));
});

test("the socket reconnects when the user changes", async () => {
  renderHook(useSocketConnection);
  const handleConnect = jest.fn();
  fakeSocket.once("connect", handleConnect);

  await signInTestUser();

  expect(handleConnect).toHaveBeenCalled();
});
