"""The routes that issue and revoke tokens."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Request

from homestand.accounts.auth_sessions import revoke_auth_session, rotate_refresh_token
from homestand.accounts.client_network import ClientNetworkHash
from homestand.accounts.mail import MailSender
from homestand.accounts.schemas import (
    GuestToken,
    RefreshTokenRequest,
    SignInCodeReceipt,
    SignInCodeRequest,
    SignInCodeVerification,
    SignInResult,
    TokenPair,
)
from homestand.accounts.sign_in import redeem_sign_in_code, send_sign_in_code
from homestand.core.dependencies import Claims, CurrentRuntime, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.tokens import AccessClaims, encode_access_token

GUEST_TOKEN_LIFETIME = timedelta(days=30)

router = APIRouter(prefix="/auth")


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.adapters.mail_sender
    return mail_sender


@router.post("/guest")
async def create_guest_token(runtime: CurrentRuntime, now: CurrentTime) -> GuestToken:
    claims = AccessClaims(subject=uuid4(), is_guest=True, expires_at=now + GUEST_TOKEN_LIFETIME)
    return GuestToken(
        access_token=encode_access_token(claims, secret_key=runtime.settings.secret_key)
    )


@router.post("/request")
async def request_sign_in_code(
    body: SignInCodeRequest,
    runtime: CurrentRuntime,
    mail_sender: Annotated[MailSender, Depends(get_mail_sender)],
    network_hash: ClientNetworkHash,
) -> SignInCodeReceipt:
    return await send_sign_in_code(
        runtime, mail_sender, email=body.email, language=body.language, network_hash=network_hash
    )


@router.post("/verify")
async def verify_sign_in_code(
    body: SignInCodeVerification, runtime: CurrentRuntime, network_hash: ClientNetworkHash
) -> SignInResult:
    return await redeem_sign_in_code(
        runtime, email=body.email, code=body.code, language=body.language, network_hash=network_hash
    )


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, runtime: CurrentRuntime, now: CurrentTime
) -> TokenPair:
    # Commits before the refusal below, so that the revocation of a reused token holds.
    async with runtime.database.begin() as session:
        tokens = await rotate_refresh_token(
            session,
            refresh_token=body.refresh_token,
            secret_key=runtime.settings.secret_key,
            now=now,
        )
    if tokens is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "refresh_token is invalid, expired or revoked")
    return tokens


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    body: RefreshTokenRequest, _claims: Claims, session: Session, runtime: CurrentRuntime
) -> None:
    """Accepts a guest token, because a phone that signed out offline calls this later."""
    await revoke_auth_session(
        session, refresh_token=body.refresh_token, secret_key=runtime.settings.secret_key
    )
