import { ScrollContent } from "@/components/ui/ScrollContent";
import { hasScore } from "@/utils/gameState";
import { CountdownCard } from "./CountdownCard";
import { GameInfo } from "./GameInfo";
import { GameNotice } from "./GameNotice";
import type { GameTabProps } from "./GameTabs";
import { DecisionsCard, StartersCard } from "./KeyPlayers";
import { LineScore } from "./LineScore";
import { MatchupCard } from "./MatchupCard";
import { PlayLog } from "./PlayLog";

export function LiveTab({ game, onScroll, onRefresh }: GameTabProps) {
  if (!hasScore(game)) {
    return (
      <ScrollContent onScroll={onScroll} onRefresh={onRefresh}>
        <GameNotice game={game} />
        {game.status === "scheduled" && (
          <>
            <CountdownCard startTime={game.start_time} />
            <StartersCard game={game} />
          </>
        )}
        <GameInfo game={game} />
      </ScrollContent>
    );
  }

  const summary = (
    <>
      <GameNotice game={game} />
      {game.away_line_score.inning_runs.length > 0 && <LineScore game={game} />}
      {game.status === "live" && <MatchupCard game={game} />}
      {game.status === "final" && <DecisionsCard game={game} />}
    </>
  );
  return (
    <PlayLog
      game={game}
      header={summary}
      footer={<GameInfo game={game} />}
      onScroll={onScroll}
      onRefresh={onRefresh}
    />
  );
}
