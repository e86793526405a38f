import { useTranslation } from "react-i18next";
import { ChipRow } from "@/components/ui/ChipRow";
import { SelectChip } from "@/components/ui/SelectChip";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TEAMS } from "@/constants/teams";
import type { GamePickerState } from "@/hooks/useGamePicker";
import { useLanguage } from "@/hooks/useLanguage";
import { formatMonth } from "@/utils/dateTime";

export function GamePickerFilters({ picker }: { picker: GamePickerState }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { filter, updateFilter, seasons, monthStarts } = picker;
  if (seasons.length === 0) return null;

  return (
    <ChipRow>
      <SelectChip
        title={t("common.season")}
        options={seasons.map((value) => ({ value, label: String(value) }))}
        value={filter.season}
        onChange={(season) => updateFilter({ season, monthStart: null })}
      />
      <SelectChip
        title={t("common.team")}
        options={[
          { value: null, label: t("common.allTeams") },
          ...TEAMS.map(({ id, name }) => ({
            value: id,
            label: name[language],
            leading: <TeamBadge teamId={id} />,
          })),
        ]}
        value={filter.teamId}
        onChange={(teamId) => updateFilter({ teamId })}
      />
      <SelectChip
        title={t("diary.picker.month")}
        options={[
          { value: null, label: t("diary.picker.allMonths") },
          ...monthStarts.map((value) => ({ value, label: formatMonth(value, language) })),
        ]}
        value={filter.monthStart}
        onChange={(monthStart) => updateFilter({ monthStart })}
      />
    </ChipRow>
  );
}
