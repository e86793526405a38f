import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ErrorState } from "./ErrorState";
import { SkeletonRows } from "./Skeleton";

type Props<Data> = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even after a failed refetch; without data, its error or `skeleton`. */
export function QueryState<Data>({ query, skeleton = <SkeletonRows />, children }: Props<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (query.error || !isOnline) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
