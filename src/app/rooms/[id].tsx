import { useLocalSearchParams } from "expo-router";
import { GameRoom } from "@/components/chat/GameRoom";
import { TimelineSkeleton } from "@/components/chat/TimelineSkeleton";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useGamePolling } from "@/hooks/useGamePolling";
import { useGame } from "@/hooks/useGames";

export default function GameRoomScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGame(id);
  useGamePolling(id);

  if (query.data) return <GameRoom key={id} game={query.data} />;
  return (
    <Screen>
      <StackHeader />
      <QueryState query={query} skeleton={<TimelineSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
