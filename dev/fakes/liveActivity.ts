import AsyncStorage from "@react-native-async-storage/async-storage";
import type { LiveActivity } from "@/adapters/liveActivity";
import type { LiveScore } from "@/types/alerts";
import { fakePush } from "./push";

const SCORE_KEY_PREFIX = "fake-live-score:";

/** Like Android, it shares the permission and the token of `Push`. */
export const fakeLiveActivity: LiveActivity = {
  async start(score) {
    if ((await fakePush.requestPermission()) !== "granted") return "permission_denied";
    await storeScore(score);
    return "started";
  },

  stop: (gameId) => AsyncStorage.removeItem(SCORE_KEY_PREFIX + gameId),

  async isRunning(gameId) {
    return (await listFakeScores()).some((score) => score.game_id === gameId && !score.is_over);
  },

  getPushAddress: () => fakePush.register(),
  onTokenChange: fakePush.onTokenChange,
};

export async function receiveFakeScore(score: LiveScore): Promise<void> {
  if (await fakeLiveActivity.isRunning(score.game_id)) await storeScore(score);
}

/** Returns what the lock screen would show. */
export async function listFakeScores(): Promise<LiveScore[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(SCORE_KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, score]) => (score ? JSON.parse(score) : []));
}

function storeScore(score: LiveScore): Promise<void> {
  return AsyncStorage.setItem(SCORE_KEY_PREFIX + score.game_id, JSON.stringify(score));
}
