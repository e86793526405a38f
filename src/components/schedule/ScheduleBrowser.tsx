import { CalendarSearchIcon } from "@solar-icons/react-native/linear/calendar-search";
import { useTranslation } from "react-i18next";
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
};

export function ScheduleBrowser({ schedule, filters, onFiltersChange }: Props) {
  const { t } = useTranslation();
  const activeFilters = restrictFilters(filters, schedule);
  const calendar = useScheduleCalendar(schedule, activeFilters);
  const clearFilters = () =>
    onFiltersChange({ teamId: null, venueId: null, isThemeDayOnly: false });

  return (
    <>
      <FilterChips schedule={schedule} filters={activeFilters} onChange={onFiltersChange} />
      {calendar.nearestGameDate ? (
        <>
          <MonthCalendar calendar={calendar} teamId={activeFilters.teamId} />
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
