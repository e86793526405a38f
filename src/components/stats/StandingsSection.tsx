import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import type { SeasonPeriod, Standings } from "@/types/stats";
import { StandingsTable } from "./StandingsTable";

export function StandingsSection({ standings }: { standings: Standings }) {
  const { t } = useTranslation();
  const [pickedPeriod, setPickedPeriod] = useState<SeasonPeriod>();
  const { tables, current_period } = standings;
  const table =
    tables.find(({ period }) => period === (pickedPeriod ?? current_period)) ?? tables[0];

  return (
    <>
      <ChipRow bleed>
        {tables.map(({ period }) => (
          <Chip
            key={period}
            label={t(`stats.periods.${period}`)}
            selected={period === table?.period}
            onPress={() => setPickedPeriod(period)}
          />
        ))}
      </ChipRow>
      {table && <StandingsTable rows={table.rows} />}
    </>
  );
}
