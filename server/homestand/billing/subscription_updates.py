"""Merges store data into a subscription, whatever the order and number of its deliveries."""

from homestand.billing.models import Plan, Subscription
from homestand.billing.verifier import RenewalStatus, StoreTransaction


def build_transaction_columns(transaction: StoreTransaction) -> dict[str, object]:
    return {
        "original_transaction_id": transaction.original_transaction_id,
        "plan": transaction.plan,
        "is_trial": transaction.is_trial,
        "purchased_at": transaction.purchased_at,
        "expires_at": transaction.expires_at,
        "revoked_at": transaction.revoked_at,
        "transaction_signed_at": transaction.signed_at,
    }


def is_outdated(transaction: StoreTransaction, subscription: Subscription) -> bool:
    # The period is compared first, because a refund of an earlier period has a later signature.
    received_version = (transaction.purchased_at, transaction.signed_at)
    return received_version < (subscription.purchased_at, subscription.transaction_signed_at)


def merge_transaction(subscription: Subscription, transaction: StoreTransaction) -> None:
    if transaction.plan is Plan.YEARLY:
        subscription.has_had_yearly_plan = True
    if transaction.purchased_at > subscription.purchased_at:
        # A proof carries no renewal status, but renewal is on at the time of every purchase.
        # A renewal is charged, and signed, up to a day before its period starts.
        charged_at = min(transaction.purchased_at, transaction.signed_at)
        merge_renewal_status(
            subscription,
            RenewalStatus(will_renew=True, grace_period_ends_at=None, signed_at=charged_at),
        )
    if not is_outdated(transaction, subscription):
        subscription.sqlmodel_update(build_transaction_columns(transaction))


def merge_renewal_status(subscription: Subscription, status: RenewalStatus) -> None:
    if subscription.renewal_signed_at and status.signed_at < subscription.renewal_signed_at:
        return
    subscription.will_renew = status.will_renew
    subscription.grace_period_ends_at = status.grace_period_ends_at
    subscription.renewal_signed_at = status.signed_at
