import type {
  ChatMessage,
  OutgoingMessage,
  RoomHistory,
  TimelineItem,
  TimelinePlay,
} from "@/types/chat";
import { compareCreationTimes, isInLoadedRange } from "./chatHistory";
import { getTaipeiDate } from "./dateTime";

const MAX_CONTINUATION_GAP_MS = 60_000;

type TimelineSources = {
  history: RoomHistory;
  plays: readonly TimelinePlay[];
  outgoingMessages: readonly OutgoingMessage[];
  blockedUserIds: ReadonlySet<string>;
};

/** Returns a room's rows, oldest first. A date precedes each day, unless all rows are from today. */
export function buildTimeline({
  history,
  plays,
  outgoingMessages,
  blockedUserIds,
}: TimelineSources): TimelineItem[] {
  const entries = [
    ...history.messages.filter(({ author }) => !author || !blockedUserIds.has(author.id)),
    ...plays.filter((play) => isInLoadedRange(history, play)),
  ].sort(compareCreationTimes);

  const items: TimelineItem[] = [];
  let previousDate = getTaipeiDate();
  for (const entry of entries) {
    const date = getTaipeiDate(entry.created_at);
    if (date !== previousDate) items.push({ type: "date", key: date, date });
    previousDate = date;
    if ("play" in entry) {
      items.push({ type: "play", key: entry.event_number, play: entry });
    } else {
      const isContinuation = continuesItem(entry, items.at(-1));
      items.push({ type: "message", key: entry.id, message: entry, isContinuation });
    }
  }
  for (const message of outgoingMessages) {
    const isDelivered = history.messages.some(({ id }) => id === message.id);
    if (!isDelivered) items.push({ type: "outgoing", key: message.id, message });
  }
  return items;
}

export function getTimelineMessages(items: readonly TimelineItem[]): ChatMessage[] {
  return items.flatMap((item) => (item.type === "message" ? [item.message] : []));
}

function continuesItem(message: ChatMessage, previousItem: TimelineItem | undefined): boolean {
  if (previousItem?.type !== "message" || !message.author) return false;
  return (
    previousItem.message.author?.id === message.author.id &&
    compareCreationTimes(message, previousItem.message) < MAX_CONTINUATION_GAP_MS
  );
}
