import { FlashList } from "@shopify/flash-list";
import { ArrowDownIcon } from "@solar-icons/react-native/linear/arrow-down";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { ContentMenu } from "@/components/community/ContentMenu";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useHistoryTrim, useOlderMessages, useTimelineItems } from "@/hooks/useRoomTimeline";
import { useTimelineScroll } from "@/hooks/useTimelineScroll";
import { selectOutbox, useOutboxStore } from "@/stores/outboxStore";
import type { RoomHistory, TimelinePlay } from "@/types/chat";
import type { ContentMenuRequest } from "@/types/moderation";
import { TimelineRow } from "./TimelineRow";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

type Props = {
  roomId: string;
  history: RoomHistory;
  plays?: readonly TimelinePlay[];
  emptyState: ReactNode;
};

export function Timeline({ roomId, history, plays, emptyState }: Props) {
  const { t } = useTranslation();
  const [menuRequest, setMenuRequest] = useState<ContentMenuRequest | null>(null);
  const items = useTimelineItems(roomId, history, plays);
  const olderMessages = useOlderMessages(roomId);
  const { listRef, isAtEnd, unseenCount, scrollToEnd, handleResize, handleScroll } =
    useTimelineScroll(items);
  useHistoryTrim(roomId, history, isAtEnd);

  const lastOutgoingId = useOutboxStore((state) => selectOutbox(state, roomId).messages.at(-1)?.id);
  useEffect(() => {
    if (lastOutgoingId) scrollToEnd();
  }, [lastOutgoingId, scrollToEnd]);

  function loadOlderMessages(): void {
    if (history.olderCursor && !olderMessages.isPending) olderMessages.mutate();
  }

  const olderMessagesButton = (
    <Button
      small
      variant="text"
      label={t(olderMessages.isError ? "chat.timeline.olderFailed" : "chat.timeline.older")}
      loading={olderMessages.isPending}
      onPress={loadOlderMessages}
    />
  );
  return (
    <View onLayout={handleResize} style={styles.container}>
      {items.length === 0 && !history.olderCursor ? (
        emptyState
      ) : (
        <FlashList
          ref={listRef}
          role="log"
          aria-label={t("chat.timeline.label")}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) => (
            <TimelineRow roomId={roomId} item={item} onOpenMenu={setMenuRequest} />
          )}
          ListHeaderComponent={history.olderCursor ? olderMessagesButton : null}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onScroll={handleScroll}
          onContentSizeChange={handleResize}
          onStartReached={loadOlderMessages}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.content}
        />
      )}
      {!isAtEnd && (
        <Button
          small
          icon={ArrowDownIcon}
          variant={unseenCount > 0 ? "primary" : "secondary"}
          label={
            unseenCount > 0
              ? t("chat.timeline.unseen", { count: unseenCount })
              : t("chat.timeline.latest")
          }
          onPress={scrollToEnd}
          style={styles.endButton}
        />
      )}
      <ContentMenu request={menuRequest} onChange={setMenuRequest} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  endButton: { position: "absolute", bottom: spacing.sm, alignSelf: "center" },
});
