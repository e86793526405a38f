"""Responses that list games, and the summary that other features embed."""

import datetime as dt

from homestand.core.schemas import Schema
from homestand.league.codes import (
    EventKind,
    GameKind,
    GameStatus,
    Half,
    PlateAppearanceResult,
    Position,
    RunnerPlay,
)


class LocalizedName(Schema):
    en: str
    zh: str


class TeamSummary(Schema):
    id: str
    name: LocalizedName
    short_name: LocalizedName


class VenueSummary(Schema):
    id: str
    name: LocalizedName
    short_name: LocalizedName
    has_coordinates: bool


class PlayerSummary(Schema):
    id: str
    name: str


class OccupiedBases(Schema):
    first: bool
    second: bool
    third: bool


class GameSituation(Schema):
    """The state after the last play. In a final game, `inning` is the last one played."""

    inning: int
    half: Half
    outs: int
    balls: int
    strikes: int
    bases: OccupiedBases


class ScoringPlay(Schema):
    """`result` is null if the run scored during the plate appearance, as on a wild pitch."""

    inning: int
    half: Half
    kind: EventKind
    batter: PlayerSummary | None
    result: PlateAppearanceResult | None
    direction: Position | None
    runner_play: RunnerPlay | None
    runs_scored: int


class EarlierGameDate(Schema):
    """A date on which the game was postponed or suspended."""

    date: dt.date
    start_time: dt.datetime
    status: GameStatus
    venue: VenueSummary
    theme_day: str | None


class GameSummary(Schema):
    id: str
    season: int
    kind: GameKind
    number: int
    date: dt.date
    start_time: dt.datetime
    ended_at: dt.datetime | None
    status: GameStatus
    is_delayed: bool
    venue: VenueSummary
    theme_day: str | None
    earlier_dates: list[EarlierGameDate]
    away_team: TeamSummary
    home_team: TeamSummary
    away_score: int
    home_score: int
    situation: GameSituation | None
    last_scoring_play: ScoringPlay | None


class TeamRecord(Schema):
    wins: int
    losses: int
    ties: int


class GameOverview(GameSummary):
    """`rescheduled_date` is set if the other fields describe an earlier date of the game."""

    rescheduled_date: dt.date | None
    # The results in the game's half season or series, up to and including the game.
    away_record: TeamRecord
    home_record: TeamRecord
    away_starter: PlayerSummary | None
    home_starter: PlayerSummary | None
    winning_pitcher: PlayerSummary | None
    losing_pitcher: PlayerSummary | None
    saving_pitcher: PlayerSummary | None
    mvp: PlayerSummary | None


class TodayGames(Schema):
    """`next_games` are those of `next_game_date`, and are listed only if `games` is empty."""

    date: dt.date
    games: list[GameOverview]
    yesterday_games: list[GameOverview]
    next_game_date: dt.date | None
    next_games: list[GameOverview]


class SeasonList(Schema):
    """`seasons` is newest first. `current_season` is that of the next game, or else the newest."""

    seasons: list[int]
    current_season: int | None


class ScheduleEntry(Schema):
    """One date of a game. On an earlier date, `rescheduled_date` is the game's current one."""

    game_id: str
    kind: GameKind
    number: int
    date: dt.date
    start_time: dt.datetime
    status: GameStatus
    rescheduled_date: dt.date | None
    venue_id: str
    theme_day: str | None
    away_team_id: str
    home_team_id: str
    away_score: int
    home_score: int


class SeasonSchedule(Schema):
    season: int
    teams: list[TeamSummary]
    venues: list[VenueSummary]
    entries: list[ScheduleEntry]


class GameUpdatedEvent(Schema):
    """The payload of `game:updated`."""

    game_id: str
