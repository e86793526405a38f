import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { LiveActivityStartResult } from "@/adapters/liveActivity";
import { startLiveActivity, syncLiveActivities } from "@/services/liveActivityService";
import { useAdapters } from "./useAdapters";
import { restartBackgroundSync, useBackgroundSync } from "./useBackgroundSync";
import { useLanguage } from "./useLanguage";

const ACTIVITY_SYNC_KEY = "live-activity-sync";
const RENEWAL_INTERVAL_MS = 30_000;

export type LiveActivityToggleResult = LiveActivityStartResult | "stopped";

export function useLiveActivitySync(): void {
  const { liveActivity } = useAdapters();
  const language = useLanguage();
  useBackgroundSync(
    [ACTIVITY_SYNC_KEY, language],
    () => syncLiveActivities(liveActivity, language),
    { staleTime: RENEWAL_INTERVAL_MS },
  );
  useEffect(
    () => liveActivity.onTokenChange(() => restartBackgroundSync(ACTIVITY_SYNC_KEY)),
    [liveActivity],
  );
}

/** The phone is asked again on foreground, because the fan can dismiss an activity there. */
export function useLiveActivity(gameId: string) {
  const { liveActivity } = useAdapters();
  const language = useLanguage();
  const { data: isRunning = false, refetch } = useQuery({
    queryKey: ["live-activity", gameId],
    queryFn: () => liveActivity.isRunning(gameId),
    networkMode: "always",
    staleTime: 0,
  });
  const toggle = useMutation({
    mutationFn: async (): Promise<LiveActivityToggleResult> => {
      if (!isRunning) return startLiveActivity(liveActivity, gameId, language);
      await liveActivity.stop(gameId);
      restartBackgroundSync(ACTIVITY_SYNC_KEY);
      return "stopped";
    },
    onSettled: () => refetch(),
  });
  return { isRunning, toggle };
}
