from homestand.accounts.mail import Mail
from homestand.core.language import Language


def build_sign_in_mail(*, email: str, code: str, lifetime_minutes: int, language: Language) -> Mail:
    if language is Language.TRADITIONAL_CHINESE:
        return Mail(
            sender_name="看台日和",
            recipient=email,
            subject=f"{code} 是你的看台日和登入驗證碼",
            body=(
                f"你的登入驗證碼：{code}\n\n"
                f"請在 {lifetime_minutes} 分鐘內回到 App 輸入，不要把驗證碼告訴任何人。\n\n"
                "如果你沒有要登入看台日和，忽略這封信就可以了。\n"
            ),
        )
    return Mail(
        sender_name="Homestand",
        recipient=email,
        subject=f"{code} is your Homestand sign-in code",
        body=(
            f"Your sign-in code is {code}\n\n"
            f"Enter it in the app within {lifetime_minutes} minutes, and don't share it.\n\n"
            "If you didn't ask to sign in to Homestand, you can ignore this email.\n"
        ),
    )
