import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useAccountEffects } from "@/hooks/useAccountEffects";
import { useSocketConnection } from "@/hooks/useSocket";
import { queryClient } from "@/services/queryClient";
import { getCurrentUser, useAuthStore } from "@/stores/authStore";
import { updatePreferences } from "@/stores/preferencesStore";
import { signInTestUser, signOutTestUser } from "@/testing/accounts";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { getCurrentDiary, getDiaryEntries, storeDiaryEntries } from "@/testing/diary";
import { fakeSocket } from "@/testing/fakeSocket";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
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

describe("a refused token refresh", () => {
  async function refuseRefresh(code) {
    await signInTestUser();
    await storeDiaryEntries([buildDiaryEntry()]);
    const accountDiary = getCurrentDiary();
    mockRefusal("get", "/me", "invalid_token", {}, 401);
    mockRefusal("post", "/auth/refresh", code, {}, 401);
    renderHook(useAccountEffects, { wrapper: createWrapper() });
    await waitFor(() => expect(getCurrentUser()).toBeNull());
    return accountDiary;
  }

  test("erases an account that was deleted elsewhere", async () => {
    const accountDiary = await refuseRefresh("account_deleted");

    expect(useAuthStore.getState().account).toBeNull();
    expect(getDiaryEntries(accountDiary)).toEqual([]);
  });

  test("keeps the diary of an expired session", async () => {
    await refuseRefresh("session_expired");

    expect(getDiaryEntries()).toHaveLength(1);
  });
});

test("the socket reconnects when the user changes", async () => {
  renderHook(useSocketConnection);
  const handleConnect = jest.fn();
  fakeSocket.once("connect", handleConnect);

  await signInTestUser();

  expect(handleConnect).toHaveBeenCalled();
});
