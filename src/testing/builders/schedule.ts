import { TEAMS } from "@/constants/teams";
import { buildTeamSummary, buildVenue, GAME_ID } from "./games";

/** The Dragons beat the Guardians 5–3 at Tianmu on 2026-09-12. */
export function buildScheduleEntry(overrides = {}) {
  const date = overrides.date ?? "2026-09-12";
  return {
    game_id: GAME_ID,
    kind: "A",
    number: 301,
    date,
    start_time: `${date}T17:05:00+08:00`,
    status: "final",
    rescheduled_date: null,
    venue_id: "tianmu",
    theme_day: null,
    away_team_id: "AEO011",
    home_team_id: "AAA011",
    away_score: 3,
    home_score: 5,
    ...overrides,
  };
}

export function buildSchedule(overrides = {}) {
  return {
    season: 2026,
    teams: TEAMS.map(({ id }) => buildTeamSummary(id)),
    venues: [buildVenue()],
    entries: [buildScheduleEntry()],
    ...overrides,
  };
}
