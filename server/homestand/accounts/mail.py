"""The mail adapter and its SMTP implementation."""

from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from pydantic import EmailStr, SecretStr

from homestand.core.settings import EnvironmentSettings

# Shorter than the app's request timeout, so that the app can name the cause.
SMTP_TIMEOUT_SECONDS = 8
# RFC 5321: mailbox unavailable, user not local, mailbox name not allowed.
UNKNOWN_MAILBOX_REPLY_CODES = {550, 551, 553}


@dataclass(frozen=True)
class Mail:
    sender_name: str
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server is unreachable or refused the sender. The message holds no address."""


class RecipientRejectedError(Exception):
    """The mail server works, and reports that the recipient does not exist."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises `MailDeliveryError` or `RecipientRejectedError`."""


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender_email: EmailStr


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                recipients=[mail.recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        # A reply's text can quote the recipient, so only its code is kept.
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code in UNKNOWN_MAILBOX_REPLY_CODES:
                raise RecipientRejectedError(f"reply_code={reply_code}") from None
            raise MailDeliveryError(f"recipient refused, reply_code={reply_code}") from None
        except aiosmtplib.SMTPResponseException as error:
            raise MailDeliveryError(f"{type(error).__name__}, reply_code={error.code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"{type(error).__name__}: {error}") from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address(mail.sender_name, addr_spec=self._settings.smtp_sender_email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message
