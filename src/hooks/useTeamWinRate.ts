import { useQueries } from "@tanstack/react-query";
import { calculateTeamWinRate } from "@/utils/diaryInsights";
import { buildScheduleQuery } from "./useSchedule";

/** Returns the team's win rate over `seasons`, or null until the phone has all their schedules. */
export function useTeamWinRate(teamId: string, seasons: readonly number[]): number | null {
  const queries = useQueries({ queries: seasons.map((season) => buildScheduleQuery(season)) });
  const schedules = queries.flatMap(({ data }) => data ?? []);
  return schedules.length === seasons.length ? calculateTeamWinRate(schedules, teamId) : null;
}
