import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { AuthorName } from "@/components/community/AuthorName";
import { AppText } from "@/components/ui/AppText";
import { QueryState } from "@/components/ui/QueryState";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { Tag } from "@/components/ui/Tag";
import { colors, spacing } from "@/constants/theme";
import { useReviewContext } from "@/hooks/useModerator";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { ContextEntry, ReviewItem } from "@/types/moderation";

/** The conversation around a message or comment under review. */
export function ContextSheet({ item, onClose }: { item: ReviewItem; onClose: () => void }) {
  const { t } = useTranslation();
  const query = useReviewContext(item);
  return (
    <Sheet visible padded={false} title={t("moderator.item.contextTitle")} onClose={onClose}>
      <View>
        <QueryState query={query} skeleton={<SkeletonRows count={4} />}>
          {(entries) =>
            entries.map((entry) => (
              <ContextRow
                key={entry.id}
                entry={entry}
                isUnderReview={entry.id === item.target_id}
              />
            ))
          }
        </QueryState>
      </View>
    </Sheet>
  );
}

function ContextRow({ entry, isUnderReview }: { entry: ContextEntry; isUnderReview: boolean }) {
  const { t } = useTranslation();
  const formatAge = useRelativeTime();
  return (
    <Row
      accessible
      aria-selected={isUnderReview}
      align="flex-start"
      style={[styles.row, isUnderReview && styles.underReview]}
    >
      <AuthorAvatar author={entry.author} size={28} />
      <View style={styles.body}>
        <Row gap={6}>
          <AuthorName author={entry.author} />
          <AppText variant="caption" color="textSecondary">
            {formatAge(entry.created_at)}
          </AppText>
          {entry.state !== "visible" && (
            <Tag tone="neutral" label={t(`moderator.states.${entry.state}`)} />
          )}
        </Row>
        <AppText color={entry.text === null ? "textMuted" : "text"}>
          {entry.text ?? t("moderator.item.removed")}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: spacing.xs,
    borderLeftColor: "transparent",
  },
  underReview: { borderLeftColor: colors.accent, backgroundColor: colors.accentSurface },
  body: { flex: 1, gap: spacing.xxs },
});
