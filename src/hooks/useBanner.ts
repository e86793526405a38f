import { useQuery } from "@tanstack/react-query";
import { fetchBanner } from "@/services/adService";
import type { Banner } from "@/types/ads";
import { useIsPro } from "./useCurrentUser";

const BANNER_STALE_TIME_MS = 5 * 60_000;

/** Returns null for a Pro user, and until the banner has loaded. */
export function useBanner(): Banner | null {
  const isPro = useIsPro();
  const { data } = useQuery({
    queryKey: ["banner"],
    queryFn: fetchBanner,
    staleTime: (query) => (query.state.data ? BANNER_STALE_TIME_MS : 0),
    enabled: !isPro,
  });
  return isPro ? null : (data ?? null);
}
