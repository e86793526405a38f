import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { QueryState } from "@/components/ui/QueryState";
import { useLeaderboards } from "@/hooks/useStats";
import type { StatGroup } from "@/types/stats";
import { Leaderboard } from "./Leaderboard";
import { NoSeasonStats } from "./NoSeasonStats";

const GROUPS = ["batting", "pitching"] as const;

type Props = { season: number; group: StatGroup; onGroupChange: (group: StatGroup) => void };

export function LeadersSection({ season, group, onGroupChange }: Props) {
  const { t } = useTranslation();
  const query = useLeaderboards(season);
  if (query.data?.tables.length === 0) return <NoSeasonStats season={season} />;

  return (
    <>
      <ChipRow bleed>
        {GROUPS.map((option) => (
          <Chip
            key={option}
            label={t(`stats.playerGroups.${option}`)}
            selected={option === group}
            onPress={() => onGroupChange(option)}
          />
        ))}
      </ChipRow>
      <QueryState query={query}>
        {({ tables }) =>
          tables
            .filter((table) => table.group === group)
            .map((table) => <Leaderboard key={table.stat} table={table} />)
        }
      </QueryState>
    </>
  );
}
