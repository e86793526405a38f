import { CalendarSearchIcon } from "@solar-icons/react-native/bold/calendar-search";
import { type RefObject, useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { EmptyState } from "@/components/ui/EmptyState";
import { useScheduleCalendar } from "@/hooks/useScheduleCalendar";
import type { ScheduleFilters, SeasonSchedule } from "@/types/schedule";
import { restrictFilters } from "@/utils/scheduleGames";
import { FilterChips } from "./FilterChips";
import { MonthCalendar } from "./MonthCalendar";
import { SelectedDayGames } from "./SelectedDayGames";

type Props = {
  schedule: SeasonSchedule;
  filters: ScheduleFilters;
  onFiltersChange: (changes: Partial<ScheduleFilters>) => void;
  scrollRef: RefObject<ScrollView | null>;
};

export function ScheduleBrowser({ schedule, filters, onFiltersChange, scrollRef }: Props) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const activeFilters = restrictFilters(filters, schedule);
  const calendar = useScheduleCalendar(schedule, activeFilters);
  const { selectDate } = calendar;
  const clearFilters = () =>
    onFiltersChange({ teamId: null, venueId: null, isThemeDayOnly: false });

  // A day's games can be below the visible area. They are laid out by the next frame.
  const showDayGames = useCallback(
    (date: string) => {
      selectDate(date);
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }));
    },
    [selectDate, scrollRef, isMotionReduced],
  );

  return (
    <>
      <FilterChips schedule={schedule} filters={activeFilters} onChange={onFiltersChange} />
      {calendar.nearestGameDate ? (
        <>
          <MonthCalendar
            calendar={calendar}
            teamId={activeFilters.teamId}
            onDayPress={showDayGames}
          />
          <SelectedDayGames
            date={calendar.selectedDate}
            games={calendar.gamesByDate.get(calendar.selectedDate)}
            nearestGameDate={calendar.nearestGameDate}
            onSelectDate={calendar.selectDate}
          />
        </>
      ) : (
        <EmptyState
          icon={CalendarSearchIcon}
          title={t("schedule.noMatches.title")}
          message={t("schedule.noMatches.message", { season: schedule.season })}
          action={{ label: t("schedule.noMatches.action"), onPress: clearFilters }}
        />
      )}
    </>
  );
}
