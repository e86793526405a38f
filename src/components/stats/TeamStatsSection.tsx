import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { QueryState } from "@/components/ui/QueryState";
import { SelectChip } from "@/components/ui/SelectChip";
import { useTeamStats } from "@/hooks/useStats";
import type { SeasonPeriod, StatGroup } from "@/types/stats";
import { FavoriteRanksCard } from "./FavoriteRanksCard";
import { NoSeasonStats } from "./NoSeasonStats";
import { SortableTable } from "./SortableTable";

const GROUPS = ["batting", "pitching", "fielding"] as const;

export function TeamStatsSection({ season }: { season: number }) {
  const { t } = useTranslation();
  const query = useTeamStats(season);
  const [group, setGroup] = useState<StatGroup>("batting");
  const [pickedPeriod, setPickedPeriod] = useState<SeasonPeriod>("full_year");
  if (query.data?.tables.length === 0) return <NoSeasonStats season={season} />;

  const groupTables = query.data?.tables.filter((table) => table.group === group) ?? [];
  const table = groupTables.find(({ period }) => period === pickedPeriod) ?? groupTables[0];
  const periodOptions = groupTables.map(({ period }) => ({
    value: period,
    label: t(`stats.periods.${period}`),
  }));

  return (
    <>
      <ChipRow bleed>
        {GROUPS.map((option) => (
          <Chip
            key={option}
            label={t(`stats.groups.${option}`)}
            selected={option === group}
            onPress={() => setGroup(option)}
          />
        ))}
        {table && (
          <SelectChip
            title={t("stats.period")}
            options={periodOptions}
            value={table.period}
            onChange={setPickedPeriod}
          />
        )}
      </ChipRow>
      <QueryState query={query}>
        {() =>
          table && (
            <>
              <SortableTable key={group} table={table} />
              <FavoriteRanksCard table={table} />
            </>
          )
        }
      </QueryState>
    </>
  );
}
