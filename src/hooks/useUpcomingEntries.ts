import { getTaipeiDate } from "@/utils/dateTime";
import { useSchedule, useSeasons } from "./useSchedule";

/** Reads the newest season's schedule from today on, without the dates that will not be played. */
export function useUpcomingEntries() {
  const seasons = useSeasons();
  const schedule = useSchedule(seasons.data?.seasons[0]);
  const entries = seasons.data?.seasons.length === 0 ? [] : schedule.data?.entries;
  const today = getTaipeiDate();
  return {
    data: entries?.filter(
      ({ date, status }) => date >= today && status !== "postponed" && status !== "cancelled",
    ),
    error: seasons.error ?? schedule.error,
    refetch: (): Promise<unknown> => (schedule.isEnabled ? schedule.refetch() : seasons.refetch()),
  };
}
