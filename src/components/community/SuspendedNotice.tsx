import { LockKeyholeIcon } from "@solar-icons/react-native/linear/lock-keyhole";
import { useTranslation } from "react-i18next";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useLanguage } from "@/hooks/useLanguage";
import { formatShortDate, formatTime } from "@/utils/dateTime";

export function SuspendedNotice({ suspendedUntil }: { suspendedUntil: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const message = t("community.suspendedUntil", {
    date: formatShortDate(suspendedUntil, language),
    time: formatTime(suspendedUntil),
  });
  return <NoticeStrip tone="danger" icon={LockKeyholeIcon} message={message} />;
}
