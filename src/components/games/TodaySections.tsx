import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useTodayFreshness } from "@/hooks/useGames";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameOverview, TodayGames } from "@/types/games";
import { formatMonthDay, formatTime } from "@/utils/dateTime";
import { sortGames } from "@/utils/gameState";
import { FeaturedGameCard } from "./FeaturedGameCard";
import { GameCard } from "./GameCard";
import { NoGamesCard } from "./NoGamesCard";

type Props = { today: TodayGames };

export function TodayLastUpdated() {
  return <LastUpdatedStrip {...useTodayFreshness()} />;
}

/** The first of today's games, or the countdown to the next one. */
export function TodayHeadline({ today }: Props) {
  const favoriteTeamId = useFavoriteTeamId();
  const [featuredGame] = sortGames(today.games, favoriteTeamId);
  if (featuredGame) return <FeaturedGameCard game={featuredGame} />;
  return (
    <NoGamesCard date={today.date} nextGame={sortGames(today.next_games, favoriteTeamId)[0]} />
  );
}

/** Every game that `TodayHeadline` does not show. */
export function TodayGameLists({ today }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteTeamId = useFavoriteTeamId();
  const { updatedAt } = useTodayFreshness();
  const updateTime = updatedAt ? t("games.updatedAt", { time: formatTime(updatedAt) }) : undefined;
  return (
    <>
      {today.games.length === 1 && (
        <AppText variant="caption" color="textSecondary" align="right">
          {updateTime}
        </AppText>
      )}
      <GameSection
        title={t("games.today.otherGames")}
        detail={updateTime}
        games={sortGames(today.games, favoriteTeamId).slice(1)}
      />
      <GameSection
        title={t("games.today.yesterday")}
        games={sortGames(today.yesterday_games, favoriteTeamId)}
      />
      {today.next_game_date && (
        <GameSection
          title={t("games.today.alsoOn", { date: formatMonthDay(today.next_game_date, language) })}
          games={sortGames(today.next_games, favoriteTeamId).slice(1)}
        />
      )}
    </>
  );
}

type GameSectionProps = { title: string; detail?: string; games: GameOverview[] };

function GameSection({ games, ...headerProps }: GameSectionProps) {
  if (games.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      {games.map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
    </>
  );
}
