import type { Schemas } from "@/types/api";
import type { DiaryGame } from "@/types/diary";
import type { GameSummary } from "@/types/games";

/** Returns `game` as it stands now, for a fan who attended on `date`. */
export function convertToDiaryGame(game: GameSummary, date = game.date): DiaryGame {
  const earlierDate = game.earlier_dates.find((candidate) => candidate.date === date);
  const { start_time, venue, theme_day } = earlierDate ?? game;
  const wasPostponed = date !== game.date && earlierDate?.status !== "suspended";
  return {
    id: game.id,
    season: game.season,
    kind: game.kind,
    date,
    start_time,
    venue,
    theme_day,
    status: wasPostponed ? "postponed" : game.status,
    away_team_id: game.away_team.id,
    home_team_id: game.home_team.id,
    away_score: wasPostponed ? 0 : game.away_score,
    home_score: wasPostponed ? 0 : game.home_score,
  };
}

/** Returns one game for each date in `schedule`, which is cached for offline use. */
export function listDiaryGames(schedule: Schemas["SeasonSchedule"]): DiaryGame[] {
  return schedule.entries.flatMap((entry) => {
    const venue = schedule.venues.find(({ id }) => id === entry.venue_id);
    if (!venue) return [];
    return {
      id: entry.game_id,
      season: schedule.season,
      kind: entry.kind,
      date: entry.date,
      start_time: entry.start_time,
      venue,
      theme_day: entry.theme_day,
      status: entry.status,
      away_team_id: entry.away_team_id,
      home_team_id: entry.home_team_id,
      away_score: entry.away_score,
      home_score: entry.home_score,
    };
  });
}

export function isAwaitingResult(game: DiaryGame): boolean {
  return game.status === "scheduled" || game.status === "live" || game.status === "suspended";
}
