import type { GameTabProps } from "@/components/games/GameTabs";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useIsPro } from "@/hooks/useCurrentUser";
import { LockedPitchData } from "./LockedPitchData";
import { NoPitchData } from "./NoPitchData";
import { PitchDataBrowser } from "./PitchDataBrowser";

export function PitchDataTab({ game, isVisible, ...scrollProps }: GameTabProps) {
  const isPro = useIsPro();

  function renderContent() {
    // Pro would unlock nothing in a game without tracking, so it is not offered there.
    if (!game.has_pitch_data) return <NoPitchData status={game.status} />;
    return isPro ? <PitchDataBrowser game={game} isVisible={isVisible} /> : <LockedPitchData />;
  }

  return <ScrollContent {...scrollProps}>{renderContent()}</ScrollContent>;
}
