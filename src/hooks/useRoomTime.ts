import { formatMonthDay, formatTime, getTaipeiDate } from "@/utils/dateTime";
import { useLanguage } from "./useLanguage";

/** Returns a function that formats an opening or closing time, with its date unless that is today. */
export function useRoomTime(): (timestamp: string) => string {
  const language = useLanguage();
  return (timestamp) =>
    getTaipeiDate(timestamp) === getTaipeiDate()
      ? formatTime(timestamp)
      : `${formatMonthDay(timestamp, language)} ${formatTime(timestamp)}`;
}
