import { DocumentTextIcon } from "@solar-icons/react-native/bold/document-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { PagedList } from "@/components/ui/PagedList";
import { QueryState } from "@/components/ui/QueryState";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { useNews, useNewsItem } from "@/hooks/useNews";
import { hasErrorCode } from "@/services/apiError";
import type { NewsItem } from "@/types/news";
import { goBack } from "@/utils/navigation";
import { NewsCard } from "./NewsCard";

/** Lists the news, newest first, below the item `featuredId`, which may be on any page. */
export function NewsList({ featuredId }: { featuredId: string | undefined }) {
  const { t } = useTranslation();
  const query = useNews();
  const featuredQuery = useNewsItem(featuredId);

  function orderItems(items: NewsItem[]): NewsItem[] {
    const featuredItem = featuredQuery.data ?? items.find(({ id }) => id === featuredId);
    if (!featuredItem) return items;
    return [featuredItem, ...items.filter(({ id }) => id !== featuredItem.id)];
  }

  return (
    <>
      <LastUpdatedStrip
        updatedAt={query.dataUpdatedAt}
        isStale={query.isRefetchError}
        style={styles.inset}
      />
      {hasErrorCode(featuredQuery.error, "not_found") && (
        <NoticeStrip message={t("news.missingItem")} style={styles.inset} />
      )}
      <QueryState query={query} skeleton={<SkeletonRows style={styles.inset} />}>
        {(items) => (
          <PagedList
            query={query}
            data={orderItems(items)}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <NewsCard item={item} isFeatured={item.id === featuredId} />}
            ListEmptyComponent={
              <EmptyState
                icon={DocumentTextIcon}
                title={t("news.empty.title")}
                message={t("news.empty.message")}
                action={{ label: t("news.empty.action"), onPress: goBack }}
              />
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
