import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchNews, fetchNewsItem } from "@/services/newsService";
import { createPaginationOptions } from "@/utils/pagination";

const PERSIST_MS = 30 * 24 * 60 * 60 * 1000;

/** Newest first. */
export function useNews() {
  return useInfiniteQuery({
    queryKey: ["news", "list"],
    ...createPaginationOptions(fetchNews),
    gcTime: Infinity,
    meta: { persistMs: PERSIST_MS },
  });
}

export function useNewsItem(id: string | undefined) {
  return useQuery({
    queryKey: ["news", "item", id],
    queryFn: id ? () => fetchNewsItem(id) : skipToken,
  });
}
