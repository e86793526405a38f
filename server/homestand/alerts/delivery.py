"""Sends the outbox through one gateway. No transaction stays open during a send."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, func, literal, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.fan_out import fan_out_due_alerts
from homestand.alerts.models import Alert, AlertDelivery, Device, Platform
from homestand.alerts.push.dispatcher import (
    BATCH_SIZE,
    PushDispatcher,
    PushResults,
    group_ids_by_retry_delay,
)
from homestand.alerts.push.sender import AlertMessage, Push, PushOutcome
from homestand.alerts.schemas import AlertPayload
from homestand.core.language import Language


async def deliver_alerts(dispatcher: PushDispatcher) -> None:
    """A batch holds one alert, so that a device receives the alerts of a game in order."""
    while True:
        now = dispatcher.clock.now()
        async with dispatcher.database.begin() as session:
            await fan_out_due_alerts(session, now=now)
            alert = await _find_next_alert(session, dispatcher.platform, now)
            if alert is None:
                return
            await _delete_superseded_retries(session, alert, dispatcher.platform)
            pushes = await _load_pushes(session, alert, dispatcher.platform, now)
        await dispatcher.send_batch(pushes, partial(_store_results, alert))


def _is_due(platform: Platform, now: datetime) -> ColumnElement[bool]:
    return and_(AlertDelivery.platform == platform, AlertDelivery.due_at <= now)


async def _find_next_alert(
    session: AsyncSession, platform: Platform, now: datetime
) -> Alert | None:
    """Game alerts go before news, which has a larger audience and can wait."""
    due_deliveries = select(AlertDelivery).where(
        AlertDelivery.alert_id == Alert.id, _is_due(platform, now)
    )
    statement = (
        select(Alert)
        .where(Alert.expires_at > now, due_deliveries.exists())
        .order_by(col(Alert.game_id).is_(None), col(Alert.id))
        .limit(1)
    )
    return (await session.exec(statement)).first()


async def _delete_superseded_retries(
    session: AsyncSession, alert: Alert, platform: Platform
) -> None:
    """A retry after a later alert of the same game would show an outdated score last."""
    if alert.game_id is None:
        return
    later_alerts = select(Alert).where(Alert.game_id == alert.game_id, col(Alert.id) > alert.id)
    await session.exec(
        delete(AlertDelivery).where(
            col(AlertDelivery.alert_id) == alert.id,
            col(AlertDelivery.platform) == platform,
            col(AlertDelivery.attempt_count) > 0,
            later_alerts.exists(),
        )
    )


async def _load_pushes(
    session: AsyncSession, alert: Alert, platform: Platform, now: datetime
) -> list[Push]:
    messages = _build_messages(alert)
    rows = await session.exec(
        select(Device, AlertDelivery.variant_index, col(AlertDelivery.language))
        .join(AlertDelivery)
        .where(AlertDelivery.alert_id == alert.id, _is_due(platform, now))
        .limit(BATCH_SIZE)
    )
    return [Push(device, messages[index, language]) for device, index, language in rows]


def _build_messages(alert: Alert) -> dict[tuple[int, Language], AlertMessage]:
    return {
        (variant_index, language): AlertMessage(
            key=alert.key,
            text=text,
            payload=AlertPayload(
                category=variant.category,
                game_id=alert.game_id,
                news_item_id=alert.news_item_id,
                team_id=alert.team_id,
            ),
            expires_at=alert.expires_at,
        )
        for variant_index, variant in enumerate(alert.variants)
        for language, text in variant.texts.items()
    }


async def _store_results(
    alert: Alert, session: AsyncSession, results: PushResults, now: datetime
) -> None:
    finished_ids = [
        device_id
        for device_id, result in results.items()
        if result.outcome is not PushOutcome.UNAVAILABLE
    ]

    def match_deliveries(device_ids: list[UUID]) -> ColumnElement[bool]:
        return and_(
            AlertDelivery.alert_id == alert.id, col(AlertDelivery.device_id).in_(device_ids)
        )

    await session.exec(delete(AlertDelivery).where(match_deliveries(finished_ids)))
    attempt_count = col(AlertDelivery.attempt_count)
    for retry_delay, device_ids in group_ids_by_retry_delay(results).items():
        backoff = literal(retry_delay) * func.power(2, attempt_count)
        await session.exec(
            update(AlertDelivery)
            .where(match_deliveries(device_ids))
            .values(attempt_count=attempt_count + 1, due_at=literal(now) + backoff)
        )
