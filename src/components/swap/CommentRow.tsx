import { TrashBinMinimalisticIcon } from "@solar-icons/react-native/linear/trash-bin-minimalistic";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { AuthorName } from "@/components/community/AuthorName";
import { ContentStateLabel } from "@/components/community/ContentStateLabel";
import { ContentTouchable } from "@/components/community/ContentTouchable";
import { MessageBubble } from "@/components/community/MessageBubble";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import type { ContentMenuRequest } from "@/types/moderation";
import type { ListingComment } from "@/types/swap";

type Props = {
  comment: ListingComment;
  age: string;
  isByOwner: boolean;
  onOpenMenu: (request: ContentMenuRequest) => void;
  onDelete: () => void;
};

export function CommentRow({ comment, age, isByOwner, onOpenMenu, onDelete }: Props) {
  const { t } = useTranslation();
  const { id, author, state } = comment;
  const isOwn = useCurrentUserId() === author.id;
  return (
    <Row gap={0} align="flex-end">
      <ContentTouchable
        target={{ type: "comment", id, author }}
        onOpenMenu={onOpenMenu}
        style={styles.comment}
      >
        <AuthorAvatar author={author} />
        <View style={styles.body}>
          <Row gap={6} style={styles.byline}>
            <AuthorName author={author} />
            {isByOwner && <Tag label={t("swap.comments.owner")} />}
            <AppText variant="caption" color="textMuted">
              {age}
            </AppText>
          </Row>
          <MessageBubble text={comment.text} isOutlined={state !== "visible"} />
          <ContentStateLabel state={state} />
        </View>
      </ContentTouchable>
      {isOwn && (
        <Touchable
          aria-label={t("swap.comments.delete")}
          onPress={onDelete}
          style={styles.deleteButton}
        >
          <Icon icon={TrashBinMinimalisticIcon} color="textMuted" size={18} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  comment: { flex: 1, flexDirection: "row", gap: spacing.sm },
  body: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  byline: { maxWidth: "100%" },
  deleteButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
