"""Invented theme days: a title for each club's home weekend, and one for today's final."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.clock import get_taipei_date
from homestand.games.models import Game, ThemeDay
from homestand.games.theme_days import store_theme_days
from homestand.league.codes import GameKind, GameStatus

TITLES = (
    "搖滾之夜",
    "親子同樂日",
    "復古球衣日",
    "毛孩進場趴",
    "啦啦隊應援祭",
    "夜市美食節",
    "煙火感謝祭",
    "動漫主題日",
    "傳奇球星日",
    "校園青春趴",
    "原民文化祭",
)
SATURDAY = 5


async def seed_theme_days(session: AsyncSession, *, now: datetime) -> None:
    if (await session.exec(select(ThemeDay).limit(1))).first():
        return
    games = await session.exec(select(Game).where(Game.kind == GameKind.REGULAR_SEASON))
    theme_days = {
        (game.date, game.home_team_id): _build_theme_day(game)
        for game in games
        if _has_theme(game, now)
    }
    if theme_days:
        await store_theme_days(session, theme_days=list(theme_days.values()))


def _has_theme(game: Game, now: datetime) -> bool:
    if game.date == get_taipei_date(now):
        return game.status is GameStatus.FINAL
    return game.date.weekday() >= SATURDAY


def _build_theme_day(game: Game) -> ThemeDay:
    title_index = (game.date.isocalendar().week + sum(game.home_team_id.encode())) % len(TITLES)
    return ThemeDay(date=game.date, team_id=game.home_team_id, title=TITLES[title_index])
