"""The fields that the server reads from the App Store's signed payloads.

The App Store writes times as Unix milliseconds, which Pydantic parses as such.
"""

from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from homestand.billing.models import Plan


class AppStorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class TransactionPayload(AppStorePayload):
    bundle_id: str
    environment: str
    original_transaction_id: str
    product_id: Plan
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    signed_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None
    offer_discount_type: str | None = None


class RenewalPayload(AppStorePayload):
    auto_renew_status: bool
    signed_date: AwareDatetime
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(AppStorePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(AppStorePayload):
    data: NotificationData = NotificationData()
