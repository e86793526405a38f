import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { AuthorName } from "@/components/community/AuthorName";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { ReviewItem, ReviewQueueName } from "@/types/moderation";
import { formatMonthDay } from "@/utils/dateTime";
import { ContextSheet } from "./ContextSheet";
import { DecisionButtons } from "./DecisionButtons";
import { QuotedText } from "./QuotedText";

type Props = { item: ReviewItem; queueName: ReviewQueueName; age: string };

export function ReviewCard({ item, queueName, age }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isContextOpen, setIsContextOpen] = useState(false);
  const hasContext = item.text !== null && ["message", "comment"].includes(item.target_type);
  const reasons = item.reasons.map(
    ({ reason, count }) => `${t(`community.reasons.${reason}`)} ×${count}`,
  );
  return (
    <Card role="article" style={styles.card}>
      <Row justify="space-between" style={styles.wrap}>
        {queueName === "held" ? (
          <Tag label={t("moderator.item.heldByFilter")} />
        ) : (
          <ReportCountTag item={item} />
        )}
        <AppText variant="caption" color="textMuted">
          {t(`moderator.locations.${item.location}`)} · {age}
        </AppText>
      </Row>
      <Row>
        <AuthorAvatar author={item.author} size={24} />
        <AuthorName bold author={item.author} />
        {hasContext && (
          <Button
            small
            variant="link"
            label={t("moderator.item.showContext")}
            onPress={() => setIsContextOpen(true)}
            style={styles.contextButton}
          />
        )}
      </Row>
      {item.author_suspended_until && (
        <Tag
          tone="neutral"
          label={t("moderator.item.suspendedUntil", {
            date: formatMonthDay(item.author_suspended_until, language),
          })}
        />
      )}
      <QuotedText text={item.text ?? t("moderator.item.removed")} muted={item.text === null} />
      {item.reported_text !== null && (
        <QuotedText text={item.reported_text} caption={t("moderator.item.asReported")} />
      )}
      {item.photos.length > 0 && <PhotoGrid photos={item.photos} />}
      {reasons.length > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {reasons.join(" · ")}
        </AppText>
      )}
      <DecisionButtons item={item} queueName={queueName} />
      {isContextOpen && <ContextSheet item={item} onClose={() => setIsContextOpen(false)} />}
    </Card>
  );
}

function ReportCountTag({ item }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const count = item.reasons.reduce((sum, reason) => sum + reason.count, 0);
  const suffix = item.state === "hidden" ? ` · ${t("moderator.item.hiddenForNow")}` : "";
  return <Tag tone="danger" label={t("moderator.item.reportCount", { count }) + suffix} />;
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.md },
  wrap: { flexWrap: "wrap" },
  contextButton: { marginLeft: "auto", marginRight: -spacing.md, marginVertical: -10 },
});
