import { ClockCircleIcon } from "@solar-icons/react-native/linear/clock-circle";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { type DateInput, formatTimeOrDateTime } from "@/utils/dateTime";
import { NoticeStrip } from "./NoticeStrip";

type Props = {
  /** When the shown data was read. Absent, or 0 as in `dataUpdatedAt`, when there is none. */
  updatedAt: DateInput | null | undefined;
  /** Shows the strip while online too: a refetch failed, or the league's site is not answering. */
  isStale?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Says how old the shown data is. Renders nothing while it is current, or when there is none. */
export function LastUpdatedStrip({ updatedAt, isStale = false, style }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  if (!updatedAt || (isOnline && !isStale)) return null;

  const time = formatTimeOrDateTime(updatedAt, language);
  const message = t(isOnline ? "common.delayedLastUpdated" : "common.offlineLastUpdated", { time });
  return <NoticeStrip icon={ClockCircleIcon} message={message} style={style} />;
}
