from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from homestand.accounts.dependencies import CurrentUser
from homestand.billing import service
from homestand.billing.schemas import AppStoreNotificationBody, BillingStatus, PurchaseProof
from homestand.billing.verifier import PurchaseVerifier
from homestand.core.dependencies import CurrentTime, Session

router = APIRouter(prefix="/billing", tags=["billing"])


async def get_purchase_verifier(request: Request) -> PurchaseVerifier:
    verifier: PurchaseVerifier = request.app.state.adapters.purchase_verifier
    return verifier


Verifier = Annotated[PurchaseVerifier, Depends(get_purchase_verifier)]


@router.get("/status")
async def get_billing_status(
    user: CurrentUser, session: Session, now: CurrentTime
) -> BillingStatus:
    return await service.get_billing_status(session, user_id=user.id, now=now)


@router.post("/purchases")
async def redeem_purchase(
    body: PurchaseProof, user: CurrentUser, verifier: Verifier, session: Session, now: CurrentTime
) -> BillingStatus:
    """Apply a proof of purchase to the caller's account. Sending it again changes nothing."""
    transaction = verifier.verify_proof(body.proof)
    await service.redeem_purchase(session, user_id=user.id, transaction=transaction)
    return await service.get_billing_status(session, user_id=user.id, now=now)


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
async def receive_app_store_notification(
    body: AppStoreNotificationBody, verifier: Verifier, session: Session
) -> None:
    """App Store Server Notifications V2. The payload's signature authenticates the caller."""
    notification = verifier.verify_notification(body.signed_payload)
    if notification is not None:
        await service.apply_notification(session, notification=notification)
