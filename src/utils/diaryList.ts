import type { DiaryEntry } from "@/types/diary";
import { groupBy } from "./groupBy";

export type DiaryListItem =
  | { type: "month"; key: string; entries: DiaryEntry[] }
  | { type: "entry"; key: string; entry: DiaryEntry };

/** Returns `yyyy-MM-01` for a `yyyy-MM-dd` date. */
export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the distinct seasons, in the order of `entries`. */
export function listSeasons(entries: readonly DiaryEntry[]): number[] {
  return [...new Set(entries.map(({ game }) => game.season))];
}

/** A null `season` keeps every entry. */
export function filterBySeason(entries: DiaryEntry[], season: number | null): DiaryEntry[] {
  return season === null ? entries : entries.filter(({ game }) => game.season === season);
}

/** Returns `entries` with a header before each month. A header's `key` is its month's first day. */
export function buildListItems(entries: readonly DiaryEntry[]): DiaryListItem[] {
  const entriesByMonth = groupBy(entries, ({ game }) => getMonthStart(game.date));
  return [...entriesByMonth].flatMap(([monthStart, monthEntries]): DiaryListItem[] => [
    { type: "month", key: monthStart, entries: monthEntries },
    ...monthEntries.map((entry) => ({ type: "entry" as const, key: entry.id, entry })),
  ]);
}
