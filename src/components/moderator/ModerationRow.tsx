import { ShieldCheckIcon } from "@solar-icons/react-native/linear/shield-check";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useReviewCounts } from "@/hooks/useModerator";

export function ModerationRow() {
  const { t } = useTranslation();
  const { data: counts } = useReviewCounts();
  const count = counts ? counts.reported_count + counts.held_count : 0;
  return (
    <ListRow
      icon={ShieldCheckIcon}
      title={t("moderator.title")}
      aria-label={count > 0 ? t("moderator.titleWithCount", { count }) : undefined}
      trailing={count > 0 && <Tag label={String(count)} />}
      onPress={() => router.push("/moderation")}
    />
  );
}
