"""A stand-in for the App Store. Its proofs and notifications are unsigned JSON."""

from dataclasses import replace
from datetime import datetime, timedelta
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json

from homestand.billing.models import Plan, Subscription
from homestand.billing.verifier import RenewalStatus, StoreNotification, StoreTransaction
from homestand.core.errors import ApiError, ErrorCode

PayloadT = TypeVar("PayloadT")

TRIAL_DURATION = timedelta(days=7)
GRACE_PERIOD_DURATION = timedelta(days=16)
PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}


class StoreEvent(StrEnum):
    RENEW = "renew"
    CANCEL = "cancel"
    FAIL_PAYMENT = "fail_payment"
    EXPIRE = "expire"
    REFUND = "refund"


class FakePurchaseVerifier:
    def verify_proof(self, proof: str) -> StoreTransaction:
        return _decode_payload(proof, StoreTransaction)

    def verify_notification(self, signed_payload: str) -> StoreNotification:
        return _decode_payload(signed_payload, StoreNotification)


def encode_payload(payload: StoreTransaction | StoreNotification) -> str:
    return to_json(payload).decode()


def _decode_payload(text: str, payload_class: type[PayloadT]) -> PayloadT:
    try:
        return TypeAdapter(payload_class).validate_json(text)
    except ValidationError as error:
        raise ApiError(
            ErrorCode.INVALID_PURCHASE_PROOF, f"payload is not a {payload_class.__name__}"
        ) from error


def build_purchase(
    user_id: UUID, plan: Plan, *, purchased_at: datetime, is_trial: bool = False
) -> StoreTransaction:
    """Each user stands for a store customer of their own, with one subscription."""
    return StoreTransaction(
        original_transaction_id=f"fake-{user_id}",
        purchaser_id=user_id,
        plan=plan,
        is_trial=is_trial,
        purchased_at=purchased_at,
        expires_at=purchased_at + (TRIAL_DURATION if is_trial else PLAN_DURATIONS[plan]),
        revoked_at=None,
        signed_at=purchased_at,
    )


def build_current_transaction(subscription: Subscription, *, now: datetime) -> StoreTransaction:
    return StoreTransaction(
        original_transaction_id=subscription.original_transaction_id,
        purchaser_id=subscription.user_id,
        plan=subscription.plan,
        is_trial=subscription.is_trial,
        purchased_at=subscription.purchased_at,
        expires_at=subscription.expires_at,
        revoked_at=subscription.revoked_at,
        signed_at=now,
    )


def build_notification(
    event: StoreEvent, transaction: StoreTransaction, *, now: datetime
) -> StoreNotification:
    """Return what the store sends when `event` happens to the period of `transaction`."""
    transaction = replace(transaction, signed_at=now)
    match event:
        case StoreEvent.RENEW:
            expires_at = max(now, transaction.expires_at) + PLAN_DURATIONS[transaction.plan]
            transaction = replace(
                transaction,
                is_trial=False,
                purchased_at=now,
                expires_at=expires_at,
                revoked_at=None,
            )
        case StoreEvent.FAIL_PAYMENT | StoreEvent.EXPIRE:
            transaction = replace(transaction, expires_at=min(now, transaction.expires_at))
        case StoreEvent.REFUND:
            transaction = replace(transaction, revoked_at=now)
    is_in_grace_period = event is StoreEvent.FAIL_PAYMENT
    renewal_status = RenewalStatus(
        will_renew=event is StoreEvent.RENEW or is_in_grace_period,
        grace_period_ends_at=now + GRACE_PERIOD_DURATION if is_in_grace_period else None,
        signed_at=now,
    )
    return StoreNotification(transaction, renewal_status)
