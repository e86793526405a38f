import type { TFunction } from "i18next";
import type { PlateAppearance, PlayEvent, ScoringPlay } from "@/types/games";
import type { Language } from "@/types/language";
import { isHit, OUTS_PER_HALF_INNING } from "./gameState";

/** The league ends every clause with this mark. A plain pitch has one clause. */
const LEAGUE_CLAUSE_END = "。";

type BattingResult = Pick<PlateAppearance, "result" | "direction">;

/** `Groundout to short`, or null for a plate appearance that has no result. */
export function describeResult(t: TFunction, { result, direction }: BattingResult): string | null {
  if (result === null) return null;
  const resultText = t(`plays.results.${result}`);
  // An error's `direction` is the fielder who made it, not where the ball went.
  if (direction === null || result === "reached_on_error") return resultText;
  return t("plays.resultWithDirection", {
    result: resultText,
    direction: t(`plays.directions.${direction}`),
  });
}

/** `周柏宇 · Double to left field, 2 runs score` */
export function describeScoringPlay(t: TFunction, play: ScoringPlay): string {
  const runs = t("plays.runsScored", { count: play.runs_scored });
  return [describeScoringCause(t, play), runs].filter(Boolean).join(t("games.separator"));
}

function describeScoringCause(t: TFunction, play: ScoringPlay): string | null {
  const result = describeResult(t, play);
  if (result && play.batter) return t("plays.batterResult", { batter: play.batter.name, result });
  if (play.runner_play) return t(`plays.runnerPlays.${play.runner_play}`);
  return play.kind === "balk" ? t("plays.events.balk") : result;
}

/** Returns the line under the batter's name. It omits the kind of a hit, which has its own tag. */
export function summarizePlateAppearance(t: TFunction, appearance: PlateAppearance): string {
  const pitchCount = appearance.events.filter(({ kind }) => kind === "pitch").length;
  return [
    describeOutcome(t, appearance),
    appearance.runs_scored > 0 && t("plays.runCount", { count: appearance.runs_scored }),
    pitchCount > 0 && t("plays.pitchCount", { count: pitchCount }),
  ]
    .filter(Boolean)
    .join(" · ");
}

function describeOutcome(t: TFunction, appearance: PlateAppearance): string | null {
  const { result, direction, outs } = appearance;
  if (result === null) return outs >= OUTS_PER_HALF_INNING ? t("plays.endedOnBases") : null;
  if (!isHit(appearance)) return describeResult(t, appearance);
  return direction && t("plays.direction", { direction: t(`plays.directions.${direction}`) });
}

export function describeEvent(t: TFunction, event: PlayEvent): string {
  if (event.kind === "pitch" && event.pitch_result) return t(`plays.pitches.${event.pitch_result}`);
  if (event.kind === "other" && event.runner_play) {
    return t(`plays.runnerPlays.${event.runner_play}`);
  }
  // Scorers sometimes enter a walk or a strikeout in a row of its own, after the pitch.
  if (event.kind === "other" && event.result) return t(`plays.results.${event.result}`);
  const isPitchingChange = event.substitutions.some(({ kind }) => kind === "pitcher");
  return isPitchingChange ? t("plays.pitchingChange") : t(`plays.events.${event.kind}`);
}

/** Returns what else happened in `event`: the league's own words in Chinese, its codes in English. */
export function describeEventDetail(t: TFunction, event: PlayEvent, language: Language): string {
  if (event.substitutions.length > 0) {
    return event.substitutions.map((change) => describeSubstitution(t, change)).join("\n");
  }
  if (language === "zh") {
    const clauseCount = event.text
      .split(LEAGUE_CLAUSE_END)
      .filter((clause) => clause.trim()).length;
    return clauseCount > 1 || event.kind === "other" ? event.text : "";
  }
  return [
    event.kind !== "other" && event.runner_play && t(`plays.runnerPlays.${event.runner_play}`),
    event.runs_scored > 0 && t("plays.runsScored", { count: event.runs_scored }),
  ]
    .filter(Boolean)
    .join(t("games.separator"));
}

function describeSubstitution(t: TFunction, change: PlayEvent["substitutions"][number]): string {
  const { kind, player_name: player, replaced_player_name: replaced, position } = change;
  if (kind === "position_change" && position) {
    return t("plays.substitutions.position_change", {
      player,
      position: t(`plays.positions.${position}`),
    });
  }
  if (kind === "position_change" || replaced === null) return player;
  return t(`plays.substitutions.${kind}`, { player, replaced });
}
