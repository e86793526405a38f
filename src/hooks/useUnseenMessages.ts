import { useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { TimelineItem } from "@/types/chat";
import { getTimelineMessages } from "@/utils/chatTimeline";

/** Within this fraction of the list's height from its end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.2;

/** Counts the messages that arrive while the list is scrolled away from its end. */
export function useUnseenMessages(items: readonly TimelineItem[]) {
  const [lastSeenTime, setLastSeenTime] = useState<number | null>(null);
  const previousOffset = useRef(0);
  const messageTimes = getTimelineMessages(items).map(({ created_at }) => Date.parse(created_at));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Appended rows also increase the distance, until the list has followed them.
    const isScrollingUp = contentOffset.y < previousOffset.current;
    previousOffset.current = contentOffset.y;
    if (distanceFromEnd <= FOLLOW_THRESHOLD * layoutMeasurement.height) setLastSeenTime(null);
    else if (isScrollingUp) setLastSeenTime((time) => time ?? messageTimes.at(-1) ?? 0);
  }

  return {
    isAtEnd: lastSeenTime === null,
    unseenCount: messageTimes.filter((time) => time > (lastSeenTime ?? Infinity)).length,
    handleScroll,
  };
}
