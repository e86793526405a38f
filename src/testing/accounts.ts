import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { completeSignIn, signOut } from "@/services/authService";
import { restoreAuthSession } from "@/services/authSession";
import { useAuthStore } from "@/stores/authStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import type { SignInResult, UserProfile } from "@/types/account";
import { fakeTokenStorage } from "../../dev/fakes/tokenStorage";

export const TEST_USER_ID = "00000000-0000-4000-8000-000000000001";

export function buildUserProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: TEST_USER_ID,
    email: "an@example.com",
    display_name: "天母小安",
    favorite_team_id: null,
    language: "en",
    role: "fan",
    is_pro: false,
    pro_until: overrides.is_pro ? "2099-01-01T00:00:00Z" : null,
    suspended_until: null,
    has_accepted_rules: true,
    created_at: "2026-03-28T10:00:00Z",
    ...overrides,
  };
}

export function buildSignInResult(user = buildUserProfile(), isNewUser = false): SignInResult {
  return {
    access_token: `access-${user.id}`,
    refresh_token: `refresh-${user.id}`,
    user,
    is_new_user: isNewUser,
  };
}

/** Signs in without a request. The account has the phone's favorite team unless overridden. */
export async function signInTestUser(overrides: Partial<UserProfile> = {}) {
  const { favoriteTeamId } = usePreferencesStore.getState();
  const user = buildUserProfile({ favorite_team_id: favoriteTeamId, ...overrides });
  await act(() => completeSignIn(buildSignInResult(user)));
  return user;
}

/** Makes the test user Pro, then closes the paywall. */
export async function subscribeAndReturn() {
  await signInTestUser({ is_pro: true });
  await act(async () => router.back());
}

export async function signOutTestUser() {
  await act(signOut);
}

export async function resetAuthSession() {
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreAuthSession(fakeTokenStorage);
}
