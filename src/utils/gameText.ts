import { enUS } from "date-fns/locale/en-US";
import type { TFunction } from "i18next";
import { TEAMS } from "@/constants/teams";
import type {
  GameListing,
  GameSituation,
  GameSummary,
  HalfInning,
  TeamRecord,
  TeamSummary,
} from "@/types/games";
import type { Language } from "@/types/language";
import { formatTime } from "./dateTime";
import {
  GAME_KINDS,
  getActiveSituation,
  hasScore,
  OUTS_PER_HALF_INNING,
  REGULATION_INNING_COUNT,
} from "./gameState";

const BASE_NAMES = ["first", "second", "third"] as const;

/** Returns the bundled name of a current club, or the server's name for a former one. */
export function getTeamName(team: TeamSummary, language: Language): string {
  return (TEAMS.find(({ id }) => id === team.id)?.name ?? team.short_name)[language];
}

/** `27-18`, or `27-18-1` with a tie. */
export function formatRecord({ wins, losses, ties }: TeamRecord): string {
  return ties > 0 ? `${wins}-${losses}-${ties}` : `${wins}-${losses}`;
}

/** `Game 301` or `Taiwan Series G4` */
export function formatGameNumber(
  t: TFunction,
  { kind, number }: Pick<GameSummary, "kind" | "number">,
): string {
  if (kind === GAME_KINDS.taiwanSeries) return t("games.kind.series", { number });
  return t(kind === GAME_KINDS.playoff ? "games.kind.playoff" : "games.kind.regular", { number });
}

function getInningValues(inning: number) {
  return { inning, ordinal: enUS.localize.ordinalNumber(inning) };
}

/** `7th` or `7局` */
export function formatInning(t: TFunction, inning: number): string {
  return t("games.inning.number", getInningValues(inning));
}

/** `Bottom 7th` or `7局下` */
export function formatHalfInning(t: TFunction, { inning, half }: HalfInning): string {
  return t(`games.inning.${half}`, getInningValues(inning));
}

/** `Bot 7th`, or `End 7th` after the third out. */
export function formatSituationInning(t: TFunction, { inning, half, outs }: GameSituation): string {
  const phase = outs < OUTS_PER_HALF_INNING ? "playing" : "ended";
  return t(`games.inning.${phase}.${half}`, getInningValues(inning));
}

/** `18:35` before the game, then a status such as `Delayed` or `Final/11`. */
export function describeStatus(t: TFunction, game: GameListing): string {
  if (game.status === "scheduled") return formatTime(game.start_time);
  if (game.status === "live" && game.is_delayed) return t("games.status.delayed");
  const inning = game.situation?.inning ?? REGULATION_INNING_COUNT;
  if (game.status === "final" && inning !== REGULATION_INNING_COUNT) {
    return t("games.status.finalInInning", { inning });
  }
  return t(`games.status.${game.status}`);
}

function describeSituation(t: TFunction, situation: GameSituation): string[] {
  if (situation.outs >= OUTS_PER_HALF_INNING) return [formatSituationInning(t, situation)];
  const bases = BASE_NAMES.filter((base) => situation.bases[base]).map((base) =>
    t(`games.spoken.${base}`),
  );
  return [
    formatHalfInning(t, situation),
    t("games.outs", { count: situation.outs }),
    bases.length > 0
      ? t("games.spoken.runners", { count: bases.length, bases: bases.join(t("games.spoken.and")) })
      : t("games.spoken.basesEmpty"),
  ];
}

/** Returns the scoreboard as one sentence, for screen readers. */
export function describeGame(t: TFunction, game: GameListing, language: Language): string {
  const away = getTeamName(game.away_team, language);
  const home = getTeamName(game.home_team, language);
  const teams = hasScore(game)
    ? [`${away} ${game.away_score}`, `${home} ${game.home_score}`]
    : [t("games.spoken.matchup", { away, home })];
  const situation = getActiveSituation(game);
  const state = situation ? describeSituation(t, situation) : [describeStatus(t, game)];
  return [...teams, ...state, game.venue.short_name[language], game.theme_day]
    .filter(Boolean)
    .join(t("games.separator"));
}
