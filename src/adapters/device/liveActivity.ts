import {
  type AndroidOngoingNotificationBigTextPayload,
  isAndroidOngoingNotificationActive,
  startAndroidOngoingNotification,
  stopAndroidOngoingNotification,
  updateAndroidOngoingNotification,
} from "@use-voltra/android-client";
import { createURL } from "expo-linking";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import type { LiveActivity } from "@/adapters/liveActivity";
import type { AlertPayload, AlertTarget, LiveScore } from "@/types/alerts";
import { devicePush, LIVE_SCORE_CHANNEL_ID } from "./push";

const UPDATE_TASK_NAME = "update-live-score";

/** The task's argument on Android. `sentTime` is when FCM accepted it, in epoch milliseconds. */
type FcmMessage = { sentTime: number; data?: { dataString?: string } };

const lastSentTimeByGameId = new Map<string, number>();

// Android runs the task without rendering the app, so it must be defined when the module loads.
defineTask<FcmMessage>(UPDATE_TASK_NAME, async ({ data: message }) => {
  if (!message.data?.dataString) return;
  const payload: LiveScore | AlertPayload = JSON.parse(message.data.dataString);
  if ("score_text" in payload) await applyScore(payload, message.sentTime);
});

/** Android's implementation: an ongoing notification, which Android 16 shows as a Live Update. */
export const deviceLiveActivity: LiveActivity = {
  async start(score) {
    if ((await devicePush.requestPermission()) !== "granted") return "permission_denied";
    await Notifications.registerTaskAsync(UPDATE_TASK_NAME);
    // Voltra refuses the id of a dismissed notification until it is stopped.
    await stopAndroidOngoingNotification(score.game_id);
    await startAndroidOngoingNotification(buildNotification(score, Date.now()), {
      notificationId: score.game_id,
      channelId: LIVE_SCORE_CHANNEL_ID,
      // The drawable that the expo-notifications plugin generates.
      smallIcon: "notification_icon",
      deepLinkUrl: createURL(`/games/${score.game_id}`),
      requestPromotedOngoing: true,
    });
    return "started";
  },

  async stop(gameId) {
    await stopAndroidOngoingNotification(gameId);
  },

  isRunning: async (gameId) => isAndroidOngoingNotificationActive(gameId),
  getPushAddress: () => devicePush.register(),
  onTokenChange: devicePush.onTokenChange,
};

async function applyScore(score: LiveScore, sentTime: number): Promise<void> {
  // FCM delivers in any order, and a high-priority score can overtake a deferred one.
  if (sentTime < (lastSentTimeByGameId.get(score.game_id) ?? 0)) return;
  lastSentTimeByGameId.set(score.game_id, sentTime);

  if (!isAndroidOngoingNotificationActive(score.game_id)) return;
  if (!score.is_over) {
    await updateAndroidOngoingNotification(score.game_id, buildNotification(score, sentTime));
    return;
  }
  await stopAndroidOngoingNotification(score.game_id);
  const target: AlertTarget = { game_id: score.game_id, news_item_id: null };
  await Notifications.scheduleNotificationAsync({
    content: { title: score.score_text, body: score.status_text, data: target },
    trigger: { channelId: LIVE_SCORE_CHANNEL_ID },
  });
}

function buildNotification(
  score: LiveScore,
  sentTime: number,
): AndroidOngoingNotificationBigTextPayload {
  const { away, home } = score;
  const detail = score.is_stale ? score.stale_text : score.situation_text;
  const text = [score.status_text, detail].filter(Boolean).join(" · ");
  const players = [away.player_text, home.player_text].filter(Boolean).join(" · ");
  return {
    v: 1,
    kind: "bigText",
    title: score.score_text,
    text,
    bigText: `${text}\n${players}`.trim(),
    shortCriticalText: away.score === null ? undefined : `${away.score}:${home.score}`,
    // Android cannot mark a notification stale, but it shows this time's age.
    when: sentTime,
  };
}
