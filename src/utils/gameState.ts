import type {
  GameDetail,
  GameListing,
  GameStatus,
  HalfInning,
  PitchResult,
  PlateAppearance,
  Side,
} from "@/types/games";

export const SIDES = ["away", "home"] as const;
export const OUTS_PER_HALF_INNING = 3;
export const REGULATION_INNING_COUNT = 9;

/** The league's codes for a game's `kind`. */
export const GAME_KINDS = { regularSeason: "A", playoff: "E", taiwanSeries: "C" } as const;

const STATUS_ORDER: GameStatus[] = [
  "live",
  "scheduled",
  "suspended",
  "final",
  "postponed",
  "cancelled",
];

const HIT_RESULTS: PlateAppearance["result"][] = [
  "single",
  "infield_single",
  "double",
  "ground_rule_double",
  "triple",
  "home_run",
  "inside_the_park_home_run",
];

export function hasScore({ status }: Pick<GameListing, "status">): boolean {
  return status === "live" || status === "final" || status === "suspended";
}

export function isTrailing(game: GameListing, side: Side): boolean {
  return game[`${side}_score`] < Math.max(game.away_score, game.home_score);
}

/** Returns the situation while the ball is in play: not before, after or during a delay. */
export function getActiveSituation(game: GameListing) {
  return game.status === "live" && !game.is_delayed ? game.situation : null;
}

export function isSameHalfInning(first: HalfInning, second: HalfInning): boolean {
  return first.inning === second.inning && first.half === second.half;
}

export function isHit({ result }: Pick<PlateAppearance, "result">): boolean {
  return HIT_RESULTS.includes(result);
}

/** A third out on the bases ends a plate appearance without a result. */
export function hasPlateAppearanceEnded({ result, outs }: PlateAppearance): boolean {
  return result !== null || outs >= OUTS_PER_HALF_INNING;
}

/** Returns the plate appearance in progress, or null between two batters. */
export function getCurrentPlateAppearance(game: GameDetail): PlateAppearance | null {
  const latest = game.plate_appearances.at(-1);
  if (game.status !== "live" || !latest?.batter) return null;
  return hasPlateAppearanceEnded(latest) ? null : latest;
}

/** Returns the theme color of a pitch's marker. */
export function getPitchColor(result: PitchResult | null): "ball" | "strike" | "inPlay" {
  if (result === "in_play") return "inPlay";
  return result === "ball" || result === "hit_by_pitch" ? "ball" : "strike";
}

export function findTeamSide(game: GameListing, teamId: string | null): Side | undefined {
  return SIDES.find((side) => game[`${side}_team`].id === teamId);
}

/** Orders the favorite team's game first, then live games before upcoming and finished ones. */
export function sortGames<Game extends GameListing>(
  games: readonly Game[],
  favoriteTeamId: string | null,
): Game[] {
  const getRank = (game: Game) =>
    STATUS_ORDER.indexOf(game.status) +
    (findTeamSide(game, favoriteTeamId) ? 0 : STATUS_ORDER.length);
  return [...games].sort((first, second) => getRank(first) - getRank(second));
}
