import type { DiaryEntry } from "@/types/diary";
import type { TodayGames } from "@/types/games";
import type { ScheduleFilters, ScheduleGame, SeasonSchedule } from "@/types/schedule";
import { findTeamSide, isTrailing } from "./gameState";

/** A rescheduled game is listed once for each of its dates. */
export function getGameDateKey({ id, date }: { id: string; date: string }): string {
  return `${id}/${date}`;
}

/** Returns one game for each date in `schedule`. The polled games of `today` replace their entries. */
export function listScheduleGames(
  schedule: SeasonSchedule,
  today: TodayGames | undefined,
  diaryEntries: readonly DiaryEntry[],
): ScheduleGame[] {
  const teamsById = new Map(schedule.teams.map((team) => [team.id, team]));
  const venuesById = new Map(schedule.venues.map((venue) => [venue.id, venue]));
  const overviews = today ? [...today.yesterday_games, ...today.games, ...today.next_games] : [];
  const overviewsByKey = new Map(overviews.map((game) => [getGameDateKey(game), game]));
  const diaryKeys = new Set(diaryEntries.map(({ game }) => getGameDateKey(game)));

  return schedule.entries.flatMap(({ game_id: id, ...entry }) => {
    const away_team = teamsById.get(entry.away_team_id);
    const home_team = teamsById.get(entry.home_team_id);
    const venue = venuesById.get(entry.venue_id);
    if (!away_team || !home_team || !venue) return [];
    const game = { ...entry, id, away_team, home_team, venue };
    const key = getGameDateKey(game);
    return { ...game, ...overviewsByKey.get(key), hasDiaryEntry: diaryKeys.has(key) };
  });
}

/** Clears a team or venue that `schedule` lacks, such as a club that joined in a later season. */
export function restrictFilters(
  filters: ScheduleFilters,
  schedule: SeasonSchedule,
): ScheduleFilters {
  return {
    ...filters,
    teamId: schedule.teams.find(({ id }) => id === filters.teamId)?.id ?? null,
    venueId: schedule.venues.find(({ id }) => id === filters.venueId)?.id ?? null,
  };
}

export function matchesFilters(game: ScheduleGame, filters: ScheduleFilters): boolean {
  if (filters.teamId && !findTeamSide(game, filters.teamId)) return false;
  if (filters.venueId && game.venue.id !== filters.venueId) return false;
  return !filters.isThemeDayOnly || Boolean(game.theme_day);
}

export function getOpponentId(game: ScheduleGame, teamId: string): string {
  return game.home_team.id === teamId ? game.away_team.id : game.home_team.id;
}

/** Returns the side of `teamId` before the game, its result after the final, or else the status. */
export function getTeamGameState(game: ScheduleGame, teamId: string) {
  const side = game.home_team.id === teamId ? "home" : "away";
  if (game.status === "scheduled") return side;
  if (game.status !== "final") return game.status;
  if (game.away_score === game.home_score) return "tie";
  return isTrailing(game, side) ? "loss" : "win";
}
