import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SeasonChip } from "@/components/schedule/SeasonChip";
import { LeaderCards } from "@/components/stats/LeaderCards";
import { LeadersSection } from "@/components/stats/LeadersSection";
import { StandingsSection } from "@/components/stats/StandingsSection";
import { type RenderSeason, StatsPage } from "@/components/stats/StatsPage";
import { TeamStatsSection } from "@/components/stats/TeamStatsSection";
import { RootHeader } from "@/components/ui/RootHeader";
import { Screen } from "@/components/ui/Screen";
import { SwipeTabs } from "@/components/ui/SwipeTabs";
import { useStandings } from "@/hooks/useStats";
import type { StatGroup } from "@/types/stats";

type TabKey = "standings" | "teams" | "leaders";

export default function StatsScreen() {
  const { t } = useTranslation();
  const [activeKey, setActiveKey] = useState<TabKey>("standings");
  const [pickedSeason, setPickedSeason] = useState<number | null>(null);
  const [leaderGroup, setLeaderGroup] = useState<StatGroup>("batting");
  const { data: latestStandings } = useStandings(null);

  function openLeaders(group: StatGroup): void {
    setLeaderGroup(group);
    setActiveKey("leaders");
  }

  function buildTab(key: TabKey, renderSeason: RenderSeason) {
    const content = <StatsPage pickedSeason={pickedSeason}>{renderSeason}</StatsPage>;
    return { key, title: t(`stats.tabs.${key}`), content };
  }

  const tabs = [
    buildTab("standings", (season, standings) => (
      <>
        <StandingsSection key={season} standings={standings} />
        <LeaderCards season={season} onOpen={openLeaders} />
      </>
    )),
    buildTab("teams", (season) => <TeamStatsSection season={season} />),
    buildTab("leaders", (season) => (
      <LeadersSection season={season} group={leaderGroup} onGroupChange={setLeaderGroup} />
    )),
  ];

  return (
    <Screen edges={["top"]}>
      <RootHeader
        title={t("common.tabs.stats")}
        actions={
          <SeasonChip
            seasons={latestStandings?.seasons}
            defaultSeason={latestStandings?.season}
            value={pickedSeason}
            onChange={setPickedSeason}
          />
        }
      />
      <SwipeTabs tabs={tabs} activeKey={activeKey} onChange={setActiveKey} />
    </Screen>
  );
}
