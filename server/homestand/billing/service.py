"""Binds verified purchases to accounts, and derives `User.pro_until` from them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.billing.models import Subscription
from homestand.billing.schemas import BillingStatus, SubscriptionSummary
from homestand.billing.subscription_updates import (
    build_transaction_columns,
    is_outdated,
    merge_renewal_status,
    merge_transaction,
)
from homestand.billing.verifier import StoreNotification, StoreTransaction
from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.core.errors import ApiError, ErrorCode


async def redeem_purchase(
    session: AsyncSession, *, user_id: UUID, transaction: StoreTransaction
) -> None:
    """Apply a proof that `user_id` sent. A subscription without an owner becomes theirs."""
    subscription = await _store_transaction(session, transaction)
    if subscription.user_id not in (None, user_id):
        raise ApiError(
            ErrorCode.PURCHASE_BOUND_TO_OTHER_ACCOUNT,
            f"subscription is not bound to user_id={user_id}",
        )
    subscription.user_id = user_id
    await _update_pro_until(session, user_id)


async def apply_notification(session: AsyncSession, *, notification: StoreNotification) -> None:
    subscription = await _store_transaction(session, notification.transaction)
    if notification.renewal_status is not None:
        merge_renewal_status(subscription, notification.renewal_status)
    if subscription.user_id is not None:
        await _update_pro_until(session, subscription.user_id)


async def get_billing_status(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> BillingStatus:
    subscriptions = await list_subscriptions(session, user_id=user_id)
    latest = find_latest_subscription(subscriptions)
    return BillingStatus(
        subscription=_summarize_subscription(latest, now) if latest else None,
        is_trial_eligible=not any(row.has_had_yearly_plan for row in subscriptions),
    )


async def list_subscriptions(session: AsyncSession, *, user_id: UUID) -> Sequence[Subscription]:
    """An account has one subscription for each store account that has paid for it."""
    return (await session.exec(select(Subscription).where(Subscription.user_id == user_id))).all()


def find_latest_subscription(subscriptions: Sequence[Subscription]) -> Subscription | None:
    return max(subscriptions, key=lambda subscription: subscription.pro_until, default=None)


def _summarize_subscription(subscription: Subscription, now: datetime) -> SubscriptionSummary:
    return SubscriptionSummary(
        plan=subscription.plan,
        state=subscription.get_state_at(now),
        ends_at=subscription.ends_at,
        will_renew=subscription.will_renew,
    )


async def _store_transaction(session: AsyncSession, transaction: StoreTransaction) -> Subscription:
    """Merge `transaction` into its subscription, which stays locked until the commit."""
    await session.exec(
        insert(Subscription).values(build_transaction_columns(transaction)).on_conflict_do_nothing()
    )
    subscription = await session.get_one(
        Subscription, transaction.original_transaction_id, with_for_update=True
    )
    if transaction.purchaser_id is not None and not is_outdated(transaction, subscription):
        await _bind_to_purchaser(session, subscription, transaction.purchaser_id)
    merge_transaction(subscription, transaction)
    return subscription


async def _bind_to_purchaser(
    session: AsyncSession, subscription: Subscription, purchaser_id: UUID
) -> None:
    """The store reuses a subscription when its customer pays again from another of our accounts."""
    previous_owner_id = subscription.user_id
    if purchaser_id == previous_owner_id or await session.get(User, purchaser_id) is None:
        return
    subscription.user_id = purchaser_id
    if previous_owner_id is not None:
        await _update_pro_until(session, previous_owner_id)


async def _update_pro_until(session: AsyncSession, user_id: UUID) -> None:
    # The row lock serializes updates that come from different subscriptions of one user.
    user = await session.get_one(
        User, user_id, with_for_update=FOR_NO_KEY_UPDATE, populate_existing=True
    )
    latest = find_latest_subscription(await list_subscriptions(session, user_id=user_id))
    user.pro_until = latest.pro_until if latest else None
