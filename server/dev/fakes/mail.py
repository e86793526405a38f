import re

from homestand.accounts.mail import Mail

CODE_PATTERN = re.compile(r"\d{6}")


class FakeMailSender:
    """Keeps mail in memory. While `error` is set, each delivery raises it."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []
        self.error: Exception | None = None

    async def send_mail(self, mail: Mail) -> None:
        if self.error:
            raise self.error
        self.sent_mails.append(mail)


def extract_sign_in_code(mail: Mail) -> str:
    code: str = CODE_PATTERN.findall(mail.body)[0]
    return code
