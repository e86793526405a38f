from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from homestand.core.database import build_enum_type

# The App Store can charge a renewal after the period has ended, and it retries an undelivered
# notification only after 1 hour and after 12 more.
RENEWAL_LEEWAY = timedelta(days=1)


class Plan(StrEnum):
    """Each value is the plan's product id in the store."""

    MONTHLY = "pro_monthly"
    YEARLY = "pro_yearly"


class SubscriptionState(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Subscription(SQLModel, table=True):
    """The latest known billing period and renewal status of one store subscription."""

    __tablename__ = "subscriptions"

    original_transaction_id: str = Field(primary_key=True)
    # The row outlives its account, so that a new account cannot replay a proof signed before a
    # refund.
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    has_had_yearly_plan: bool = False

    plan: Plan = Field(sa_type=build_enum_type(Plan))
    is_trial: bool
    purchased_at: datetime
    expires_at: datetime
    revoked_at: datetime | None
    transaction_signed_at: datetime

    will_renew: bool = True
    grace_period_ends_at: datetime | None = None
    renewal_signed_at: datetime | None = None

    @property
    def ends_at(self) -> datetime:
        """The end of the period or of its grace period, or the time of its refund."""
        if self.revoked_at is not None:
            return min(self.revoked_at, self.expires_at)
        return max(self.expires_at, self.grace_period_ends_at or self.expires_at)

    @property
    def has_grace_period(self) -> bool:
        return self.ends_at > self.expires_at

    @property
    def pro_until(self) -> datetime:
        """The time at which this subscription stops granting Pro, unless a renewal arrives."""
        expects_renewal = self.will_renew and self.revoked_at is None and not self.has_grace_period
        return self.ends_at + RENEWAL_LEEWAY if expects_renewal else self.ends_at

    def get_state_at(self, now: datetime) -> SubscriptionState:
        if self.revoked_at is not None:
            return SubscriptionState.REFUNDED
        if now >= self.pro_until:
            return SubscriptionState.EXPIRED
        if now >= self.expires_at and self.has_grace_period:
            return SubscriptionState.GRACE_PERIOD
        return SubscriptionState.TRIAL if self.is_trial else SubscriptionState.ACTIVE
