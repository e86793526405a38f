"""News and theme days that a moderator publishes, each logged so that it can be undone."""

from collections.abc import Collection
from datetime import date, datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import ThemeDay
from homestand.games.theme_days import (
    delete_theme_day,
    load_home_dates,
    require_home_games,
    store_theme_days,
)
from homestand.news.service import publish_news_item
from homestand.review.models import ActionKind, ModeratorAction, ThemeDayChange
from homestand.review.schemas import NewsPublication, ThemeDayDraft


async def publish_news(
    session: AsyncSession, *, moderator: User, draft: NewsPublication, now: datetime
) -> ModeratorAction:
    """A repeated `draft.action_id` returns the first action, so that fans get one alert."""
    if logged_action := await session.get(ModeratorAction, draft.action_id):
        return logged_action
    item = await publish_news_item(session, draft=draft, now=now)
    action = ModeratorAction(
        id=draft.action_id,
        kind=ActionKind.PUBLISH_NEWS,
        moderator_id=moderator.id,
        title=item.title_zh,
        news_item_id=item.id,
        created_at=now,
    )
    session.add(action)
    return action


async def publish_theme_days(
    session: AsyncSession, *, moderator: User, draft: ThemeDayDraft, now: datetime
) -> ModeratorAction:
    theme_days = [
        ThemeDay(date=theme_date, team_id=draft.team_id, title=draft.title)
        for theme_date in sorted(draft.dates)
    ]
    require_home_games(theme_days, await load_home_dates(session, first_date=min(draft.dates)))
    previous_titles = await _load_titles(session, team_id=draft.team_id, dates=draft.dates)
    await store_theme_days(session, theme_days=theme_days)
    action = ModeratorAction(
        kind=ActionKind.SET_THEME_DAYS,
        moderator_id=moderator.id,
        title=draft.title,
        theme_day_change=ThemeDayChange(team_id=draft.team_id, previous_titles=previous_titles),
        created_at=now,
    )
    session.add(action)
    return action


async def remove_theme_day(
    session: AsyncSession, *, moderator: User, team_id: str, theme_date: date, now: datetime
) -> ModeratorAction:
    previous_titles = await _load_titles(session, team_id=team_id, dates=[theme_date])
    if previous_titles[theme_date] is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"team_id={team_id} has no theme day on {theme_date}")
    await delete_theme_day(session, team_id=team_id, theme_date=theme_date)
    action = ModeratorAction(
        kind=ActionKind.REMOVE_THEME_DAY,
        moderator_id=moderator.id,
        title=previous_titles[theme_date],
        theme_day_change=ThemeDayChange(team_id=team_id, previous_titles=previous_titles),
        created_at=now,
    )
    session.add(action)
    return action


async def revert_theme_days(
    session: AsyncSession, *, change: ThemeDayChange, expected_title: str | None
) -> None:
    """Restore the previous titles, unless a date's title is no longer `expected_title`."""
    titles = await _load_titles(session, team_id=change.team_id, dates=change.previous_titles)
    if set(titles.values()) != {expected_title}:
        raise ApiError(ErrorCode.UNDO_UNAVAILABLE, "a theme day has changed since the action")
    for theme_date, title in change.previous_titles.items():
        if title is None:
            await delete_theme_day(session, team_id=change.team_id, theme_date=theme_date)
        else:
            theme_day = ThemeDay(date=theme_date, team_id=change.team_id, title=title)
            await store_theme_days(session, theme_days=[theme_day])


async def _load_titles(
    session: AsyncSession, *, team_id: str, dates: Collection[date]
) -> dict[date, str | None]:
    statement = select(col(ThemeDay.date), ThemeDay.title).where(
        ThemeDay.team_id == team_id, col(ThemeDay.date).in_(dates)
    )
    titles = dict((await session.exec(statement)).all())
    return {theme_date: titles.get(theme_date) for theme_date in dates}
