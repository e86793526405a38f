"""Builders of parsed league data, and functions that store it as the worker does.

The default game is that of `games.build_game`.
"""

from dataclasses import replace

from homestand.core.clock import get_taipei_date
from homestand.game_update import store_game_report, store_schedule
from homestand.league.codes import (
    EventKind,
    GameKind,
    GameStatus,
    Half,
    PitchResult,
    PitchType,
    PlateAppearanceResult,
    SeasonPeriod,
)
from homestand.league.game_id import GameId
from homestand.league.parsers import report
from homestand.league.parsers.game_log import GameLog
from homestand.league.types import (
    Bases,
    EarlierDate,
    GameHeader,
    LogEvent,
    PitchTracking,
    PlayerRef,
    ScheduleGame,
    TeamRef,
    TeamReport,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.games import DRAGONS, GAME_ID, GUARDIANS, TODAY, get_start_time

BATTER = PlayerRef("0000009001", "周柏宇")
PITCHER = PlayerRef("0000009002", "韓子謙")
TRACKING = PitchTracking(
    plate_x=0.123, plate_z=0.789, speed_kmh=151.7, spin_rpm=2468, pitch_type=PitchType.FASTBALL
)
NO_TEAM_DATA = TeamReport()


def build_header(game_id=GAME_ID, **overrides):
    parsed_id = GameId.parse(game_id)
    start_time = overrides.get("start_time") or get_start_time(overrides.get("date", TODAY))
    is_regular_season = parsed_id.kind is GameKind.REGULAR_SEASON
    defaults = {
        "id": parsed_id,
        "status": GameStatus.SCHEDULED,
        "season_half": SeasonPeriod.SECOND_HALF if is_regular_season else None,
        "date": get_taipei_date(start_time),
        "start_time": start_time,
        "venue_name": "天母",
        "away_team": TeamRef(GUARDIANS, "富邦悍將"),
        "home_team": TeamRef(DRAGONS, "味全龍"),
        "away_score": 0,
        "home_score": 0,
    }
    return GameHeader(**defaults | overrides)


def build_schedule_game(game_id=GAME_ID, *, earlier_dates=None, **header_overrides):
    """`earlier_dates` maps each superseded date to its status."""
    return ScheduleGame(
        build_header(game_id, **header_overrides),
        tuple(
            EarlierDate(
                date=date, start_time=get_start_time(date), venue_name="天母", status=status
            )
            for date, status in (earlier_dates or {}).items()
        ),
    )


def build_event(**overrides):
    """A ball in the top of the first inning. `build_report` sets its number and the score."""
    defaults = {
        "event_number": "",
        "inning": 1,
        "half": Half.TOP,
        "plate_appearance_index": 1,
        "kind": EventKind.PITCH,
        "text": "壞球。",
        "batter": BATTER,
        "batting_order": 1,
        "pitcher": PITCHER,
        "pitcher_pitch_count": 1,
        "balls": 1,
        "strikes": 0,
        "outs": 0,
        "bases": Bases(),
        "away_score": 0,
        "home_score": 0,
        "runs_scored": 0,
        "pitch_result": PitchResult.BALL,
    }
    return LogEvent(**defaults | overrides)


def build_home_run(half=Half.TOP, **overrides):
    defaults = {
        "half": half,
        "text": "擊出左外野高飛球，全壘打。",
        "runs_scored": 1,
        "pitch_result": PitchResult.IN_PLAY,
        "result": PlateAppearanceResult.HOME_RUN,
    }
    return build_event(**defaults | overrides)


def build_report(*events, away=NO_TEAM_DATA, home=NO_TEAM_DATA, **header_overrides):
    """A live game whose score is the sum of the runs in `events`."""
    runs = {Half.TOP: 0, Half.BOTTOM: 0}
    score = {}
    log = []
    for index, event in enumerate(events, start=1):
        runs[event.half] += event.runs_scored
        score = {"away_score": runs[Half.TOP], "home_score": runs[Half.BOTTOM]}
        half_number = 1 if event.half is Half.TOP else 2
        event_number = event.event_number or f"{event.inning:02}{half_number}{index:04}000"
        log.append(replace(event, event_number=event_number, **score))
    header = build_header(**{"status": GameStatus.LIVE} | score | header_overrides)
    game_log = GameLog(events=tuple(log), is_called=False, is_delayed=False)
    return report.build_report(header, away, home, game_log)


async def apply_schedule(database, *schedule, now=DEFAULT_TIME):
    async with database.begin() as session:
        await store_schedule(session, schedule=schedule, now=now)


async def apply_reports(database, *reports, now=DEFAULT_TIME):
    """Store each report in its own transaction. The game must exist."""
    for game_report in reports:
        async with database.begin() as session:
            await store_game_report(session, report=game_report, now=now)
