import { StarIcon as StarBoldIcon } from "@solar-icons/react-native/bold/star";
import { StarIcon } from "@solar-icons/react-native/linear/star";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { SelectChip } from "@/components/ui/SelectChip";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScheduleFilters, SeasonSchedule } from "@/types/schedule";
import { getTeamName } from "@/utils/gameText";

type Props = {
  schedule: SeasonSchedule;
  filters: ScheduleFilters;
  onChange: (changes: Partial<ScheduleFilters>) => void;
};

export function FilterChips({ schedule, filters, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const teamOptions = schedule.teams.map((team) => ({
    value: team.id,
    label: getTeamName(team, language),
    leading: <TeamBadge teamId={team.id} />,
  }));
  const venueOptions = schedule.venues.map(({ id, name, short_name }) => ({
    value: id,
    label: short_name[language],
    description: name[language] === short_name[language] ? undefined : name[language],
  }));

  return (
    <ChipRow bleed>
      <SelectChip
        title={t("common.team")}
        options={[{ value: null, label: t("common.allTeams") }, ...teamOptions]}
        value={filters.teamId}
        onChange={(teamId) => onChange({ teamId })}
      />
      <SelectChip
        title={t("common.venue")}
        options={[{ value: null, label: t("schedule.filters.allVenues") }, ...venueOptions]}
        value={filters.venueId}
        onChange={(venueId) => onChange({ venueId })}
      />
      <Chip
        label={t("schedule.filters.themeDays")}
        icon={filters.isThemeDayOnly ? StarBoldIcon : StarIcon}
        selected={filters.isThemeDayOnly}
        onPress={() => onChange({ isThemeDayOnly: !filters.isThemeDayOnly })}
      />
    </ChipRow>
  );
}
