"""Reduces the spellings of a text, disguised ones included, to one form for term matching."""

import re
import unicodedata

from opencc import OpenCC

CLAUSE_BREAK = ","

# Traditional to Simplified is many-to-one, so it is stable where the reverse depends on context.
_SCRIPT_CONVERTER = OpenCC("t2s")
# Format characters (zero-width), combining marks and lone surrogates. They are removed before
# NFKC, whose time is quadratic in the length of a run of combining marks.
_IGNORED_CATEGORIES = frozenset({"Cf", "Mn", "Mc", "Me", "Cs"})
_CHARACTER_VARIANTS = str.maketrans(
    {
        **dict(zip("авсеһікморѕтхуαικορυ", "abcehikmopstxyaikopu", strict=True)),
        **dict.fromkeys("妳祢您", "你"),
        **dict.fromkeys("🎫🎟", "票"),
        **dict.fromkeys("💰💵💴💶💷💸🪙", "錢"),
        **dict.fromkeys("💲¥€£", "$"),
        **dict.fromkeys("🐴🐎", "馬"),
        **dict.fromkeys("🐷🐖", "豬"),
        **dict.fromkeys("🐶🐕", "狗"),
        "💀": "死",
        "💩": "屎",
        "着": "著",
        # Apostrophes, zhuyin tone marks and the invisible Hangul filler.
        **dict.fromkeys("'’ˊˇˋ\u1160", ""),
    }
)
_LEET_LETTERS = str.maketrans("013457@$!", "oieastasi")
_LEET_PATTERN = re.compile(
    r"(?<=[a-z])(?:[013457@$]{1,2}|!)(?=[a-z])|(?<![a-z0-9])(?:1(?=d[i1])|[5$@](?=[chlstu][a-z013]))"
)
_LETTER_ZEROS_PATTERN = re.compile(r"(?<=[0-9])o{1,4}(?![a-z])")
# A token is a run of Latin letters and digits, a run of zhuyin and Han characters, or a symbol
# that terms use. Any other character is a separator.
_TOKEN_PATTERN = re.compile(r"([a-z0-9]+|[ㄅ-ㄯ\u3400-\u9fff]+|[$%🖕]|\+(?= ?[0-9l赖钱现我]))")
_HAN_CHARACTER_PATTERN = re.compile(r"[\u4e00-\u9fff]")
_CLAUSE_PUNCTUATION_PATTERN = re.compile(r"[,;!?。、\n]|\.[. ]")


def fold_script(text: str) -> str:
    """Map Traditional and Simplified Chinese characters to the same character."""
    return str(_SCRIPT_CONVERTER.convert(text))


def normalize_text(text: str) -> str:
    """Return `text` in lower case, half width and one script, with canonical separators.

    Latin words are separated by one space and clauses by `CLAUSE_BREAK`. Every other separator
    is removed, including those that split a word into single characters.
    """
    visible_text = "".join(
        character
        for character in text
        if unicodedata.category(character) not in _IGNORED_CATEGORIES
    )
    folded_text = unicodedata.normalize("NFKC", visible_text).casefold()
    folded_text = fold_script(folded_text.translate(_CHARACTER_VARIANTS))
    folded_text = _LETTER_ZEROS_PATTERN.sub(lambda match: "0" * len(match[0]), folded_text)
    folded_text = _LEET_PATTERN.sub(lambda match: match[0].translate(_LEET_LETTERS), folded_text)
    return _normalize_separators(folded_text)


def _normalize_separators(text: str) -> str:
    # Tokens are at the even indexes and separators at the odd indexes.
    parts = _TOKEN_PATTERN.split(text)[1:-1]
    for index in range(1, len(parts), 2):
        parts[index] = _select_separator(parts[index - 1], parts[index], parts[index + 1])
    return "".join(parts)


def _select_separator(left_token: str, separator: str, right_token: str) -> str:
    tokens = left_token + right_token
    if len(tokens) == 2 and tokens.isalpha():
        return ""
    if _CLAUSE_PUNCTUATION_PATTERN.search(separator):
        return "" if tokens.isdigit() else CLAUSE_BREAK
    if tokens.isascii() and tokens.isalnum():
        return " "
    # Chinese posts use a space as a comma.
    if " " in separator and _is_chinese_phrase(left_token) and _is_chinese_phrase(right_token):
        return CLAUSE_BREAK
    return ""


def _is_chinese_phrase(token: str) -> bool:
    return len(token) > 1 and _HAN_CHARACTER_PATTERN.search(token) is not None
