from datetime import datetime

from pydantic import Field

from homestand.billing.models import Plan, SubscriptionState
from homestand.core.schemas import Schema

# A signed transaction is about 6 KB, mostly certificates. A notification encloses two of that size.
MAX_PROOF_LENGTH = 16_000
MAX_NOTIFICATION_LENGTH = 60_000


class PurchaseProof(Schema):
    proof: str = Field(max_length=MAX_PROOF_LENGTH)


class AppStoreNotificationBody(Schema):
    signed_payload: str = Field(alias="signedPayload", max_length=MAX_NOTIFICATION_LENGTH)


class SubscriptionSummary(Schema):
    plan: Plan
    state: SubscriptionState
    ends_at: datetime
    will_renew: bool


class BillingStatus(Schema):
    subscription: SubscriptionSummary | None
    is_trial_eligible: bool
