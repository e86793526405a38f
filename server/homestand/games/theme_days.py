"""Theme days. The league does not publish them, so moderators and the operator do."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import send_notification
from homestand.games.channels import SCHEDULE_CHANGED_CHANNEL
from homestand.games.models import Game, ThemeDay

MAX_THEME_TITLE_LENGTH = 60
MAX_THEME_DAY_COUNT = 14


async def delete_theme_day(session: AsyncSession, *, team_id: str, theme_date: date) -> None:
    await session.exec(delete(ThemeDay).filter_by(team_id=team_id, date=theme_date))
    await send_notification(session, channel=SCHEDULE_CHANGED_CHANNEL)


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
