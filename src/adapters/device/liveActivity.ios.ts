import AsyncStorage from "@react-native-async-storage/async-storage";
import { createURL } from "expo-linking";
import { createLiveActivity, type LiveActivity as WidgetActivity } from "expo-widgets";
import type { LiveActivity } from "@/adapters/liveActivity";
import type { LiveScore } from "@/types/alerts";
import { createListenerSet } from "@/utils/listenerSet";
import { LiveScoreLayout } from "./LiveScoreLayout";

const INITIAL_SCORE_LIFETIME_MS = 10 * 60_000;
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

// The server's pushes name the layout too.
const activityFactory = createLiveActivity("LiveScore", LiveScoreLayout);
const tokenListeners = createListenerSet();
// An activity stops reporting its token once its object is garbage-collected.
const observedActivities = new Map<string, WidgetActivity<LiveScore>>();

activityFactory.getInstances().forEach(observePushToken);

export const deviceLiveActivity: LiveActivity = {
  async start(score) {
    const url = createURL(`/games/${score.game_id}`);
    const staleDate = new Date(Date.now() + INITIAL_SCORE_LIFETIME_MS);
    try {
      const activity = activityFactory.start(score, url, staleDate);
      observePushToken(activity);
      await AsyncStorage.setItem(getActivityIdKey(score.game_id), activity.getId());
      return "started";
    } catch (error) {
      if ((error as { code?: string }).code === DISABLED_ERROR_CODE) return "permission_denied";
      throw error;
    }
  },

  async stop(gameId) {
    await (await findActivity(gameId))?.end("immediate");
    await AsyncStorage.removeItem(getActivityIdKey(gameId));
  },

  isRunning: async (gameId) => (await findActivity(gameId)) !== undefined,

  async getPushAddress(gameId) {
    const token = await (await findActivity(gameId))?.getPushToken();
    return token ? { platform: "ios", token } : null;
  },

  onTokenChange: tokenListeners.subscribe,
};

/** After a restart, iOS returns the running activities without their content. */
function getActivityIdKey(gameId: string): string {
  return `live-activity-id:${gameId}`;
}

async function findActivity(gameId: string): Promise<WidgetActivity<LiveScore> | undefined> {
  const activityId = await AsyncStorage.getItem(getActivityIdKey(gameId));
  return activityFactory.getInstances().find((activity) => activity.getId() === activityId);
}

function observePushToken(activity: WidgetActivity<LiveScore>): void {
  observedActivities.set(activity.getId(), activity);
  activity.addPushTokenListener(() => tokenListeners.emit());
}
