"""The two steps of email sign-in.

Each step owns its transactions: attempts and limits must stay counted after a refusal, and no
pooled connection may be held during hashing or mail delivery.
"""

import logging
import secrets
from datetime import timedelta

from homestand.accounts import sign_in_codes
from homestand.accounts.auth_sessions import start_auth_session
from homestand.accounts.hashing import hash_code, hash_identifier, verify_code_hash
from homestand.accounts.mail import Mail, MailDeliveryError, MailSender, RecipientRejectedError
from homestand.accounts.schemas import CODE_LENGTH, SignInCodeReceipt, SignInResult
from homestand.accounts.service import build_profile, get_or_create_user
from homestand.accounts.sign_in_codes import CODE_LIFETIME_MINUTES, RESEND_INTERVAL_SECONDS
from homestand.accounts.sign_in_mail import build_sign_in_mail
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.language import Language
from homestand.core.outages import Dependency, DependencyError
from homestand.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from homestand.core.runtime import Runtime

logger = logging.getLogger(__name__)

CODES_PER_EMAIL = RateLimit("sign_in_codes_per_email", 5, timedelta(hours=1))
ATTEMPTS_PER_EMAIL = RateLimit("sign_in_attempts_per_email", 15, timedelta(hours=6))
# A ballpark's Wi-Fi or a carrier's NAT puts thousands of fans behind one address.
CODES_PER_NETWORK = RateLimit("sign_in_codes_per_network", 1000, timedelta(minutes=10))
ATTEMPTS_PER_NETWORK = RateLimit("sign_in_attempts_per_network", 2000, timedelta(minutes=10))


async def send_sign_in_code(
    runtime: Runtime, mail_sender: MailSender, *, email: str, language: Language, network_hash: str
) -> SignInCodeReceipt:
    """Mail a new code, unless one was just sent. Accounts are not read, so none is revealed."""
    now = runtime.clock.now()
    email_hash = hash_identifier(email, secret_key=runtime.settings.secret_key)
    async with runtime.database.begin() as session:
        delay_seconds = await sign_in_codes.get_resend_delay_seconds(
            session, email_hash=email_hash, now=now
        )
        if delay_seconds > 0:
            return SignInCodeReceipt(email=email, resend_after_seconds=delay_seconds)
        await enforce_rate_limit(session, CODES_PER_EMAIL, key=email_hash, now=now)
        await enforce_rate_limit(session, CODES_PER_NETWORK, key=network_hash, now=now)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = await hash_code(code)
    mail = build_sign_in_mail(
        email=email, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES, language=language
    )
    await _deliver_mail(runtime, mail_sender, mail, email_hash=email_hash)

    # Stored after delivery, so that a failed resend leaves the previous code valid.
    async with runtime.database.begin() as session:
        await sign_in_codes.store_code(session, email_hash=email_hash, code_hash=code_hash, now=now)
    return SignInCodeReceipt(email=email, resend_after_seconds=RESEND_INTERVAL_SECONDS)


async def redeem_sign_in_code(
    runtime: Runtime, *, email: str, code: str, language: Language, network_hash: str
) -> SignInResult:
    """Exchange a correct code for tokens, creating the account on the first sign-in."""
    now = runtime.clock.now()
    secret_key = runtime.settings.secret_key
    email_hash = hash_identifier(email, secret_key=secret_key)
    async with runtime.database.begin() as session:
        stored_code = await sign_in_codes.count_attempt(session, email_hash=email_hash, now=now)
        await enforce_rate_limit(session, ATTEMPTS_PER_EMAIL, key=email_hash, now=now)
        await enforce_rate_limit(session, ATTEMPTS_PER_NETWORK, key=network_hash, now=now)

    if not await verify_code_hash(code, stored_code.code_hash):
        raise sign_in_codes.build_incorrect_code_error(stored_code)

    async with runtime.database.begin() as session:
        await sign_in_codes.consume_code(session, stored_code)
        user, is_new_user = await get_or_create_user(
            session, email=email, language=language, secret_key=secret_key, now=now
        )
        tokens = start_auth_session(session, user=user, secret_key=secret_key, now=now)
    return SignInResult(
        **tokens.model_dump(), user=build_profile(user, now=now), is_new_user=is_new_user
    )


async def _deliver_mail(
    runtime: Runtime, mail_sender: MailSender, mail: Mail, *, email_hash: str
) -> None:
    try:
        await mail_sender.send_mail(mail)
    except RecipientRejectedError as error:
        logger.warning("Mail server rejected a recipient: %s", error)
        raise ApiError(ErrorCode.EMAIL_REJECTED, "mail server rejected the recipient") from error
    except MailDeliveryError as error:
        logger.error("Sign-in mail delivery failed: %s", error)
        async with runtime.database.begin() as session:
            # Retries during an outage must not lock the address out once mail works again.
            await refund_rate_limit(session, CODES_PER_EMAIL, key=email_hash)
        raise DependencyError(
            ErrorCode.MAIL_UNAVAILABLE, "sign-in mail delivery failed", dependency=Dependency.MAIL
        ) from error
