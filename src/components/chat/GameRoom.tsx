import { useIsFocused } from "expo-router";
import { useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { useRoomSchedule, useThreads, useTimelinePlays } from "@/hooks/useGameRooms";
import { useSocketEvent } from "@/hooks/useSocket";
import type { GameListing } from "@/types/games";
import { Conversation } from "./Conversation";
import { GameRoomHeader } from "./GameRoomHeader";
import { NewThreadChip } from "./NewThreadChip";
import { ThreadByline } from "./ThreadByline";
import { ThreadChips } from "./ThreadChips";

export function GameRoom({ game }: { game: GameListing }) {
  const isFocused = useIsFocused();
  const { data: schedule, refetch: refetchSchedule } = useRoomSchedule(game);
  const { data: threads = [], refetch: refetchThreads } = useThreads(game.id);
  const { data: plays } = useTimelinePlays(game);
  const [threadId, setThreadId] = useState<string | null>(null);
  // A thread that has been hidden, or whose author has been blocked, gives way to the game's room.
  const thread = threads.find(({ id }) => id === threadId);

  useSocketEvent("room:closed", () => void refetchSchedule());
  useSocketEvent("message:state", ({ deleted_author_ids }) => {
    const isOutdated = threads.some(
      ({ author }) => author && deleted_author_ids.includes(author.id),
    );
    if (isOutdated) void refetchThreads();
  });

  return (
    <Screen edges={["bottom"]}>
      <GameRoomHeader game={game}>
        <ThreadChips threads={threads} selectedId={thread?.id ?? null} onSelect={setThreadId}>
          {schedule?.status === "open" && (
            <NewThreadChip gameId={game.id} onCreated={setThreadId} />
          )}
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
