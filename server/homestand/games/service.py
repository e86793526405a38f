"""Queries for one game, for Today and for a season."""

from datetime import date, timedelta

from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import Game, GameDate
from homestand.games.overviews import load_overviews
from homestand.games.schemas import (
    GameOverview,
    ScheduleEntry,
    SeasonList,
    SeasonSchedule,
    TodayGames,
)
from homestand.games.summaries import GameReferences, load_references
from homestand.league.codes import GameStatus

UPCOMING_STATUSES = (GameStatus.SCHEDULED, GameStatus.SUSPENDED)


async def get_game(session: AsyncSession, *, game_id: str) -> Game:
    game = await session.get(Game, game_id)
    if game is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"game_id={game_id} does not exist")
    return game


async def load_today(session: AsyncSession, *, today: date) -> TodayGames:
    yesterday = today - timedelta(days=1)
    overviews = await _load_recent_overviews(session, yesterday, today)
    games = [game for game in overviews if game.date == today or game.status is GameStatus.LIVE]
    yesterday_games = [
        game for game in overviews if game.date == yesterday and game.status is GameStatus.FINAL
    ]
    has_play_started = any(game.date == today and _has_started(game) for game in games)

    next_games = await _load_next_games(session, today)
    listed_next_games = [] if games else [(game, game.current_date) for game in next_games]
    return TodayGames(
        date=today,
        games=games,
        yesterday_games=[] if has_play_started else yesterday_games,
        next_game_date=next_games[0].date if next_games else None,
        next_games=await load_overviews(session, dated_games=listed_next_games),
    )


async def load_seasons(session: AsyncSession, *, today: date) -> SeasonList:
    # One index lookup a year, where GROUP BY would read every game.
    first_season = select(func.min(Game.season)).scalar_subquery()
    last_season = select(func.max(Game.season)).scalar_subquery()
    year = func.generate_series(first_season, last_season).column_valued("year")
    final_date = select(func.max(Game.date)).where(Game.season == year).scalar_subquery()
    statement = select(year, final_date).where(final_date.is_not(None))
    last_dates = dict((await session.exec(statement)).all())
    unfinished_seasons = [season for season, last_date in last_dates.items() if last_date >= today]
    return SeasonList(
        seasons=sorted(last_dates, reverse=True),
        current_season=min(unfinished_seasons, default=max(last_dates, default=None)),
    )


async def load_schedule(session: AsyncSession, *, season: int) -> SeasonSchedule:
    games = (await session.exec(select(Game).where(Game.season == season))).all()
    references = await load_references(session, games=games)
    entries = [
        _build_schedule_entry(game, game_date, references)
        for game in games
        for game_date in game.all_dates
    ]
    return SeasonSchedule(
        season=season,
        teams=list(references.teams.values()),
        venues=list(references.venues.values()),
        entries=sorted(entries, key=lambda entry: (entry.start_time, entry.number)),
    )


async def _load_recent_overviews(
    session: AsyncSession, yesterday: date, today: date
) -> list[GameOverview]:
    """Return the live games and the games of both dates, including any moved away from them."""
    statement = select(Game).where(
        or_(
            Game.status == GameStatus.LIVE,
            col(Game.date).between(yesterday, today),
            and_(Game.date > today, func.jsonb_array_length(Game.earlier_dates) > 0),
        )
    )
    dated_games = [
        (game, game_date)
        for game in await session.exec(statement)
        for game_date in game.all_dates
        if game_date.date in (yesterday, today) or game_date.status is GameStatus.LIVE
    ]
    overviews = await load_overviews(session, dated_games=dated_games)
    return sorted(overviews, key=lambda game: (game.start_time, game.number))


async def _load_next_games(session: AsyncSession, today: date) -> list[Game]:
    is_upcoming = and_(Game.date > today, col(Game.status).in_(UPCOMING_STATUSES))
    next_date = select(func.min(Game.date)).where(is_upcoming).correlate(None).scalar_subquery()
    statement = select(Game).where(is_upcoming, Game.date == next_date)
    return list(await session.exec(statement.order_by(col(Game.start_time), col(Game.number))))


def _has_started(game: GameOverview) -> bool:
    if game.status is GameStatus.SUSPENDED:
        return game.ended_at is not None
    return game.status in (GameStatus.LIVE, GameStatus.FINAL)


def _build_schedule_entry(
    game: Game, game_date: GameDate, references: GameReferences
) -> ScheduleEntry:
    is_postponed = game_date.status is GameStatus.POSTPONED
    return ScheduleEntry(
        game_id=game.id,
        kind=game.kind,
        number=game.number,
        date=game_date.date,
        start_time=game_date.start_time,
        status=game_date.status,
        rescheduled_date=None if game_date.date == game.date else game.date,
        venue_id=game_date.venue_id,
        theme_day=references.get_theme_day(game, game_date),
        away_team_id=game.away_team_id,
        home_team_id=game.home_team_id,
        away_score=0 if is_postponed else game.away_score,
        home_score=0 if is_postponed else game.home_score,
    )
