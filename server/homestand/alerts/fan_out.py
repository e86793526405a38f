"""Creates the deliveries of an alert in one statement, which applies the fans' preferences."""

from datetime import datetime

from sqlalchemy import ColumnElement, Insert, and_, case, insert, literal, or_, select, true
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.alerts.models import Alert, AlertDelivery, AlertPreferences, AlertVariant, Device


async def fan_out_due_alerts(session: AsyncSession, *, now: datetime) -> None:
    claimed_alerts = await session.exec(
        update(Alert)
        .where(~col(Alert.is_fanned_out), col(Alert.due_at) <= now, col(Alert.expires_at) > now)
        .values(is_fanned_out=True)
        .returning(Alert)
    )
    for alert in claimed_alerts.scalars().all():
        await session.exec(_build_deliveries_insert(alert, now))


def _build_deliveries_insert(alert: Alert, now: datetime) -> Insert:
    conditions = [_build_audience_condition(variant) for variant in alert.variants]
    columns = [
        literal(alert.id).label("alert_id"),
        col(Device.platform).label("platform"),
        col(Device.id).label("device_id"),
        case(*((condition, index) for index, condition in enumerate(conditions))).label(
            "variant_index"
        ),
        col(User.language).label("language"),
        literal(0).label("attempt_count"),
        literal(now).label("due_at"),
    ]
    deliveries = (
        select(*columns)
        .join_from(Device, User)
        .outerjoin(AlertPreferences)
        .where(or_(*conditions), col(Device.available_at) <= now)
        # A device that is being deleted would violate the foreign key, or cause a deadlock.
        .with_for_update(of=Device, read=True, key_share=True, skip_locked=True)
    )
    return insert(AlertDelivery).from_select([column.name for column in columns], deliveries)


def _build_audience_condition(variant: AlertVariant) -> ColumnElement[bool]:
    # The column is null for a user who has never changed a preference.
    is_enabled = col(getattr(AlertPreferences, variant.category)).is_not(False)
    team_id = variant.favorite_team_id
    return and_(is_enabled, col(User.favorite_team_id) == team_id if team_id else true())
