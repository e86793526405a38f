/** Statistics of a diary. Every `entries` parameter is ordered newest first. */
import type { AttendanceRecord, DiaryEntry, DiaryOutcome } from "@/types/diary";
import type { VenueSummary } from "@/types/games";
import type { SeasonSchedule } from "@/types/schedule";
import { listDiaryGames } from "./diaryGames";
import { getMonthStart } from "./diaryList";
import { calculateRecord, deduplicateByGame, getOutcome } from "./diaryOutcome";
import { GAME_KINDS } from "./gameState";
import { groupBy } from "./groupBy";

export type GameResult = Exclude<DiaryOutcome, "none">;

export type RecordSplit<Subject> = { subject: Subject; record: AttendanceRecord };

export type Streak = { result: Exclude<GameResult, "tie">; length: number };

export type Spending = {
  totalTwd: number;
  /** The mean of the entries that have an amount. */
  averageTwd: number;
  /** The months that have an entry, oldest first. */
  months: { monthStart: string; totalTwd: number }[];
};

/** Returns the supported team's opponent, or null if the supported team did not play. */
export function getOpponentId({
  game,
  supported_team_id,
}: Pick<DiaryEntry, "game" | "supported_team_id">): string | null {
  if (supported_team_id === game.home_team_id) return game.away_team_id;
  return supported_team_id === game.away_team_id ? game.home_team_id : null;
}

/** Returns the team that the fan saw play most often as its supporter. */
export function findMainTeamId(entries: readonly DiaryEntry[]): string | null {
  const [mostAttended] = splitRecord(entries, (entry) =>
    getOpponentId(entry) ? [entry.supported_team_id] : [],
  );
  return mostAttended?.subject ?? null;
}

/** Returns one result for each game that has one, newest first. */
export function listResults(entries: readonly DiaryEntry[]): GameResult[] {
  return deduplicateByGame(entries)
    .map(getOutcome)
    .filter((outcome) => outcome !== "none");
}

/** Returns the streaks, newest first. A tie neither extends nor ends one. */
export function listStreaks(entries: readonly DiaryEntry[]): Streak[] {
  const streaks: Streak[] = [];
  for (const result of listResults(entries)) {
    if (result === "tie") continue;
    const streak = streaks.at(-1);
    if (streak?.result === result) streak.length += 1;
    else streaks.push({ result, length: 1 });
  }
  return streaks;
}

export function getLongestStreakLength(
  streaks: readonly Streak[],
  result: Streak["result"],
): number {
  return Math.max(
    0,
    ...streaks.filter((streak) => streak.result === result).map(({ length }) => length),
  );
}

export function splitRecordByOpponent(entries: readonly DiaryEntry[]): RecordSplit<string>[] {
  return splitRecord(entries, (entry) => [getOpponentId(entry)].filter((id) => id !== null));
}

export function splitRecordByVenue(entries: readonly DiaryEntry[]): RecordSplit<VenueSummary>[] {
  const venuesById = new Map(entries.map(({ game }) => [game.venue.id, game.venue]));
  return splitRecord(entries, ({ game }) => [venuesById.get(game.venue.id) ?? game.venue]);
}

export function splitRecordByCompanion(entries: readonly DiaryEntry[]): RecordSplit<string>[] {
  return splitRecord(entries, (entry) => entry.companions);
}

/** Returns each subject's record, most games first. Subjects are compared by identity. */
function splitRecord<Subject>(
  entries: readonly DiaryEntry[],
  listSubjects: (entry: DiaryEntry) => Subject[],
): RecordSplit<Subject>[] {
  const pairs = entries.flatMap((entry) =>
    listSubjects(entry).map((subject) => ({ subject, entry })),
  );
  return [...groupBy(pairs, ({ subject }) => subject)]
    .map(([subject, group]) => ({
      subject,
      record: calculateRecord(group.map(({ entry }) => entry)),
    }))
    .sort((first, second) => second.record.gameCount - first.record.gameCount);
}

/** Returns the team's regular-season win rate over `schedules`, or null without a win or loss. */
export function calculateTeamWinRate(
  schedules: readonly SeasonSchedule[],
  teamId: string,
): number | null {
  const decisions = schedules
    .flatMap(listDiaryGames)
    .filter((game) => game.kind === GAME_KINDS.regularSeason)
    .map((game) => getOutcome({ game, supported_team_id: teamId }))
    .filter((outcome) => outcome === "win" || outcome === "loss");
  if (decisions.length === 0) return null;
  return decisions.filter((outcome) => outcome === "win").length / decisions.length;
}

export function sumSpending(entries: readonly DiaryEntry[]): number {
  return entries.reduce((totalTwd, entry) => totalTwd + entry.spend_twd, 0);
}

export function calculateSpending(entries: readonly DiaryEntry[]): Spending {
  const totalTwd = sumSpending(entries);
  const amountCount = entries.filter((entry) => entry.spend_twd > 0).length;
  const months = [...groupBy(entries, ({ game }) => getMonthStart(game.date))]
    .map(([monthStart, monthEntries]) => ({ monthStart, totalTwd: sumSpending(monthEntries) }))
    .reverse();
  return { totalTwd, averageTwd: amountCount > 0 ? totalTwd / amountCount : 0, months };
}
