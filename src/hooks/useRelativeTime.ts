import { type DateInput, formatRelativeTime } from "@/utils/dateTime";
import { useLanguage } from "./useLanguage";
import { useNow } from "./useNow";

/** Returns a formatter such as "12 min ago", and re-renders the caller as time passes. */
export function useRelativeTime(): (value: DateInput) => string {
  const now = useNow();
  const language = useLanguage();
  return (value) => formatRelativeTime(value, now, language);
}
