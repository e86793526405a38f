import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { fetchNews, fetchNewsItem } from "@/services/newsService";
import { buildPersistenceOptions } from "@/services/queryClient";
import type { NewsItem } from "@/types/news";
import { createPaginationOptions } from "@/utils/pagination";

const PERSIST_DAYS = 30;

/** Only the first page is kept: a kept list would grow, and each refetch requests all its pages. */
const firstPageQuery = queryOptions({
  queryKey: ["news", "first-page"],
  queryFn: () => fetchNews(null),
  ...buildPersistenceOptions(PERSIST_DAYS),
});

export function useLatestNews(): NewsItem[] {
  return useQuery(firstPageQuery).data?.items ?? [];
}

/** Newest first. Starts from the stored first page, so it opens offline too. */
export function useNews() {
  const firstPage = useQueryClient().getQueryState(firstPageQuery.queryKey);
  return useInfiniteQuery({
    queryKey: ["news", "list"],
    ...createPaginationOptions(fetchNews),
    initialData: firstPage?.data && { pages: [firstPage.data], pageParams: [null] },
    initialDataUpdatedAt: firstPage?.dataUpdatedAt,
  });
}

export function useNewsItem(id: string | undefined) {
  return useQuery({
    queryKey: ["news", "item", id],
    queryFn: id ? () => fetchNewsItem(id) : skipToken,
  });
}
