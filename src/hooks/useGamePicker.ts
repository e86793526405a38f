import { useMemo, useState } from "react";
import type { DiaryGame } from "@/types/diary";
import type { SeasonSchedule } from "@/types/schedule";
import { getTaipeiDate } from "@/utils/dateTime";
import { listDiaryGames } from "@/utils/diaryGames";
import { getMonthStart } from "@/utils/diaryList";
import { useFavoriteTeamId } from "./useFavoriteTeam";
import { useSchedule, useSeasons } from "./useSchedule";

/** A null `season` is the current one. A null `teamId` or `monthStart` matches every game. */
type GameFilter = { season: number | null; teamId: string | null; monthStart: string | null };

export type GamePickerState = ReturnType<typeof useGamePicker>;

/** The filters and games of the diary's game picker, from the schedules cached on the phone. */
export function useGamePicker(selectedGame: DiaryGame | undefined) {
  const favoriteTeamId = useFavoriteTeamId();
  const [filter, setFilter] = useState<GameFilter>({
    season: selectedGame?.season ?? null,
    teamId: selectedGame && !hasTeam(selectedGame, favoriteTeamId) ? null : favoriteTeamId,
    monthStart: null,
  });
  const seasonsQuery = useSeasons();
  const season = filter.season ?? seasonsQuery.data?.current_season ?? null;
  const scheduleQuery = useSchedule(season);
  const schedule = scheduleQuery.data;
  const seasonGames = useMemo(() => (schedule ? listGamesUntilToday(schedule) : []), [schedule]);
  const games = seasonGames.filter((game) => matchesFilter(game, filter));
  const { data, error, refetch } = season === null ? seasonsQuery : scheduleQuery;

  return {
    filter: { ...filter, season },
    updateFilter: (changes: Partial<GameFilter>) => setFilter({ ...filter, ...changes }),
    seasons: seasonsQuery.data?.seasons ?? [],
    monthStarts: [...new Set(seasonGames.map(({ date }) => getMonthStart(date)))],
    gamesQuery: { data: data && games, error, refetch },
  };
}

/** Returns the games that a fan can have attended, newest first. */
function listGamesUntilToday(schedule: SeasonSchedule): DiaryGame[] {
  const today = getTaipeiDate();
  return listDiaryGames(schedule)
    .filter(({ date, status }) => date <= today && status !== "cancelled")
    .sort((first, second) => Date.parse(second.start_time) - Date.parse(first.start_time));
}

function hasTeam(game: DiaryGame, teamId: string | null): boolean {
  return game.away_team_id === teamId || game.home_team_id === teamId;
}

function matchesFilter(game: DiaryGame, { teamId, monthStart }: GameFilter): boolean {
  return (
    (teamId === null || hasTeam(game, teamId)) &&
    (monthStart === null || getMonthStart(game.date) === monthStart)
  );
}
