import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/ui/SelectChip";

type Props = {
  seasons: readonly number[] | undefined;
  defaultSeason: number | null | undefined;
  /** Null selects `defaultSeason`, and follows it when a new season starts. */
  value: number | null;
  onChange: (season: number | null) => void;
};

export function SeasonChip({ seasons, defaultSeason, value, onChange }: Props) {
  const { t } = useTranslation();
  if (!seasons?.length) return null;
  const options = seasons.map((season) => ({
    value: season === defaultSeason ? null : season,
    label: String(season),
  }));
  return (
    <SelectChip title={t("common.season")} options={options} value={value} onChange={onChange} />
  );
}
