import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import { useNow } from "@/hooks/useNow";
import type { GameSummary } from "@/types/games";
import { shouldOfferCheckIn } from "@/utils/checkIns";
import { formatTime } from "@/utils/dateTime";
import { sortGames } from "@/utils/gameState";
import { getTeamName } from "@/utils/gameText";
import { CheckInCard } from "./CheckInCard";

/** Offers the check-in for the favorite team's game, or for another of `games` that the fan picks. */
export function TodayCheckIn({ games }: { games: GameSummary[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const favoriteTeamId = useFavoriteTeamId();
  const [selectedGameId, setSelectedGameId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const offeredGames = sortGames(games, favoriteTeamId).filter((game) =>
    shouldOfferCheckIn(game, now),
  );
  const selectedGame = offeredGames.find(({ id }) => id === selectedGameId) ?? offeredGames[0];
  if (!selectedGame) return null;

  return (
    <>
      <CheckInCard
        key={selectedGame.id}
        game={selectedGame}
        onChangeGame={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        title={t("checkIns.selectGame")}
        visible={isPickerOpen}
        value={selectedGame.id}
        options={offeredGames.map((game) => ({
          value: game.id,
          label: game.venue.name[language],
          description: t("checkIns.matchup", {
            away: getTeamName(game.away_team, language),
            home: getTeamName(game.home_team, language),
            time: formatTime(game.start_time),
          }),
          leading: <TeamBadge teamId={game.home_team.id} />,
        }))}
        onChange={setSelectedGameId}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
