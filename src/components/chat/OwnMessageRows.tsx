import { DangerCircleIcon } from "@solar-icons/react-native/linear/danger-circle";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContentStateLabel } from "@/components/community/ContentStateLabel";
import { MessageBubble } from "@/components/community/MessageBubble";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { sizes, spacing } from "@/constants/theme";
import { retryMessage } from "@/services/chat/messageSending";
import { removeOutgoingMessage } from "@/stores/outboxStore";
import type { ChatMessage, OutgoingMessage } from "@/types/chat";
import { formatTime } from "@/utils/dateTime";

export const SentMessageRow = memo(function SentMessageRow({ message }: { message: ChatMessage }) {
  const { text, state, created_at } = message;
  return (
    <View accessible style={styles.row}>
      <MessageBubble isOwn text={text} isOutlined={state !== "visible"} />
      {state === "visible" ? (
        <AppText variant="caption" color="textMuted">
          {formatTime(created_at)}
        </AppText>
      ) : (
        <ContentStateLabel state={state} />
      )}
    </View>
  );
});

type OutgoingProps = { roomId: string; message: OutgoingMessage };

export const OutgoingMessageRow = memo(function OutgoingMessageRow(props: OutgoingProps) {
  const { t } = useTranslation();
  const { text, hasFailed } = props.message;
  return (
    <View style={styles.row}>
      <MessageBubble isOwn text={text} isOutlined={hasFailed} />
      {hasFailed ? (
        <FailureActions {...props} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t("chat.outgoing.sending")}
        </AppText>
      )}
    </View>
  );
});

function FailureActions({ roomId, message }: OutgoingProps) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs}>
      <Icon icon={DangerCircleIcon} color="danger" size={sizes.iconSmall} />
      <AppText role="alert" variant="secondary" color="danger" style={styles.failure}>
        {t("chat.outgoing.failed")}
      </AppText>
      <Button
        small
        variant="text"
        label={t("common.delete")}
        onPress={() => removeOutgoingMessage(roomId, message.id)}
      />
      <Button
        small
        variant="secondary"
        label={t("common.retry")}
        onPress={() => void retryMessage(roomId, message)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", gap: spacing.xs, paddingTop: spacing.sm, paddingLeft: 48 },
  failure: { flexShrink: 1 },
});
