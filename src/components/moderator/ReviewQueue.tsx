import { ShieldCheckIcon } from "@solar-icons/react-native/bold/shield-check";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/constants/theme";
import { useRefreshModeration, useReviewQueue } from "@/hooks/useModerator";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { ReviewItem, ReviewQueueName } from "@/types/moderation";
import { ReviewCard } from "./ReviewCard";

export function ReviewQueue({ name }: { name: ReviewQueueName }) {
  const { t } = useTranslation();
  const formatAge = useRelativeTime();
  const query = useReviewQueue(name);
  const refreshModeration = useRefreshModeration();

  function renderItems(items: ReviewItem[]) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={ShieldCheckIcon}
          tone="success"
          title={t(`moderator.empty.${name}.title`)}
          message={t(`moderator.empty.${name}.message`)}
        />
      );
    }
    return items.map((item) => (
      <ReviewCard
        key={`${item.target_type}-${item.target_id}`}
        item={item}
        queueName={name}
        age={formatAge(item.queued_at)}
      />
    ));
  }

  return (
    <ScrollContent onRefresh={refreshModeration}>
      <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isError} />
      <QueryState query={query} skeleton={<ReviewSkeleton />}>
        {renderItems}
      </QueryState>
    </ScrollContent>
  );
}

function ReviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} radius={radii.card} />
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}
