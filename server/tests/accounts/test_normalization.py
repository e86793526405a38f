import pytest
from email_validator import EmailNotValidError

from homestand.accounts.normalization import normalize_code, normalize_display_name, normalize_email


@pytest.mark.parametrize(
    "text",
    [
        " an@example.com\n",
        "AN@Example.COM",
        "an @ example.com",
        "ａｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "an@example。com\u3000",
        "\u202aan@example.com\u200b",
    ],
)
def test_normalize_email_accepts_pasted_forms(text):
    assert normalize_email(text) == "an@example.com"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "an",
        "an@example",
        "an@example,com",
        "小安@example.com",
        "an@example.com\nBcc: bo@example.com",
    ],
)
def test_normalize_email_rejects_text_that_is_not_one_address(text):
    with pytest.raises(EmailNotValidError):
        normalize_email(text)


@pytest.mark.parametrize("text", ["482917", " 482 917\n", "482-917", "４８２９１７"])
def test_normalize_code_accepts_pasted_forms(text):
    assert normalize_code(text) == "482917"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        (" 天母\u3000 小安\n", "天母 小安"),
        ("\u202e小安", "小安"),
        ("龍迷👨\u200d👧", "龍迷👨\u200d👧"),
    ],
    ids=["whitespace", "direction override", "joined emoji"],
)
def test_normalize_display_name_keeps_only_what_renders(text, expected_name):
    assert normalize_display_name(text) == expected_name


@pytest.mark.parametrize("text", ["", "  ", "\u200b\u200d", "\u3164"])
def test_normalize_display_name_rejects_an_invisible_name(text):
    with pytest.raises(ValueError, match="no visible character"):
        normalize_display_name(text)
