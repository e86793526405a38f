"""Canonical forms of typed and pasted account input."""

import unicodedata

from email_validator import validate_email

ZERO_WIDTH_JOINER = "\u200d"
# Unicode classes these as letters or symbols, but they render as nothing.
BLANK_GLYPHS = "\u115f\u1160\u2800\u3164\uffa0"


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII address. Raises `ValueError` if `text` is not an address."""
    address = _compact_text(text).replace("。", ".").lower()
    result = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{result.local_part}@{result.ascii_domain}"


def normalize_code(text: str) -> str:
    return _compact_text(text).replace("-", "")


def normalize_display_name(text: str) -> str:
    """Collapse whitespace and remove control characters, which could reorder adjacent text."""
    kept_characters = [
        character
        for character in text
        if character.isspace() or character == ZERO_WIDTH_JOINER or not _is_invisible(character)
    ]
    name = " ".join("".join(kept_characters).split())
    if not any(unicodedata.category(character)[0] in "LNPS" for character in name):
        raise ValueError("display_name has no visible character")
    return name


def _compact_text(text: str) -> str:
    """Convert full-width characters, and remove whitespace and invisible characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and not _is_invisible(character)
    )


def _is_invisible(character: str) -> bool:
    return unicodedata.category(character) in ("Cc", "Cf") or character in BLANK_GLYPHS
