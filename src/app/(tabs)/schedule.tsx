import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet } from "react-native";
import { TodayLastUpdated } from "@/components/games/TodaySections";
import { NoSchedule } from "@/components/schedule/NoSchedule";
import { ScheduleBrowser } from "@/components/schedule/ScheduleBrowser";
import { ScheduleSkeleton } from "@/components/schedule/ScheduleSkeleton";
import { SeasonChip } from "@/components/schedule/SeasonChip";
import { QueryState } from "@/components/ui/QueryState";
import { RootHeader } from "@/components/ui/RootHeader";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useTodayPolling } from "@/hooks/useGamePolling";
import { useSchedule, useSeasons } from "@/hooks/useSchedule";
import { useScheduleFilters } from "@/hooks/useScheduleCalendar";

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const scrollRef = useRef<ScrollView>(null);
  const [pickedSeason, setPickedSeason] = useState<number | null>(null);
  const { filters, updateFilters } = useScheduleFilters();
  const seasonsQuery = useSeasons();
  const currentSeason = seasonsQuery.data?.current_season;
  const scheduleQuery = useSchedule(pickedSeason ?? currentSeason);
  useTodayPolling();

  return (
    <Screen edges={["top"]}>
      <RootHeader
        title={t("common.tabs.schedule")}
        actions={
          <SeasonChip
            seasons={seasonsQuery.data?.seasons}
            defaultSeason={currentSeason}
            value={pickedSeason}
            onChange={setPickedSeason}
          />
        }
      />
      <ScrollContent
        ref={scrollRef}
        onRefresh={() => queryClient.refetchQueries({ type: "active" })}
        contentContainerStyle={styles.content}
      >
        <TodayLastUpdated />
        <QueryState query={seasonsQuery} skeleton={<ScheduleSkeleton />}>
          {({ seasons }) =>
            seasons.length === 0 ? (
              <NoSchedule onRetry={seasonsQuery.refetch} />
            ) : (
              <QueryState query={scheduleQuery} skeleton={<ScheduleSkeleton />}>
                {(schedule) => (
                  <ScheduleBrowser
                    key={schedule.season}
                    schedule={schedule}
                    filters={filters}
                    onFiltersChange={updateFilters}
                    scrollRef={scrollRef}
                  />
                )}
              </QueryState>
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
