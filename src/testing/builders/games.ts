import { getTeam } from "@/constants/teams";

export const GAME_ID = "2026-A-301";
export const BATTER = { id: "0000000001", name: "周柏宇" };
export const PITCHER = { id: "0000000002", name: "許承翰" };

export function buildTeamSummary(teamId) {
  const { fullName, shortName } = getTeam(teamId);
  return { id: teamId, name: fullName, short_name: shortName };
}

export function buildVenue(overrides = {}) {
  return {
    id: "tianmu",
    name: { en: "Tianmu Stadium", zh: "天母棒球場" },
    short_name: { en: "Tianmu", zh: "天母" },
    has_coordinates: true,
    ...overrides,
  };
}

export function buildSituation(overrides = {}) {
  return {
    inning: 7,
    half: "bottom",
    outs: 1,
    balls: 2,
    strikes: 2,
    bases: { first: true, second: false, third: true },
    ...overrides,
  };
}

/** Guardians 3, Dragons 5, live in the bottom of the seventh at Tianmu. */
export function buildGameSummary(overrides = {}) {
  return {
    id: GAME_ID,
    season: 2026,
    kind: "A",
    number: 301,
    date: "2026-09-12",
    start_time: "2026-09-12T17:05:00+08:00",
    ended_at: null,
    status: "live",
    is_delayed: false,
    venue: buildVenue(),
    theme_day: null,
    earlier_dates: [],
    away_team: buildTeamSummary("AEO011"),
    home_team: buildTeamSummary("AAA011"),
    away_score: 3,
    home_score: 5,
    situation: buildSituation(),
    last_scoring_play: null,
    ...overrides,
  };
}

export function buildGameOverview(overrides = {}) {
  return buildGameSummary({
    rescheduled_date: null,
    away_record: { wins: 21, losses: 24, ties: 0 },
    home_record: { wins: 27, losses: 18, ties: 0 },
    away_starter: null,
    home_starter: null,
    winning_pitcher: null,
    losing_pitcher: null,
    saving_pitcher: null,
    mvp: null,
    ...overrides,
  });
}

export function buildGameDetail(overrides = {}) {
  return buildGameOverview({
    updated_at: "2026-09-12T19:42:00+08:00",
    attendance: null,
    away_line_score: { inning_runs: [0, 1, 0, 0, 2, 0, 0], hits: 7, errors: 1 },
    home_line_score: { inning_runs: [1, 0, 0, 2, 0, 0, 2], hits: 9, errors: 0 },
    pitcher: { ...PITCHER, pitch_count: 18, strikeouts: 1 },
    batter: { ...BATTER, batting_order: 5, at_bats: 3, hits: 2 },
    plate_appearances: [],
    has_pitch_data: false,
    log_version: null,
    lineups_version: null,
    box_score_version: null,
    ...overrides,
  });
}

export function buildTodayGames(overrides = {}) {
  return {
    date: "2026-09-12",
    games: [buildGameOverview()],
    yesterday_games: [],
    next_game_date: null,
    next_games: [],
    ...overrides,
  };
}

export function buildPlayEvent(overrides = {}) {
  return {
    event_number: "0720001000",
    kind: "pitch",
    text: "壞球。",
    pitch_result: "ball",
    result: null,
    runner_play: null,
    substitutions: [],
    runs_scored: 0,
    balls: 1,
    strikes: 0,
    ...overrides,
  };
}

export function buildPlateAppearance(overrides = {}) {
  return {
    id: "7-bottom-1",
    inning: 7,
    half: "bottom",
    batter: BATTER,
    pitcher: PITCHER,
    result: "groundout",
    direction: "SS",
    runs_scored: 0,
    outs: 1,
    away_score: 3,
    home_score: 5,
    events: [buildPlayEvent()],
    ...overrides,
  };
}
