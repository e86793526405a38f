import { memo } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/constants/theme";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import { useLanguage } from "@/hooks/useLanguage";
import type { TimelineItem } from "@/types/chat";
import type { ContentMenuRequest } from "@/types/moderation";
import { formatShortDate } from "@/utils/dateTime";
import { MessageRow } from "./MessageRow";
import { OutgoingMessageRow, SentMessageRow } from "./OwnMessageRows";
import { PlayRow } from "./PlayRow";

type Props = {
  roomId: string;
  item: TimelineItem;
  onOpenMenu: (request: ContentMenuRequest) => void;
};

/** `item` is rebuilt with the timeline, so each memoized row receives only its stable fields. */
export function TimelineRow({ roomId, item, onOpenMenu }: Props) {
  const userId = useCurrentUserId();
  if (item.type === "date") return <DateRow date={item.date} />;
  if (item.type === "play") return <PlayRow timelinePlay={item.play} />;
  if (item.type === "outgoing")
    return <OutgoingMessageRow roomId={roomId} message={item.message} />;

  const { message, isContinuation } = item;
  if (message.author?.id === userId) return <SentMessageRow message={message} />;
  return <MessageRow message={message} isContinuation={isContinuation} onOpenMenu={onOpenMenu} />;
}

const DateRow = memo(function DateRow({ date }: { date: string }) {
  const language = useLanguage();
  return (
    <AppText variant="captionBold" color="textMuted" align="center" style={styles.date}>
      {formatShortDate(date, language)}
    </AppText>
  );
});

const styles = StyleSheet.create({
  date: { paddingTop: spacing.lg },
});
