import { ChatRoundDotsIcon } from "@solar-icons/react-native/linear/chat-round-dots";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { GameActionButton } from "@/components/games/GameActionButton";
import { useRoomSchedule } from "@/hooks/useGameRooms";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameListing } from "@/types/games";
import { formatTime, formatTimeOrDateTime } from "@/utils/dateTime";

export function OpenChatButton({ game }: { game: GameListing }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasStarted = game.status === "live" || game.status === "final";
  const { data: schedule, isPending } = useRoomSchedule(game, !hasStarted);

  if (!hasStarted && schedule?.status === "upcoming") {
    const time = formatTimeOrDateTime(schedule.opens_at, language);
    return (
      <GameActionButton
        disabled
        icon={ChatRoundDotsIcon}
        label={t("chat.opensAt", { time: formatTime(schedule.opens_at) })}
        aria-label={t("chat.composer.upcoming", { time })}
      />
    );
  }
  return (
    <GameActionButton
      disabled={!hasStarted && isPending}
      icon={ChatRoundDotsIcon}
      label={t("chat.openChat")}
      onPress={() => router.push(`/rooms/${game.id}`)}
    />
  );
}
