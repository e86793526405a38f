import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AdBanner } from "@/components/ads/AdBanner";
import { TodayCheckIn } from "@/components/checkIns/TodayCheckIn";
import { SeasonRecap } from "@/components/diary/SeasonRecap";
import { GamesSkeleton } from "@/components/games/GamesSkeleton";
import { TodayGameLists, TodayHeadline, TodayLastUpdated } from "@/components/games/TodaySections";
import { LatestNews } from "@/components/news/LatestNews";
import { QueryState } from "@/components/ui/QueryState";
import { RootHeader } from "@/components/ui/RootHeader";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useTodayPolling } from "@/hooks/useGamePolling";
import { useTodayGames } from "@/hooks/useGames";
import { useLanguage } from "@/hooks/useLanguage";
import { formatShortDate, getTaipeiDate } from "@/utils/dateTime";

export default function TodayScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const query = useTodayGames();
  useTodayPolling();

  return (
    <Screen edges={["top"]}>
      <RootHeader
        title={t("common.tabs.today")}
        subtitle={formatShortDate(query.data?.date ?? getTaipeiDate(), language)}
      />
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
        <TodayLastUpdated />
        <QueryState query={query} skeleton={<GamesSkeleton />}>
          {(today) => (
            <>
              <TodayHeadline today={today} />
              <TodayCheckIn games={today.games} />
              <TodayGameLists today={today} />
              {today.games.length === 0 && <SeasonRecap />}
            </>
          )}
        </QueryState>
        <AdBanner />
        <LatestNews />
      </ScrollContent>
    </Screen>
  );
}
