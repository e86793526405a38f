import { useState } from "react";
import { QueryState } from "@/components/ui/QueryState";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, sizes } from "@/constants/theme";
import { usePitchData } from "@/hooks/usePitchData";
import type { GameDetail } from "@/types/games";
import { PLOT_SIZE } from "@/utils/strikeZone";
import { AtBatPicker } from "./AtBatPicker";
import { AtBatPitches } from "./AtBatPitches";
import { NoPitchData } from "./NoPitchData";

type Props = { game: GameDetail; isVisible: boolean };

export function PitchDataBrowser({ game, isVisible }: Props) {
  const query = usePitchData(game, isVisible);
  // Null follows the latest at-bat as the game goes on.
  const [chosenId, setChosenId] = useState<string | null>(null);

  return (
    <QueryState query={query} skeleton={<PitchDataSkeleton />}>
      {(atBats) => {
        const latestAtBat = atBats.at(-1);
        if (!latestAtBat) return <NoPitchData status={game.status} />;
        const selectedAtBat = atBats.find(({ id }) => id === chosenId) ?? latestAtBat;
        return (
          <>
            <AtBatPicker
              game={game}
              atBats={atBats}
              selectedAtBat={selectedAtBat}
              onSelect={(atBat) => setChosenId(atBat === latestAtBat ? null : atBat.id)}
            />
            <AtBatPitches key={selectedAtBat.id} atBat={selectedAtBat} />
          </>
        );
      }}
    </QueryState>
  );
}

function PitchDataSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.card} />
      <SkeletonBlock height={PLOT_SIZE.height} radius={radii.card} />
      <SkeletonBlock height={3 * sizes.button} radius={radii.card} />
    </Skeleton>
  );
}
