from datetime import timedelta

from dev.fakes.store import build_purchase
from dev.personas import PersonaContext
from homestand.billing.models import Plan
from homestand.billing.service import redeem_purchase

# Longer than a monthly period and shorter than a yearly one.
PURCHASE_AGE = timedelta(days=45)


async def seed_subscription(context: PersonaContext, *, has_lapsed: bool = False) -> None:
    """Give the user a fake store subscription, which the dev panel can renew or expire."""
    transaction = build_purchase(
        context.user.id,
        Plan.MONTHLY if has_lapsed else Plan.YEARLY,
        purchased_at=context.now - PURCHASE_AGE,
    )
    await redeem_purchase(context.session, user_id=context.user.id, transaction=transaction)
