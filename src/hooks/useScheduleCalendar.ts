import { useMemo, useState } from "react";
import type { ScheduleFilters, SeasonSchedule } from "@/types/schedule";
import { findNextOrLastDate, getMonth } from "@/utils/calendar";
import { getTaipeiDate } from "@/utils/dateTime";
import { groupBy } from "@/utils/groupBy";
import { listScheduleGames, matchesFilters } from "@/utils/scheduleGames";
import { useDiaryEntries } from "./useDiary";
import { useFavoriteTeamId } from "./useFavoriteTeam";
import { useTodayGames } from "./useGames";
import { useNow } from "./useNow";

export type ScheduleCalendar = ReturnType<typeof useScheduleCalendar>;

/** The team filter follows the favorite team until the fan changes it. */
export function useScheduleFilters() {
  const favoriteTeamId = useFavoriteTeamId();
  const [overrides, setOverrides] = useState<Partial<ScheduleFilters>>({});
  return {
    filters: { teamId: favoriteTeamId, venueId: null, isThemeDayOnly: false, ...overrides },
    updateFilters: (changes: Partial<ScheduleFilters>) =>
      setOverrides((previous) => ({ ...previous, ...changes })),
  };
}

/** Holds the selected date, which is today at first, or the nearest game date out of season. */
export function useScheduleCalendar(schedule: SeasonSchedule, filters: ScheduleFilters) {
  const currentDate = getTaipeiDate(useNow());
  const [pickedDate, selectDate] = useState<string>();
  const gamesByDate = useGamesByDate(schedule, filters);
  const gameDates = [...gamesByDate]
    .filter(([, games]) => games.some(({ status }) => status !== "cancelled"))
    .map(([date]) => date)
    .sort();
  const months = [...new Set(schedule.entries.map(({ date }) => getMonth(date)))].sort();

  const isInSeason = months.includes(getMonth(currentDate));
  const defaultDate = isInSeason ? currentDate : findNextOrLastDate(gameDates, currentDate);
  const selectedDate = pickedDate ?? defaultDate ?? `${months[0]}-01`;
  const month = getMonth(selectedDate);

  function selectMonth(targetMonth: string): void {
    const date = [currentDate, ...gameDates].find(
      (candidate) => getMonth(candidate) === targetMonth,
    );
    selectDate(date ?? `${targetMonth}-01`);
  }

  return {
    gamesByDate,
    currentDate,
    selectedDate,
    /** Undefined if no game of the season matches `filters`. */
    nearestGameDate: findNextOrLastDate(gameDates, selectedDate),
    isInSeason,
    month,
    previousMonth: months.findLast((candidate) => candidate < month),
    nextMonth: months.find((candidate) => candidate > month),
    selectDate,
    selectMonth,
  };
}

function useGamesByDate(
  schedule: SeasonSchedule,
  { teamId, venueId, isThemeDayOnly }: ScheduleFilters,
) {
  const { data: today } = useTodayGames();
  const diaryEntries = useDiaryEntries();
  return useMemo(() => {
    const games = listScheduleGames(schedule, today, diaryEntries).filter((game) =>
      matchesFilters(game, { teamId, venueId, isThemeDayOnly }),
    );
    return groupBy(games, ({ date }) => date);
  }, [schedule, today, diaryEntries, teamId, venueId, isThemeDayOnly]);
}
