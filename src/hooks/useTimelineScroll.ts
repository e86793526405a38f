import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { TimelineItem } from "@/types/chat";
import { getTimelineMessages } from "@/utils/chatTimeline";

/** Within this many points of its end, the list follows new rows. */
const MAX_FOLLOW_DISTANCE = 64;

/**
 * Keeps a timeline at its end until the fan scrolls up, and then counts the messages that arrive.
 * FlashList's own autoscroll stops when rows are appended between a scroll and its event.
 */
export function useTimelineScroll(items: readonly TimelineItem[]) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });
  const [lastSeenTime, setLastSeenTime] = useState<number | null>(null);
  const isAtEnd = lastSeenTime === null;
  const messageTimes = getTimelineMessages(items).map(({ created_at }) => Date.parse(created_at));

  const scrollToEnd = useCallback(() => {
    setLastSeenTime(null);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  function handleResize(): void {
    if (isAtEnd) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const previous = previousScroll.current;
    previousScroll.current = { offset, contentHeight };

    const distanceFromEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Removing rows also lowers the offset, by at most their height.
    const removedHeight = Math.max(previous.contentHeight - contentHeight, 0);
    const isScrollingUp = Math.floor(previous.offset - offset - removedHeight) > 0;
    if (distanceFromEnd <= MAX_FOLLOW_DISTANCE) setLastSeenTime(null);
    else if (isScrollingUp) setLastSeenTime((time) => time ?? messageTimes.at(-1) ?? 0);
  }

  const unseenCount = isAtEnd ? 0 : messageTimes.filter((time) => time > lastSeenTime).length;
  return { listRef, isAtEnd, unseenCount, scrollToEnd, handleResize, handleScroll };
}
