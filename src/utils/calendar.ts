import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { splitIntoBatches } from "./batches";

export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;

/** Returns `yyyy-MM` for a `yyyy-MM-dd` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the dates of a `yyyy-MM` month in weeks that start on Sunday, padded with null. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const firstDay = parseISO(month);
  const offset = getDay(firstDay);
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((offset + dayCount) / WEEKDAYS.length);
  const cells = Array.from({ length: weekCount * WEEKDAYS.length }, (_, index) => {
    const day = index - offset + 1;
    return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, "0")}` : null;
  });
  return splitIntoBatches(cells, WEEKDAYS.length);
}

/** Returns the first of `sortedDates` that is on or after `date`, or else the last one. */
export function findNextOrLastDate(
  sortedDates: readonly string[],
  date: string,
): string | undefined {
  return sortedDates.find((candidate) => candidate >= date) ?? sortedDates.at(-1);
}
