import { TargetIcon } from "@solar-icons/react-native/bold/target";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import type { GameStatus } from "@/types/games";

const CAUSES_BY_STATUS = {
  scheduled: "notStarted",
  postponed: "notStarted",
  live: "notReceived",
  suspended: "notReceived",
  final: "untracked",
  cancelled: "cancelled",
} as const satisfies Record<GameStatus, string>;

export function NoPitchData({ status }: { status: GameStatus }) {
  const { t } = useTranslation();
  const cause = CAUSES_BY_STATUS[status];
  return (
    <EmptyState
      icon={TargetIcon}
      tone="neutral"
      title={t(`pitchData.empty.${cause}.title`)}
      message={t(`pitchData.empty.${cause}.message`)}
    />
  );
}
