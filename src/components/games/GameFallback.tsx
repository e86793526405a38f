import type { UseQueryResult } from "@tanstack/react-query";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { radii } from "@/constants/theme";
import { getCachedOverview } from "@/hooks/useGames";
import { GameHeader } from "./GameHeader";

type Props = { gameId: string; query: UseQueryResult };

/** Game Detail until `query` has data. The score from Today, if cached, shows at once. */
export function GameFallback({ gameId, query }: Props) {
  const overview = getCachedOverview(gameId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={overview ? 80 : 176} radius={radii.card} />
      <SkeletonBlock height={98} radius={radii.card} />
      <SkeletonBlock height={78} radius={radii.card} />
      <SkeletonBlock width={110} height={20} />
      <SkeletonBlock height={120} radius={radii.card} />
    </Skeleton>
  );
  return (
    <Screen edges={overview ? ["bottom"] : ["top", "bottom"]}>
      {overview ? <GameHeader game={overview} /> : <StackHeader />}
      <ScrollContent>
        <QueryState query={query} skeleton={skeleton}>
          {() => null}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
