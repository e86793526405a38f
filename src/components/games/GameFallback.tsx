import type { UseQueryResult } from "@tanstack/react-query";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { getCachedOverview } from "@/hooks/useGames";
import { GameHeader } from "./GameHeader";
import { GamesSkeleton } from "./GamesSkeleton";

type Props = { gameId: string; query: UseQueryResult };

/** Game Detail until `query` has data. The score from Today, if cached, shows at once. */
export function GameFallback({ gameId, query }: Props) {
  const overview = getCachedOverview(gameId);
  return (
    <Screen edges={overview ? ["bottom"] : ["top", "bottom"]}>
      {overview ? <GameHeader game={overview} /> : <StackHeader />}
      <ScrollContent>
        <QueryState query={query} skeleton={<GamesSkeleton hasScoreboard={!overview} />}>
          {() => null}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
