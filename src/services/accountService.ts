import type { AxiosRequestConfig } from "axios";
import { shallow } from "zustand/shallow";
import { getCurrentUser, useAuthStore } from "@/stores/authStore";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import type { ProfileUpdate, UserProfile } from "@/types/account";
import type { Language } from "@/types/language";
import { createTaskQueue } from "@/utils/taskQueue";
import { apiClient } from "./apiClient";

const enqueueProfileRequest = createTaskQueue();

/** Reloads the profile, for a change that the server made. Does nothing for a guest. */
export async function refreshCurrentUser(): Promise<void> {
  if (getCurrentUser()) await requestProfile({ method: "get", url: "/me" });
}

export function updateProfile(update: ProfileUpdate): Promise<void> {
  return requestProfile({ method: "patch", url: "/me", data: update });
}

export function acceptCommunityRules(): Promise<void> {
  return requestProfile({ method: "post", url: "/me/accept-rules" });
}

/** Sends the preferences that differ from the account's, including changes made offline. */
export async function uploadPreferences(language: Language): Promise<void> {
  const user = getCurrentUser();
  if (!user) return;
  const { favoriteTeamId } = usePreferencesStore.getState();
  const update: ProfileUpdate = {};
  if (favoriteTeamId !== user.favorite_team_id) update.favorite_team_id = favoriteTeamId;
  if (language !== user.language) update.language = language;
  if (Object.keys(update).length > 0) await updateProfile(update);
}

/**
 * Applies the account's favorite team to this phone, unless the phone has a choice to upload.
 * `previous` is the last known profile of the same account, or null at a first sign-in.
 */
export function mergeFavoriteTeam(profile: UserProfile, previous: UserProfile | null): void {
  const { favoriteTeamId } = usePreferencesStore.getState();
  const hasChoiceToUpload = previous
    ? favoriteTeamId !== previous.favorite_team_id
    : profile.favorite_team_id === null;
  if (!hasChoiceToUpload && favoriteTeamId !== profile.favorite_team_id) {
    updatePreferences({ favoriteTeamId: profile.favorite_team_id });
  }
}

/** Runs one at a time, so that a slow response cannot overwrite a newer profile. */
function requestProfile(config: AxiosRequestConfig): Promise<void> {
  const userId = getCurrentUser()?.id;
  return enqueueProfileRequest(async () => {
    const { data } = await apiClient.request<UserProfile>({ ...config, userId });
    storeProfile(data);
  });
}

function storeProfile(profile: UserProfile): void {
  const previous = getCurrentUser();
  if (previous?.id !== profile.id || shallow(previous, profile)) return;
  mergeFavoriteTeam(profile, previous);
  useAuthStore.setState({ account: profile });
}
