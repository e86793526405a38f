import { useTranslation } from "react-i18next";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import type { GameSummary } from "@/types/games";

/** Explains a game that is not being played as scheduled. */
export function GameNotice({ game: { status, is_delayed } }: { game: GameSummary }) {
  const { t } = useTranslation();
  if (status === "scheduled" || status === "final" || (status === "live" && !is_delayed))
    return null;
  return (
    <NoticeStrip
      tone="accent"
      message={t(`games.notice.${status === "live" ? "delayed" : status}`)}
    />
  );
}
