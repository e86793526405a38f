import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { LiveActivity, LiveActivityStartResult } from "@/adapters/liveActivity";
import type { LiveActivityRegistration, LiveScore } from "@/types/alerts";
import type { Language } from "@/types/language";
import { createTaskQueue } from "@/utils/taskQueue";
import { apiClient } from "./apiClient";
import { hasErrorCode } from "./apiError";

const INSTALLATION_ID_KEY = "installation-id";
/** The games for which the server may hold a registration. */
const GAME_IDS_KEY = "live-activity-game-ids";

const enqueueTask = createTaskQueue();

export function startLiveActivity(
  liveActivity: LiveActivity,
  gameId: string,
  language: Language,
): Promise<LiveActivityStartResult> {
  return enqueueTask(async () => {
    const { data: score } = await apiClient.get<LiveScore>(`/live-activities/${gameId}/score`, {
      params: { language },
    });
    await updateGameIds((gameIds) => gameIds.add(gameId));
    const result = await liveActivity.start(score);
    try {
      if (result === "started") await registerActivity(liveActivity, gameId, language);
    } catch (error) {
      // Without a registration, the score would never change.
      await liveActivity.stop(gameId);
      throw error;
    }
    return result;
  });
}

/** Renews the registration of each running activity, and deletes the others. */
export function syncLiveActivities(liveActivity: LiveActivity, language: Language): Promise<void> {
  return enqueueTask(async () => {
    for (const gameId of await readGameIds()) {
      if (await renewRegistration(liveActivity, gameId, language)) continue;
      await liveActivity.stop(gameId);
      const params = { installation_id: await getInstallationId() };
      await apiClient.delete(`/live-activities/${gameId}`, { params });
      await updateGameIds((gameIds) => gameIds.delete(gameId));
    }
  });
}

/** Returns false if the activity is not running, or if the server will not update it. */
async function renewRegistration(liveActivity: LiveActivity, gameId: string, language: Language) {
  if (!(await liveActivity.isRunning(gameId))) return false;
  try {
    await registerActivity(liveActivity, gameId, language);
    return true;
  } catch (error) {
    if (hasErrorCode(error, "live_activity_unavailable", "live_activity_limit_reached")) {
      return false;
    }
    throw error;
  }
}

async function registerActivity(liveActivity: LiveActivity, gameId: string, language: Language) {
  const address = await liveActivity.getPushAddress(gameId);
  // A token that is issued later triggers `syncLiveActivities`.
  if (!address) return;
  const registration: LiveActivityRegistration = {
    ...address,
    installation_id: await getInstallationId(),
    language,
  };
  await apiClient.put(`/live-activities/${gameId}`, registration);
}

async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

async function readGameIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(GAME_IDS_KEY)) ?? "[]");
}

async function updateGameIds(applyChange: (gameIds: Set<string>) => void): Promise<void> {
  const gameIds = new Set(await readGameIds());
  applyChange(gameIds);
  await AsyncStorage.setItem(GAME_IDS_KEY, JSON.stringify([...gameIds]));
}
