"""The fake store's server side. Its customer is the signed-in user, on any device."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from dev.fakes.store import (
    StoreEvent,
    build_current_transaction,
    build_notification,
    build_purchase,
    encode_payload,
)
from homestand.accounts.dependencies import CurrentUser
from homestand.billing import service
from homestand.billing.models import Plan
from homestand.billing.verifier import StoreTransaction
from homestand.core.dependencies import CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.schemas import Schema

router = APIRouter(prefix="/store")


class StoreProof(Schema):
    proof: str | None


async def find_current_transaction(
    user: CurrentUser, session: Session, now: CurrentTime
) -> StoreTransaction | None:
    subscriptions = await service.list_subscriptions(session, user_id=user.id)
    subscription = service.find_latest_subscription(subscriptions)
    return build_current_transaction(subscription, now=now) if subscription else None


CurrentTransaction = Annotated[StoreTransaction | None, Depends(find_current_transaction)]


@router.post("/purchases/{plan}")
async def purchase_plan(
    plan: Plan, user: CurrentUser, session: Session, now: CurrentTime
) -> StoreProof:
    """Issue a proof. The account becomes Pro only when the app redeems it."""
    status = await service.get_billing_status(session, user_id=user.id, now=now)
    is_trial = plan is Plan.YEARLY and status.is_trial_eligible
    transaction = build_purchase(user.id, plan, purchased_at=now, is_trial=is_trial)
    return StoreProof(proof=encode_payload(transaction))


@router.get("/latest-purchase")
async def get_latest_purchase(transaction: CurrentTransaction) -> StoreProof:
    return StoreProof(proof=encode_payload(transaction) if transaction else None)


@router.post("/events/{event}", status_code=HTTPStatus.NO_CONTENT)
async def send_store_event(
    event: StoreEvent, transaction: CurrentTransaction, session: Session, now: CurrentTime
) -> None:
    if transaction is None:
        raise ApiError(ErrorCode.NOT_FOUND, "the signed-in user has no subscription")
    notification = build_notification(event, transaction, now=now)
    await service.apply_notification(session, notification=notification)
