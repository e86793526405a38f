import type { InfiniteData } from "@tanstack/react-query";

type Page<Item> = { items: Item[]; next_cursor: string | null };

/** Returns the `useInfiniteQuery` options of a cursor-paginated list. `data` is the flat list. */
export function createPaginationOptions<Item>(
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
) {
  return {
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page: Page<Item>) => page.next_cursor,
    select: flattenPages<Item>,
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
