import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { LiveActivityButton } from "@/components/alerts/LiveActivityButton";
import { OpenChatButton } from "@/components/chat/OpenChatButton";
import { AddToDiaryButton } from "@/components/diary/AddToDiaryButton";
import { BoxScoreTab } from "@/components/games/BoxScoreTab";
import { GameFallback } from "@/components/games/GameFallback";
import { GameTabs } from "@/components/games/GameTabs";
import { LineupsTab } from "@/components/games/LineupsTab";
import { LiveTab } from "@/components/games/LiveTab";
import { PitchDataTab } from "@/components/pitchData/PitchDataTab";
import { useGamePolling } from "@/hooks/useGamePolling";
import { useGame } from "@/hooks/useGames";

export default function GameScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGame(id);
  useGamePolling(id);

  const game = query.data;
  if (!game) return <GameFallback gameId={id} query={query} />;
  return (
    <GameTabs
      game={game}
      onRefresh={query.refetch}
      actions={
        <>
          <LiveActivityButton game={game} />
          <AddToDiaryButton game={game} />
          <OpenChatButton game={game} />
        </>
      }
      tabs={[
        { key: "live", title: t("games.tabs.live"), component: LiveTab },
        { key: "lineups", title: t("games.tabs.lineups"), component: LineupsTab },
        { key: "boxScore", title: t("games.tabs.boxScore"), component: BoxScoreTab },
        { key: "pitchData", title: t("pitchData.tab"), component: PitchDataTab },
      ]}
    />
  );
}
