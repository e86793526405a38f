import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef } from "react";
import type { GameListing } from "@/types/games";

/** Vibrates when a run scores in `game`. A corrected score that goes down is silent. */
export function useRunHaptics({ id, away_score, home_score }: GameListing): void {
  const runCount = away_score + home_score;
  const previous = useRef({ id, runCount });

  useEffect(() => {
    if (id === previous.current.id && runCount > previous.current.runCount) {
      void notificationAsync(NotificationFeedbackType.Success);
    }
    previous.current = { id, runCount };
  }, [id, runCount]);
}
