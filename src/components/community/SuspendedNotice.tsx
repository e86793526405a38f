import { LockKeyholeIcon } from "@solar-icons/react-native/linear/lock-keyhole";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useLanguage } from "@/hooks/useLanguage";
import { formatShortDate, formatTime } from "@/utils/dateTime";

type Props = { suspendedUntil: string; style?: StyleProp<ViewStyle> };

export function SuspendedNotice({ suspendedUntil, style }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const message = t("community.suspendedUntil", {
    date: formatShortDate(suspendedUntil, language),
    time: formatTime(suspendedUntil),
  });
  return <NoticeStrip tone="danger" icon={LockKeyholeIcon} message={message} style={style} />;
}
