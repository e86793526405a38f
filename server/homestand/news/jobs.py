"""The worker's job that derives news from results and cancels unneeded postseason games."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.jobs import JobScheduler
from homestand.games.models import Game, Team
from homestand.games.schedule_import import cancel_games
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.news.half_seasons import evaluate_half_season
from homestand.news.milestones import (
    Milestone,
    describe_half_season_title,
    describe_matchup,
    describe_series_result,
)
from homestand.news.models import ExaminedSeason, NewsItem
from homestand.news.postseason import WINS_NEEDED, evaluate_series
from homestand.news.service import insert_news_item

NEWS_INTERVAL = timedelta(minutes=1)
MAX_ALERT_AGE = timedelta(days=1)


def schedule_news_jobs(scheduler: JobScheduler) -> None:
    scheduler.add_transaction_job(derive_news, interval=NEWS_INTERVAL)


async def derive_news(session: AsyncSession, *, now: datetime) -> None:
    """Examine the two latest seasons, since a new schedule can appear before a postseason ends."""
    latest_season = select(func.max(Game.season)).correlate(None).scalar_subquery()
    statement = select(Game).where(
        col(Game.season) >= latest_season - 1, Game.status != GameStatus.CANCELLED
    )
    games = (await session.exec(statement)).all()
    teams = {team.id: team for team in await session.exec(select(Team))}

    for season in sorted({game.season for game in games}):
        season_games = [game for game in games if game.season == season]
        milestones, unneeded_game_ids = _evaluate_season(season_games, teams, now)
        await _publish_milestones(session, season, milestones, now)
        if unneeded_game_ids:
            await cancel_games(session, game_ids=unneeded_game_ids, now=now)


def _evaluate_season(
    games: Sequence[Game], teams: Mapping[str, Team], now: datetime
) -> tuple[list[Milestone], list[str]]:
    """Return the milestones that the season has reached and the ids of its unneeded games."""
    races = {
        half: evaluate_half_season([game for game in games if game.season_half is half], now=now)
        for half in (SeasonPeriod.FIRST_HALF, SeasonPeriod.SECOND_HALF)
    }
    milestones = [
        describe_half_season_title(race.title, half, teams)
        for half, race in races.items()
        if race.title
    ]
    unneeded_game_ids: list[str] = []
    for kind in WINS_NEEDED:
        series_games = _select_series_games(games, kind)
        if not series_games:
            continue
        series = evaluate_series(
            series_games,
            first_half=races[SeasonPeriod.FIRST_HALF],
            second_half=races[SeasonPeriod.SECOND_HALF],
            now=now,
        )
        milestones.append(describe_matchup(series, teams, now=now))
        if series.result:
            milestones.append(describe_series_result(series, series.result, teams))
            unneeded_game_ids += series.result.unneeded_game_ids
    return milestones, unneeded_game_ids


def _select_series_games(games: Sequence[Game], kind: GameKind) -> list[Game]:
    """Leave out games that are listed with a placeholder for an undecided opponent."""
    club_ids = {team_id for game in games if game.season_half for team_id in game.team_ids}
    return [game for game in games if game.kind is kind and club_ids.issuperset(game.team_ids)]


async def _publish_milestones(
    session: AsyncSession, season: int, milestones: Sequence[Milestone], now: datetime
) -> None:
    is_first_import = await session.get(ExaminedSeason, season) is None
    if is_first_import:
        session.add(ExaminedSeason(season=season))

    keys = [milestone.key for milestone in milestones]
    items = await session.exec(select(NewsItem).where(col(NewsItem.milestone_key).in_(keys)))
    items_by_key = {item.milestone_key: item for item in items}
    for milestone in milestones:
        should_alert = not is_first_import and now - milestone.occurred_at < MAX_ALERT_AGE
        item = _build_news_item(milestone, should_alert=should_alert, now=now)
        if stored_item := items_by_key.get(milestone.key):
            # A corrected score or a new date changes the wording, without a second alert.
            stored_item.sqlmodel_update(
                item.model_dump(exclude={"id", "should_alert", "published_at"})
            )
        else:
            await insert_news_item(session, item)


def _build_news_item(milestone: Milestone, *, should_alert: bool, now: datetime) -> NewsItem:
    return NewsItem(
        category=milestone.category,
        title_en=milestone.title.en,
        title_zh=milestone.title.zh,
        body_en=milestone.body.en,
        body_zh=milestone.body.zh,
        team_id=milestone.team_id,
        game_id=milestone.game_id,
        milestone_key=milestone.key,
        should_alert=should_alert,
        published_at=now if should_alert else milestone.occurred_at,
    )
