"""Queues alerts in the transaction that stores their cause, at the cost of one row each."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.detection import detect_game_events
from homestand.alerts.game_alerts import build_game_alert
from homestand.alerts.models import Alert, AlertCategory, AlertDelivery, AlertText, AlertVariant
from homestand.alerts.vocabulary import load_matchup
from homestand.core.language import Language
from homestand.games.provisional_results import has_provisional_result
from homestand.games.updates import GameUpdate
from homestand.news.models import NewsCategory, NewsItem

NEWS_LIFETIME = timedelta(hours=12)
KEY_RETENTION = timedelta(days=7)
# Keeps a push under the gateways' limit of 4,096 bytes.
MAX_NEWS_BODY_LENGTH = 200

ALERT_CATEGORIES_BY_NEWS_CATEGORY = {
    NewsCategory.CHAMPION: AlertCategory.CHAMPION,
    NewsCategory.PLAYOFFS: AlertCategory.PLAYOFFS,
    NewsCategory.TRADE: AlertCategory.TRADES,
    NewsCategory.INJURY: AlertCategory.INJURIES,
}


async def enqueue_game_alerts(session: AsyncSession, *, update: GameUpdate, now: datetime) -> None:
    game = update.game
    if has_provisional_result(update.previous):
        # The delayed result is outdated. If the game is still final, it is detected again.
        await session.exec(
            delete(Alert).where(col(Alert.game_id) == game.id, col(Alert.due_at) > now)
        )
    if events := detect_game_events(update, now):
        matchup = await load_matchup(session, game=game)
        alerts = [build_game_alert(event, game, matchup, now) for event in events]
        await _insert_alerts(session, alerts)


async def enqueue_news_alert(session: AsyncSession, *, item: NewsItem) -> None:
    variant = AlertVariant(
        category=ALERT_CATEGORIES_BY_NEWS_CATEGORY[item.category],
        favorite_team_id=None,
        texts={
            Language.ENGLISH: AlertText(item.title_en, _shorten_body(item.body_en or "")),
            Language.TRADITIONAL_CHINESE: AlertText(
                item.title_zh, _shorten_body(item.body_zh or "")
            ),
        },
    )
    alert = Alert(
        key=f"news:{item.id}",
        news_item_id=item.id,
        team_id=item.team_id,
        variants=(variant,),
        due_at=item.published_at,
        expires_at=item.published_at + NEWS_LIFETIME,
    )
    await _insert_alerts(session, [alert])


async def delete_expired_alerts(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(
        delete(AlertDelivery).where(
            col(AlertDelivery.alert_id) == Alert.id, col(Alert.expires_at) <= now
        )
    )
    await session.exec(delete(Alert).where(col(Alert.expires_at) <= now - KEY_RETENTION))


async def _insert_alerts(session: AsyncSession, alerts: list[Alert]) -> None:
    column_names = Alert.model_fields.keys() - {"id"}
    rows = [{name: getattr(alert, name) for name in column_names} for alert in alerts]
    await session.exec(insert(Alert).values(rows).on_conflict_do_nothing(index_elements=["key"]))


def _shorten_body(body: str) -> str:
    return body if len(body) <= MAX_NEWS_BODY_LENGTH else f"{body[: MAX_NEWS_BODY_LENGTH - 1]}…"
