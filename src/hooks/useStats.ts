import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { buildPersistenceOptions, queryClient } from "@/services/queryClient";
import { fetchLeaderboards, fetchStandings, fetchTeamStats } from "@/services/statsService";

const PERSIST_DAYS = 30;

/** A tab stays mounted, so `enabled` makes a stale query refetch when the fan returns to it. */
function useStatsQuery<Data>(
  resource: string,
  season: number | null,
  queryFn: () => Promise<Data>,
) {
  return useQuery({
    queryKey: ["stats", resource, season],
    queryFn,
    enabled: useIsFocused(),
    ...buildPersistenceOptions(PERSIST_DAYS),
  });
}

/** A null `season` selects the latest season in which a game has been played. */
export function useStandings(season: number | null) {
  return useStatsQuery("standings", season, () => fetchStandings(season));
}

export function useTeamStats(season: number) {
  return useStatsQuery("teams", season, () => fetchTeamStats(season));
}

export function useLeaderboards(season: number) {
  return useStatsQuery("leaderboards", season, () => fetchLeaderboards(season));
}

export function refreshStats(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["stats"] });
}
