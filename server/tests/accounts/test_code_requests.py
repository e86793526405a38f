import pytest

from homestand.accounts.mail import MailDeliveryError, RecipientRejectedError
from homestand.accounts.models import SignInCode
from homestand.accounts.sign_in import CODES_PER_EMAIL
from homestand.core.rate_limits import RateLimitCounter
from tests.support.database import select_rows
from tests.support.sign_in import EMAIL
from tests.support.users import create_user


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "is your Homestand sign-in code"), ("zh", "是你的看台日和登入驗證碼")],
)
async def test_mail_uses_the_requested_language(auth, mail_sender, language, expected_subject):
    await auth.request_code(language=language)

    assert expected_subject in mail_sender.sent_mails[0].subject


async def test_response_does_not_reveal_whether_an_account_exists(auth, database, clock):
    response_without_account = await auth.request_code()
    await create_user(database, email=EMAIL)
    clock.advance(minutes=1)

    assert (await auth.request_code()).content == response_without_account.content


async def test_code_is_stored_as_an_argon2_hash(auth, database):
    await auth.request_code()

    [stored_code] = await select_rows(database, SignInCode)
    assert stored_code.code_hash.startswith("$argon2id$")


@pytest.mark.parametrize("identifier", [EMAIL, "127.0.0.1"])
async def test_request_stores_no_identifier_in_the_clear(auth, database, identifier):
    await auth.request_code()

    rows = await select_rows(database, SignInCode) + await select_rows(database, RateLimitCounter)
    assert identifier not in repr(rows)


async def test_invalid_email_is_refused_with_its_field(auth):
    response = await auth.request_code("an@example")

    assert response.json()["details"] == {"field": "body.email"}


async def test_repeated_request_within_a_minute_sends_no_second_mail(auth, mail_sender, clock):
    await auth.request_code()
    clock.advance(seconds=18)

    response = await auth.request_code()

    assert response.json()["resend_after_seconds"] == 42
    assert len(mail_sender.sent_mails) == 1


async def test_code_without_attempts_left_can_be_replaced_at_once(auth):
    await auth.submit_incorrect_codes(await auth.obtain_code(), count=5)

    assert (await auth.verify_code(await auth.obtain_code())).status_code == 200


async def test_mail_outage_is_reported_to_the_caller(auth, mail_sender):
    mail_sender.error = MailDeliveryError("connection refused")

    assert (await auth.request_code()).json()["code"] == "mail_unavailable"


async def test_rejected_recipient_is_reported_to_the_caller(auth, mail_sender):
    mail_sender.error = RecipientRejectedError("reply_code=550")

    assert (await auth.request_code()).json()["code"] == "email_rejected"


@pytest.mark.parametrize(
    ("error", "expected_dependencies"),
    [(MailDeliveryError(), ["mail"]), (RecipientRejectedError(), [])],
    ids=["outage", "unknown recipient"],
)
async def test_health_lists_mail_only_for_an_outage(
    auth, mail_sender, anonymous_client, error, expected_dependencies
):
    mail_sender.error = error
    await auth.request_code()

    failures = (await anonymous_client.get("/health")).json()["recent_failures"]

    assert [failure["dependency"] for failure in failures] == expected_dependencies


async def test_requests_during_a_mail_outage_do_not_count_toward_the_limit(auth, mail_sender):
    mail_sender.error = MailDeliveryError("connection refused")
    for _ in range(CODES_PER_EMAIL.max_count):
        await auth.request_code()
    mail_sender.error = None

    assert (await auth.request_code()).status_code == 200


async def test_failed_resend_leaves_the_previous_code_valid(auth, mail_sender, clock):
    code = await auth.obtain_code()
    clock.advance(minutes=1)
    mail_sender.error = MailDeliveryError("connection refused")
    await auth.request_code()

    assert (await auth.verify_code(code)).status_code == 200
