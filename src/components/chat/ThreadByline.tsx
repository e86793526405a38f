import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { HashtagIcon } from "@solar-icons/react-native/linear/hashtag";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContentMenu } from "@/components/community/ContentMenu";
import { ContentStateLabel } from "@/components/community/ContentStateLabel";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { colors, spacing } from "@/constants/theme";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import type { Thread } from "@/types/chat";
import type { ContentMenuRequest } from "@/types/moderation";

export function ThreadByline({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  const [menuRequest, setMenuRequest] = useState<ContentMenuRequest | null>(null);
  const { id, author, title, state } = thread;
  return (
    <Row gap={spacing.md} style={styles.byline}>
      <IconCircle icon={HashtagIcon} />
      <View style={styles.text}>
        <AppText role="heading" variant="bodyBold" numberOfLines={2}>
          {title ?? t("chat.deleted")}
        </AppText>
        {author && state === "visible" && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {t("chat.threads.startedBy", { name: author.display_name })}
          </AppText>
        )}
        <ContentStateLabel state={state} />
      </View>
      {author && author.id !== userId && (
        <IconButton
          icon={FlagIcon}
          color="textSecondary"
          label={t("chat.threads.reportOrBlock")}
          onPress={() =>
            setMenuRequest({ target: { type: "thread", id, author }, step: "actions" })
          }
        />
      )}
      <ContentMenu request={menuRequest} onChange={setMenuRequest} />
    </Row>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: 60,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
