"""Automatic moderation of Chinese and English text. `terms/README.md` describes the data files."""

import re
import tomllib
from dataclasses import dataclass
from pathlib import Path

from homestand.moderation.normalization import fold_script, normalize_text

TERMS_DIRECTORY = Path(__file__).parent / "terms"

_WORD_LISTS = tomllib.loads((TERMS_DIRECTORY / "word_lists.toml").read_text(encoding="utf-8"))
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
    # A combination matches when each of its patterns does, in any order.
    combinations: list[list[re.Pattern[str]]]

    def matches_text(self, normalized_text: str) -> bool:
        masked_text = self.exceptions.sub(_EXCEPTION_MASK, normalized_text)
        if self.terms.search(masked_text):
            return True
        return any(
            all(pattern.search(masked_text) for pattern in combination)
            for combination in self.combinations
        )


def should_hold_message(text: str) -> bool:
    """Return whether `text` contains abuse, a threat, a slur, harassment, gambling or a scam."""
    return _matches_any_category(text, _CHAT_CATEGORIES)


def violates_swap_rules(text: str) -> bool:
    """Return whether `text` mentions tickets, a price, a sale or a payment."""
    return _matches_any_category(text, _SWAP_CATEGORIES)


def compile_terms(terms: list[str]) -> re.Pattern[str]:
    """Compile `terms` into one pattern for normalized text, expanding `<name>` references.

    Raises `ValueError` for an unbounded quantifier, which would make matching superlinear.
    """
    expanded_terms = []
    for term in terms:
        expanded_term = _WORD_LIST_REFERENCE_PATTERN.sub(
            lambda reference: f"(?:{'|'.join(_WORD_LISTS[reference[1]])})", term
        )
        if _UNBOUNDED_QUANTIFIER_PATTERN.search(expanded_term):
            raise ValueError(f"term={term!r} has an unbounded quantifier; use {{min,max}}")
        expanded_terms.append(fold_script(expanded_term))
    alternation = "|".join(expanded_terms) or _NEVER_MATCHES
    return re.compile(f"{_LATIN_WORD_BOUNDARY}(?:{alternation}){_LATIN_WORD_BOUNDARY}")


def _matches_any_category(text: str, categories: list[Category]) -> bool:
    normalized_text = normalize_text(text)
    return any(category.matches_text(normalized_text) for category in categories)


def _load_category(path: Path) -> Category:
    document = tomllib.loads(path.read_text(encoding="utf-8"))
    return Category(
        terms=compile_terms(document["terms"]),
        exceptions=compile_terms(document["exceptions"]),
        combinations=[
            [compile_terms(terms) for terms in combination.values()]
            for combination in document.get("combinations", {}).values()
        ],
    )


_CHAT_CATEGORIES = [_load_category(path) for path in TERMS_DIRECTORY.glob("chat/*.toml")]
_SWAP_CATEGORIES = [_load_category(path) for path in TERMS_DIRECTORY.glob("swap/*.toml")]
