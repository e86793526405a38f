import { millisecondsInHour, minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { enUS } from "date-fns/locale/en-US";
import { zhTW } from "date-fns/locale/zh-TW";
import { parseISO } from "date-fns/parseISO";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import type { Language } from "@/types/language";

/** A `Date`, epoch milliseconds, an ISO timestamp with an offset, or a `yyyy-MM-dd` date. */
export type DateInput = Date | number | string;

// Taiwan has no daylight saving time, and a fixed offset needs no `Intl` support from Hermes.
const TAIPEI_OFFSET = "+08:00";
const TAIPEI_OFFSET_MS = 8 * millisecondsInHour;
const RELATIVE_TIME_LIMIT_DAYS = 7;

const LOCALES = { en: enUS, zh: zhTW };

const RELATIVE_TIME_TEXT = {
  en: { now: "Just now", minutes: "min ago", hours: "hr ago", days: "d ago" },
  zh: { now: "剛剛", minutes: "分鐘前", hours: "小時前", days: "天前" },
};

function formatLocalized(
  value: DateInput,
  language: Language,
  patterns: Record<Language, string>,
): string {
  return formatInTimeZone(new Date(value), TAIPEI_OFFSET, patterns[language], {
    locale: LOCALES[language],
  });
}

// `formatInTimeZone` is one hour late for a clock time inside the device's own DST gap.
function formatTaipeiIsoString(value: DateInput): string {
  return new Date(new Date(value).getTime() + TAIPEI_OFFSET_MS).toISOString();
}

/** Returns the date in Taipei as `yyyy-MM-dd`; today's by default. */
export function getTaipeiDate(value: DateInput = Date.now()): string {
  return formatTaipeiIsoString(value).slice(0, 10);
}

/** Returns the number of Taipei calendar days from `start` to `end`. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return differenceInCalendarDays(parseISO(getTaipeiDate(end)), parseISO(getTaipeiDate(start)));
}

/** `18:35` */
export function formatTime(value: DateInput): string {
  return formatTaipeiIsoString(value).slice(11, 16);
}

/** `18:35:07` */
export function formatTimeWithSeconds(value: DateInput): string {
  return formatTaipeiIsoString(value).slice(11, 19);
}

/** `Sat, Sep 12` or `9月12日 週六` */
export function formatShortDate(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "EEE, MMM d", zh: "M月d日 週EEEEE" });
}

/** `Sep 12` or `9月12日` */
export function formatMonthDay(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "MMM d", zh: "M月d日" });
}

/** `Sat, Sep 12 · 18:35` or `9月12日 週六 · 18:35` */
export function formatDateTime(value: DateInput, language: Language): string {
  return `${formatShortDate(value, language)} · ${formatTime(value)}`;
}

/** `Sat` or `週六` */
export function formatWeekday(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "EEE", zh: "週EEEEE" });
}

/** `Sep` or `9月` */
export function formatMonth(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "MMM", zh: "M月" });
}

/** `September 2026` or `2026年9月` */
export function formatMonthTitle(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "MMMM yyyy", zh: "yyyy年M月" });
}

/** `Sep 12, 2026` or `2026/9/12` */
export function formatNumericDate(value: DateInput, language: Language): string {
  return formatLocalized(value, language, { en: "MMM d, yyyy", zh: "yyyy/M/d" });
}

/** `12 min ago` or `12 分鐘前`; the date once `value` is a week before `now`. */
export function formatRelativeTime(value: DateInput, now: DateInput, language: Language): string {
  const text = RELATIVE_TIME_TEXT[language];
  const minutes = differenceInMinutes(new Date(now), new Date(value));
  if (minutes < 1) return text.now;
  if (minutes < minutesInHour) return `${minutes} ${text.minutes}`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} ${text.hours}`;
  const days = Math.floor(minutes / minutesInDay);
  if (days < RELATIVE_TIME_LIMIT_DAYS) return `${days} ${text.days}`;
  return formatMonthDay(value, language);
}

/** `18:35` for a time today, and otherwise `Sep 12 18:35` */
export function formatTimeOrDateTime(value: DateInput, language: Language): string {
  const time = formatTime(value);
  const isToday = getTaipeiDate(value) === getTaipeiDate();
  return isToday ? time : `${formatMonthDay(value, language)} ${time}`;
}
