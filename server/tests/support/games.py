"""Builders of stored games. `game_reports.py` builds what the league's parsers return."""

from datetime import datetime, time, timedelta

from sqlalchemy.dialects.postgresql import insert

from homestand.core.clock import TAIPEI, get_taipei_date
from homestand.games.models import Game, GameDate, Team, Venue
from homestand.games.teams import CLUBS_BY_TEAM_ID, build_team
from homestand.games.venues import build_venue, read_known_venues
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.game_id import GameId
from homestand.league.types import TeamRef
from tests.support.clock import DEFAULT_TIME

DRAGONS = "AAA011"
BROTHERS = "ACN011"
LIONS = "ADD011"
GUARDIANS = "AEO011"
MONKEYS = "AJL011"
HAWKS = "AKP011"

GAME_ID = "2026-A-301"
TODAY = get_taipei_date(DEFAULT_TIME)
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)
GAME_DURATION = timedelta(hours=3)


def get_start_time(date):
    return datetime.combine(date, time(18, 35), TAIPEI)


def build_game(game_id=GAME_ID, **overrides):
    """The Guardians at the Dragons, scheduled at Tianmu today at 18:35.

    Give `date` or `start_time`, and the other follows. A game that is over ends after 3 hours.
    """
    parsed_id = GameId.parse(game_id)
    start_time = overrides.get("start_time") or get_start_time(overrides.get("date", TODAY))
    status = overrides.get("status", GameStatus.SCHEDULED)
    is_over = status not in (GameStatus.SCHEDULED, GameStatus.LIVE)
    is_regular_season = parsed_id.kind is GameKind.REGULAR_SEASON
    defaults = {
        "id": game_id,
        "season": parsed_id.season,
        "kind": parsed_id.kind,
        "number": parsed_id.number,
        "season_half": SeasonPeriod.SECOND_HALF if is_regular_season else None,
        "away_team_id": GUARDIANS,
        "home_team_id": DRAGONS,
        "date": get_taipei_date(start_time),
        "start_time": start_time,
        "venue_id": "tianmu",
        "status": status,
        "ended_at": start_time + GAME_DURATION if is_over else None,
        "away_score": 0,
        "home_score": 0,
        "updated_at": DEFAULT_TIME,
    }
    return Game(**defaults | overrides)


def build_earlier_date(date, **overrides):
    """An item of `Game.earlier_dates`: postponed at its start time."""
    defaults = {
        "date": date,
        "start_time": get_start_time(date),
        "venue_id": "tianmu",
        "status": GameStatus.POSTPONED,
        "ended_at": get_start_time(date),
    }
    return GameDate(**defaults | overrides)


async def create_game(database, game_id=GAME_ID, **overrides):
    game = build_game(game_id, **overrides)
    await insert_games(database, game)
    return game


async def insert_games(database, *games):
    """Commit `games` with every club and ballpark. An unknown `venue_id` has no coordinates."""
    teams = [build_team(TeamRef(team_id, "")) for team_id in CLUBS_BY_TEAM_ID]
    venue_names = [*read_known_venues(), *{game.venue_id for game in games}]
    venues = [build_venue(name) for name in venue_names]
    async with database.begin() as session:
        for model, rows in ((Team, teams), (Venue, venues)):
            values = [row.model_dump() for row in rows]
            await session.exec(insert(model).values(values).on_conflict_do_nothing())
        session.add_all(games)


async def update_game(database, game_id=GAME_ID, **values):
    """Change columns directly, without the effects of a game update."""
    async with database.begin() as session:
        (await session.get_one(Game, game_id)).sqlmodel_update(values)


async def load_game(database, game_id=GAME_ID):
    async with database.begin() as session:
        return await session.get_one(Game, game_id)
