import type { TFunction } from "i18next";
import type { Language } from "@/types/language";
import type { StatCode, StatDefinition, StatGroup, TeamEntry } from "@/types/stats";
import { getTeamName } from "./gameText";
import { formatDecimal, formatInteger, formatRate, MISSING_VALUE } from "./numberFormat";

const RATE_STATS: StatCode[] = ["AVG", "OBP", "SLG", "FPCT"];
const TWO_DECIMAL_STATS: StatCode[] = ["ERA", "WHIP"];
/** The batting codes that have another meaning in the pitching group. */
const PITCHING_VARIANTS = ["H", "HR", "R", "BB", "SO"] as const;

export function formatStatValue(stat: StatCode, value: number | undefined): string {
  if (value === undefined) return MISSING_VALUE;
  if (RATE_STATS.includes(stat)) return formatRate(value);
  return TWO_DECIMAL_STATS.includes(stat) ? formatDecimal(value, 2) : formatInteger(value);
}

export function getStatDefinition(t: TFunction, group: StatGroup, stat: StatCode): StatDefinition {
  const variant = group === "pitching" && PITCHING_VARIANTS.find((code) => code === stat);
  const key = variant ? (`pitchingGlossary.${variant}` as const) : (`glossary.${stat}` as const);
  const name = t(`stats.${key}.name`);
  return {
    label: t("stats.columnLabel", { code: stat, name }),
    name,
    description: t(`stats.${key}.description`),
  };
}

/** A former club has only the league's Chinese name. */
export function getEntryTeamName({ team_id, team_name }: TeamEntry, language: Language): string {
  const name = { en: team_name, zh: team_name };
  return getTeamName({ id: team_id, name, short_name: name }, language);
}
