import { RankingIcon } from "@solar-icons/react-native/bold/ranking";
import { HistoryIcon } from "@solar-icons/react-native/linear/history";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SkeletonChips, SkeletonRows } from "@/components/ui/Skeleton";
import { TEAMS } from "@/constants/teams";
import { useSeasons } from "@/hooks/useSchedule";
import { refreshStats, useStandings } from "@/hooks/useStats";
import type { Standings } from "@/types/stats";

export type RenderSeason = (season: number, standings: Standings) => ReactNode;

type Props = { pickedSeason: number | null; children: RenderSeason };

/** The body of one tab. The standings resolve the season, so that all tabs show the same one. */
export function StatsPage({ pickedSeason, children }: Props) {
  const { t } = useTranslation();
  const query = useStandings(pickedSeason);
  const season = query.data?.season;
  const currentSeason = useSeasons().data?.current_season;
  const isBeforeOpeningDay =
    pickedSeason === null && season && currentSeason && season < currentSeason;

  return (
    <ScrollContent onRefresh={refreshStats}>
      <LastUpdatedStrip updatedAt={query.data?.updated_at} isStale={query.isError} />
      {isBeforeOpeningDay && (
        <NoticeStrip
          icon={HistoryIcon}
          tone="accent"
          message={t("stats.lastSeason", { season, currentSeason })}
        />
      )}
      <QueryState query={query} skeleton={<StatsSkeleton />}>
        {(standings) =>
          standings.season === null ? (
            <EmptyState
              icon={RankingIcon}
              title={t("stats.empty.title")}
              message={t("stats.empty.message")}
              action={{
                label: t("stats.empty.action"),
                onPress: () => router.navigate("/schedule"),
              }}
            />
          ) : (
            children(standings.season, standings)
          )
        }
      </QueryState>
    </ScrollContent>
  );
}

function StatsSkeleton() {
  return (
    <>
      <SkeletonChips />
      <SkeletonRows count={TEAMS.length} />
    </>
  );
}
