import { queryOptions, skipToken, useQuery } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";
import { buildPersistenceOptions } from "@/services/queryClient";
import { fetchSchedule, fetchSeasons } from "@/services/scheduleService";
import { selectContent, type Snapshot } from "@/services/snapshotService";
import type { SeasonList, SeasonSchedule } from "@/types/schedule";

const PERSIST_DAYS = 365;
const PREFETCH_OPTIONS = { staleTime: 6 * millisecondsInHour };
// A season is about 100 KB, and the stored query cache must stay under 2 MB.
const PERSISTED_SEASON_COUNT = 5;

const seasonsQuery = queryOptions({
  queryKey: ["seasons"],
  queryFn: ({ client, queryKey }) =>
    fetchSeasons(client.getQueryData<Snapshot<SeasonList>>(queryKey)),
  select: selectContent<SeasonList>,
  ...buildPersistenceOptions(PERSIST_DAYS),
});

export function buildScheduleQuery(season: number | null | undefined) {
  const isRecent = season != null && new Date().getFullYear() - season < PERSISTED_SEASON_COUNT;
  return queryOptions({
    queryKey: ["schedule", season],
    queryFn: season
      ? ({ client, queryKey }) =>
          fetchSchedule(season, client.getQueryData<Snapshot<SeasonSchedule>>(queryKey))
      : skipToken,
    select: selectContent<SeasonSchedule>,
    ...(isRecent && buildPersistenceOptions(PERSIST_DAYS)),
  });
}

export function useSeasons() {
  return useQuery(seasonsQuery);
}

/** Reads a season's whole schedule. The query stays pending until `season` is known. */
export function useSchedule(season: number | null | undefined) {
  return useQuery(buildScheduleQuery(season));
}

/** Keeps the current season on the phone, so that a fan without signal can pick a diary's game. */
export function useSchedulePrefetch(): void {
  const { data } = useQuery({ ...seasonsQuery, ...PREFETCH_OPTIONS });
  useQuery({
    ...buildScheduleQuery(data?.current_season),
    ...PREFETCH_OPTIONS,
    notifyOnChangeProps: [],
  });
}
