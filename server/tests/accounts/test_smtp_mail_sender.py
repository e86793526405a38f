import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from homestand.accounts.mail import (
    Mail,
    MailDeliveryError,
    RecipientRejectedError,
    SmtpMailSender,
    SmtpSettings,
)

MAIL = Mail(
    sender_name="看台日和",
    recipient="an@example.com",
    subject="482917 是驗證碼",
    body="請輸入 482917",
)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_login(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (b"homestand", b"correct")
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_server(handler):
    def create_protocol():
        return SMTP(
            handler, hostname="localhost", authenticator=authenticate_login, auth_require_tls=False
        )

    server = await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0)
    async with server:
        yield server


def create_sender(smtp_server, **overrides):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.sockets[0].getsockname()[1],
        "smtp_security": "none",
        "smtp_username": "homestand",
        "smtp_password": "correct",
        "smtp_sender_email": "sign-in@example.com",
    }
    return SmtpMailSender(SmtpSettings(**defaults | overrides))


async def test_mail_is_addressed_from_the_sender_to_the_recipient(smtp_server, handler):
    await create_sender(smtp_server).send_mail(MAIL)

    [envelope] = handler.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("sign-in@example.com", [MAIL.recipient])


async def test_chinese_text_arrives_intact(smtp_server, handler):
    await create_sender(smtp_server).send_mail(MAIL)

    message = email.message_from_bytes(handler.envelopes[0].content, policy=email.policy.default)
    assert message["From"] == "看台日和 <sign-in@example.com>"
    assert message["Subject"] == MAIL.subject
    assert message.get_content().strip() == MAIL.body


async def test_stopped_server_raises_a_delivery_error(smtp_server):
    sender = create_sender(smtp_server)
    smtp_server.close()

    with pytest.raises(MailDeliveryError, match="SMTPConnectError"):
        await sender.send_mail(MAIL)


async def test_incorrect_password_raises_a_delivery_error(smtp_server):
    with pytest.raises(MailDeliveryError, match="reply_code=535"):
        await create_sender(smtp_server, smtp_password="incorrect").send_mail(MAIL)


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await create_sender(smtp_server, smtp_security="starttls").send_mail(MAIL)


@pytest.mark.parametrize(
    ("reply_code", "expected_error"), [(550, RecipientRejectedError), (451, MailDeliveryError)]
)
async def test_refused_recipient_raises_an_error_without_the_address(
    smtp_server, handler, reply_code, expected_error
):
    handler.recipient_reply = f"{reply_code} <{MAIL.recipient}> refused"

    with pytest.raises(expected_error) as error_info:
        await create_sender(smtp_server).send_mail(MAIL)

    assert MAIL.recipient not in str(error_info.value)
