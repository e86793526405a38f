import { CalendarMarkIcon } from "@solar-icons/react-native/bold/calendar-mark";
import { CloseCircleIcon } from "@solar-icons/react-native/bold/close-circle";
import { HourglassIcon } from "@solar-icons/react-native/bold/hourglass";
import { PauseIcon } from "@solar-icons/react-native/bold/pause";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameSummary } from "@/types/games";
import { formatDateTime } from "@/utils/dateTime";

const ICONS = {
  delayed: HourglassIcon,
  postponed: CalendarMarkIcon,
  suspended: PauseIcon,
  cancelled: CloseCircleIcon,
};

/** Explains a game that is not being played as scheduled. */
export function GameNotice({ game }: { game: GameSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const interruption = getInterruption(game);
  if (!interruption) return null;

  // A suspended game that has moved to its new date has no end time on that date.
  const hasResumptionDate = interruption === "suspended" && game.ended_at === null;
  const message = hasResumptionDate
    ? t("games.notice.resumesOn", { date: formatDateTime(game.start_time, language) })
    : t(`games.notice.${interruption}.message`);
  return (
    <Card variant="highlight" padded={false}>
      <ListRow
        bold
        leading={<IconCircle icon={ICONS[interruption]} />}
        title={t(`games.notice.${interruption}.title`)}
        subtitle={message}
      />
    </Card>
  );
}

function getInterruption({ status, is_delayed }: GameSummary): keyof typeof ICONS | null {
  if (status === "live") return is_delayed ? "delayed" : null;
  return status === "scheduled" || status === "final" ? null : status;
}
