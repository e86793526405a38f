import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { AuthorName } from "@/components/community/AuthorName";
import { ContentTouchable } from "@/components/community/ContentTouchable";
import { MessageBubble } from "@/components/community/MessageBubble";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { ChatMessage } from "@/types/chat";
import type { ContentMenuRequest } from "@/types/moderation";
import { formatTime } from "@/utils/dateTime";

const AVATAR_SIZE = 32;

type Props = {
  message: ChatMessage;
  /** Omits the author, whom the row above already shows. */
  isContinuation: boolean;
  onOpenMenu: (request: ContentMenuRequest) => void;
};

/** Another fan's message. */
export const MessageRow = memo(function MessageRow({ message, isContinuation, onOpenMenu }: Props) {
  const { id, author, text, created_at } = message;
  return (
    <ContentTouchable
      target={author && { type: "message", id, author }}
      onOpenMenu={onOpenMenu}
      style={[styles.row, isContinuation && styles.continuation]}
    >
      {!isContinuation && <AuthorAvatar author={author} size={AVATAR_SIZE} />}
      <View style={styles.body}>
        {!isContinuation && (
          <Row gap={6} style={styles.byline}>
            <AuthorName author={author} />
            <AppText variant="caption" color="textMuted">
              {formatTime(created_at)}
            </AppText>
          </Row>
        )}
        <MessageBubble text={text} />
      </View>
    </ContentTouchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.md, paddingRight: spacing.xl },
  continuation: { paddingTop: 6, paddingLeft: AVATAR_SIZE + spacing.sm },
  body: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  byline: { maxWidth: "100%" },
});
