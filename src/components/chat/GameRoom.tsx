import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/Screen";
import { useRoomSchedule, useTimelinePlays } from "@/hooks/useGameRooms";
import { useSocketEvent } from "@/hooks/useSocket";
import { useThreads } from "@/hooks/useThreads";
import { showSnackbar } from "@/stores/snackbarStore";
import type { GameDetail } from "@/types/games";
import { Conversation } from "./Conversation";
import { GameRoomHeader } from "./GameRoomHeader";
import { NewThreadChip } from "./NewThreadChip";
import { ThreadByline } from "./ThreadByline";
import { ThreadChips } from "./ThreadChips";

export function GameRoom({ game }: { game: GameDetail }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: schedule, refetch: refetchSchedule } = useRoomSchedule(game);
  const threads = useThreads(game.id);
  const { data: plays } = useTimelinePlays(game);
  const [threadId, setThreadId] = useState<string | null>(null);
  // A thread that has been hidden, or whose author has been blocked, gives way to the game's room.
  const thread = threads.find(({ id }) => id === threadId);

  useSocketEvent("room:closed", () => void refetchSchedule());
  useSocketEvent("thread:state", ({ removed_ids }) => {
    if (!threadId || !removed_ids.includes(threadId)) return;
    setThreadId(null);
    showSnackbar(t("chat.threads.removed"), { tone: "info" });
  });

  return (
    <Screen edges={["bottom"]}>
      <GameRoomHeader game={game}>
        <ThreadChips threads={threads} selectedId={thread?.id ?? null} onSelect={setThreadId}>
          <NewThreadChip
            gameId={game.id}
            isRoomOpen={schedule?.status === "open"}
            onCreated={setThreadId}
          />
        </ThreadChips>
      </GameRoomHeader>
      {thread && <ThreadByline thread={thread} />}
      <Conversation
        roomId={thread?.id ?? game.id}
        isActive={isFocused}
        schedule={schedule}
        plays={thread ? undefined : plays}
      />
    </Screen>
  );
}
