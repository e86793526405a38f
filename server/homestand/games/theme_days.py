"""Theme days. The league does not publish them, so moderators and the operator do."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import send_notification
from homestand.games.channels import SCHEDULE_CHANGED_CHANNEL
from homestand.games.models import Game, ThemeDay

MAX_THEME_TITLE_LENGTH = 60
MAX_THEME_DAY_COUNT = 14


async def list_theme_days(session: AsyncSession, *, first_date: date) -> Sequence[ThemeDay]:
    statement = select(ThemeDay).where(ThemeDay.date >= first_date)
    return (await session.exec(statement.order_by(col(ThemeDay.date), ThemeDay.team_id))).all()


async def set_theme_days(
    session: AsyncSession, *, team_id: str, first_date: date, last_date: date, title: str
) -> list[ThemeDay]:
    """Give each date of the inclusive range `title`, replacing any title that it has."""
    theme_days = build_theme_days(team_id, first_date, last_date, title)
    require_home_games(theme_days, await load_home_dates(session, first_date=first_date))
    await store_theme_days(session, theme_days=theme_days)
    return theme_days


async def delete_theme_day(session: AsyncSession, *, team_id: str, theme_date: date) -> None:
    await session.exec(delete(ThemeDay).filter_by(team_id=team_id, date=theme_date))
    await send_notification(session, channel=SCHEDULE_CHANGED_CHANNEL)


def build_theme_days(team_id: str, first_date: date, last_date: date, title: str) -> list[ThemeDay]:
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_THEME_DAY_COUNT:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"date range {first_date} to {last_date} must cover 1 to {MAX_THEME_DAY_COUNT} days",
            field="last_date",
        )
    if not 1 <= len(title) <= MAX_THEME_TITLE_LENGTH:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"title has {len(title)} characters, expected 1 to {MAX_THEME_TITLE_LENGTH}",
            field="title",
        )
    dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [ThemeDay(date=theme_date, team_id=team_id, title=title) for theme_date in dates]


async def load_home_dates(session: AsyncSession, *, first_date: date) -> set[tuple[date, str]]:
    """Return (date, home team id) of the games from `first_date`, postponed dates included."""
    games = await session.exec(select(Game).where(Game.date >= first_date))
    return {(game_date.date, game.home_team_id) for game in games for game_date in game.all_dates}


def require_home_games(theme_days: Sequence[ThemeDay], home_dates: set[tuple[date, str]]) -> None:
    for theme_day in theme_days:
        if (theme_day.date, theme_day.team_id) not in home_dates:
            raise ApiError(
                ErrorCode.NO_HOME_GAME,
                f"team_id={theme_day.team_id} has no home game on {theme_day.date}",
                date=theme_day.date.isoformat(),
            )


async def store_theme_days(session: AsyncSession, *, theme_days: Sequence[ThemeDay]) -> None:
    statement = insert(ThemeDay).values([theme_day.model_dump() for theme_day in theme_days])
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["date", "team_id"], set_={"title": statement.excluded.title}
        )
    )
    await send_notification(session, channel=SCHEDULE_CHANGED_CHANNEL)
