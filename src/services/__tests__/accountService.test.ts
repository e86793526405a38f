import { http, HttpResponse } from "msw";
import { refreshCurrentUser, uploadPreferences } from "@/services/accountService";
import { signOut } from "@/services/authService";
import { getCurrentUser } from "@/stores/authStore";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import { API_URL, mockRoute, mockServer } from "@/testing/mockServer";

const DRAGONS_ID = "AAA011";
const HAWKS_ID = "AKP011";

function getFavoriteTeamId() {
  return usePreferencesStore.getState().favoriteTeamId;
}

test("signing in applies the account's favorite team", async () => {
  updatePreferences({ favoriteTeamId: HAWKS_ID });

  await signInTestUser({ favorite_team_id: DRAGONS_ID });

  expect(getFavoriteTeamId()).toBe(DRAGONS_ID);
});

test("an account without a favorite team receives the phone's", async () => {
  updatePreferences({ favoriteTeamId: HAWKS_ID });
  await signInTestUser({ favorite_team_id: null });
  const requests = mockRoute("patch", "/me", buildUserProfile({ favorite_team_id: HAWKS_ID }));

  await uploadPreferences("en");

  expect(await requests[0].json()).toEqual({ favorite_team_id: HAWKS_ID });
});

test("a favorite team changed on another phone is applied", async () => {
  await signInTestUser({ favorite_team_id: DRAGONS_ID });
  mockRoute("get", "/me", buildUserProfile({ favorite_team_id: HAWKS_ID }));

  await refreshCurrentUser();

  expect(getFavoriteTeamId()).toBe(HAWKS_ID);
});

test.each([HAWKS_ID, null])(
  "a refresh keeps the unsent favorite team %s",
  async (favoriteTeamId) => {
    await signInTestUser({ favorite_team_id: DRAGONS_ID });
    updatePreferences({ favoriteTeamId });
    mockRoute("get", "/me", buildUserProfile({ favorite_team_id: DRAGONS_ID, is_pro: true }));

    await refreshCurrentUser();

    expect(getFavoriteTeamId()).toBe(favoriteTeamId);
  },
);

test("the account receives the language that the app shows", async () => {
  await signInTestUser({ language: "en" });
  const requests = mockRoute("patch", "/me", buildUserProfile({ language: "zh" }));

  await uploadPreferences("zh");

  expect(await requests[0].json()).toEqual({ language: "zh" });
});

test("preferences that match the account are not sent", async () => {
  await signInTestUser({ favorite_team_id: DRAGONS_ID, language: "en" });
  const requests = mockRoute("patch", "/me", {});

  await uploadPreferences("en");

  expect(requests).toEqual([]);
});

test("an unchanged profile keeps its identity", async () => {
  const user = await signInTestUser();
  mockRoute("get", "/me", user);

  await refreshCurrentUser();

  expect(getCurrentUser()).toBe(user);
});

test("a profile that arrives after sign-out is ignored", async () => {
  const user = await signInTestUser();
  mockServer.use(
    http.get(`${API_URL}/me`, async () => {
      await signOut();
      return HttpResponse.json(user);
    }),
  );

  await refreshCurrentUser();

  expect(getCurrentUser()).toBeNull();
});
