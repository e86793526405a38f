import type { NewsItem, NewsPage } from "@/types/news";
import { apiClient } from "./apiClient";

export async function fetchNews(cursor: string | null): Promise<NewsPage> {
  return (await apiClient.get<NewsPage>("/news", { params: { cursor } })).data;
}

/** `id` can come from a deep link, so it is escaped. */
export async function fetchNewsItem(id: string): Promise<NewsItem> {
  return (await apiClient.get<NewsItem>(`/news/${encodeURIComponent(id)}`)).data;
}
