"""Automatic moderation of Chinese and English text. `terms/README.md` describes the data files."""

import re
import tomllib
from dataclasses import dataclass
from pathlib import Path

from homestand.moderation.normalization import fold_script, normalize_text

TERMS_DIRECTORY = Path(__file__).parent / "terms"

_EXCEPTION_MASK = "_"
_NEVER_MATCHES = "(?!)"
# `\b` does not apply: it counts Chinese characters as word characters.
_LATIN_WORD_BOUNDARY = "(?!(?<=[a-z])[a-z])"
_WORD_LIST_REFERENCE_PATTERN = re.compile(r"<([a-z_]+)>")
_UNBOUNDED_QUANTIFIER_PATTERN = re.compile(r"(?<!\\)[*+]|,\}")


@dataclass(frozen=True)
class Category:
    terms: re.Pattern[str]
    exceptions: re.Pattern[str]

    def matches_text(self, normalized_text: str) -> bool:
        masked_text = self.exceptions.sub(_EXCEPTION_MASK, normalized_text)
        return self.terms.search(masked_text) is not None


def should_hold_message(text: str) -> bool:
    """Return whether `text` contains abuse, a threat, a slur, harassment, gambling or a scam."""
    return _matches_any_category(text, _CHAT_CATEGORIES)


def violates_swap_rules(text: str) -> bool:
    """Return whether `text` mentions tickets, a price, a sale or a payment."""
    return _matches_any_category(text, _SWAP_CATEGORIES)


def compile_terms(terms: list[str], word_lists: dict[str, list[str]]) -> re.Pattern[str]:
    """Compile `terms` into one pattern for normalized text, expanding `<name>` references.

    Raises `ValueError` for an unbounded quantifier, which would make matching superlinear.
    """
    expanded_terms = []
    for term in terms:
        expanded_term = _WORD_LIST_REFERENCE_PATTERN.sub(
            lambda reference: f"(?:{'|'.join(word_lists[reference[1]])})", term
        )
        if _UNBOUNDED_QUANTIFIER_PATTERN.search(expanded_term):
            raise ValueError(f"term={term!r} has an unbounded quantifier; use {{min,max}}")
        expanded_terms.append(fold_script(expanded_term))
    alternation = "|".join(expanded_terms) or _NEVER_MATCHES
    return re.compile(f"{_LATIN_WORD_BOUNDARY}(?:{alternation}){_LATIN_WORD_BOUNDARY}")


def _matches_any_category(text: str, categories: list[Category]) -> bool:
    normalized_text = normalize_text(text)
    return any(category.matches_text(normalized_text) for category in categories)


def _read_lists(path: Path) -> dict[str, list[str]]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def _load_categories(directory_name: str) -> list[Category]:
    word_lists = _read_lists(TERMS_DIRECTORY / "word_lists.toml")
    paths = sorted((TERMS_DIRECTORY / directory_name).glob("*.toml"))
    return [
        Category(
            terms=compile_terms(lists["terms"], word_lists),
            exceptions=compile_terms(lists["exceptions"], word_lists),
        )
        for lists in map(_read_lists, paths)
    ]


_CHAT_CATEGORIES = _load_categories("chat")
_SWAP_CATEGORIES = _load_categories("swap")
