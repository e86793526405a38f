"""Test logins, and the sign-in codes that the fake mail sender holds."""

from fastapi import APIRouter, Request

from dev.fakes.mail import FakeMailSender, extract_sign_in_code
from dev.personas import PersonaContext
from dev.personas.test_logins import PERSONAS
from homestand.accounts.auth_sessions import start_auth_session
from homestand.accounts.schemas import Email, SignInResult
from homestand.accounts.service import build_profile, get_or_create_user
from homestand.core.dependencies import CurrentRuntime, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.language import Language
from homestand.core.schemas import Schema

router = APIRouter()


class PersonaSummary(Schema):
    name: str
    label: str


class PersonaLoginRequest(Schema):
    email: Email | None = None


class SentCode(Schema):
    email: str
    code: str


@router.get("/test-logins")
async def list_personas() -> list[PersonaSummary]:
    return [PersonaSummary(name=name, label=persona.label) for name, persona in PERSONAS.items()]


@router.post("/test-logins/{persona_name}")
async def sign_in_persona(
    persona_name: str,
    request: Request,
    session: Session,
    runtime: CurrentRuntime,
    now: CurrentTime,
    body: PersonaLoginRequest | None = None,
) -> SignInResult:
    """The same email gives the same account. The default is `<persona_name>@example.com`."""
    persona = PERSONAS.get(persona_name)
    if persona is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"persona={persona_name} is not in {list(PERSONAS)}")
    secret_key = runtime.settings.secret_key
    user, is_new_user = await get_or_create_user(
        session,
        email=body.email if body and body.email else f"{persona_name}@example.com",
        language=Language.TRADITIONAL_CHINESE,
        secret_key=secret_key,
        now=now,
    )
    if is_new_user and persona.seed:
        await persona.seed(PersonaContext(session, user, now, request.app.state.adapters))
    tokens = start_auth_session(session, user=user, secret_key=secret_key, now=now)
    return SignInResult(
        **tokens.model_dump(), user=build_profile(user, now=now), is_new_user=is_new_user
    )


@router.get("/sign-in-code")
async def get_latest_sign_in_code(request: Request, email: Email | None = None) -> SentCode | None:
    """Return the latest code sent to `email`, or to anyone."""
    mail_sender: FakeMailSender = request.app.state.adapters.mail_sender
    for mail in reversed(mail_sender.sent_mails):
        if email in (None, mail.recipient):
            return SentCode(email=mail.recipient, code=extract_sign_in_code(mail))
    return None
