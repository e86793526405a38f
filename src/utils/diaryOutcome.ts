import type { AttendanceRecord, DiaryEntry, DiaryOutcome } from "@/types/diary";

export function getOutcome({
  game,
  supported_team_id,
}: Pick<DiaryEntry, "game" | "supported_team_id">): DiaryOutcome {
  const isHome = supported_team_id === game.home_team_id;
  const isAway = supported_team_id === game.away_team_id;
  if (game.status !== "final" || !(isHome || isAway)) return "none";
  if (game.home_score === game.away_score) return "tie";
  const hasHomeWon = game.home_score > game.away_score;
  return hasHomeWon === isHome ? "win" : "loss";
}

/** Keeps one entry per game, in order: the first that has an outcome, or else the first. */
export function deduplicateByGame(entries: readonly DiaryEntry[]): DiaryEntry[] {
  const entriesByGameId = new Map<string, DiaryEntry>();
  for (const entry of entries) {
    const kept = entriesByGameId.get(entry.game.id);
    if (!kept || (getOutcome(kept) === "none" && getOutcome(entry) !== "none")) {
      entriesByGameId.set(entry.game.id, entry);
    }
  }
  return [...entriesByGameId.values()];
}

export function calculateRecord(entries: readonly DiaryEntry[]): AttendanceRecord {
  const outcomes = deduplicateByGame(entries).map(getOutcome);
  const countOutcome = (expected: DiaryOutcome) =>
    outcomes.filter((outcome) => outcome === expected).length;
  const wins = countOutcome("win");
  const losses = countOutcome("loss");
  return {
    gameCount: outcomes.length,
    wins,
    losses,
    ties: countOutcome("tie"),
    winRate: wins + losses > 0 ? wins / (wins + losses) : null,
  };
}
