"""The interface to a store's signed data, and the values that it yields."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from homestand.billing.models import Plan


@dataclass(frozen=True)
class StoreTransaction:
    """One billing period, as the store knew it at `signed_at`."""

    # The same in every period of a subscription.
    original_transaction_id: str
    # The account that was signed in at the purchase; None for a purchase made outside the app.
    purchaser_id: UUID | None
    plan: Plan
    is_trial: bool
    purchased_at: datetime
    expires_at: datetime
    revoked_at: datetime | None
    signed_at: datetime


@dataclass(frozen=True)
class RenewalStatus:
    will_renew: bool
    grace_period_ends_at: datetime | None
    signed_at: datetime


@dataclass(frozen=True)
class StoreNotification:
    transaction: StoreTransaction
    renewal_status: RenewalStatus | None


class PurchaseVerifier(Protocol):
    """Both methods raise INVALID_PURCHASE_PROOF unless the store signed the data for this app."""

    def verify_proof(self, proof: str) -> StoreTransaction: ...

    def verify_notification(self, signed_payload: str) -> StoreNotification | None:
        """Return None for a valid notification that carries no transaction."""
