import tomllib
from pathlib import Path

import pytest

from homestand.moderation.filters import compile_terms, should_hold_message, violates_swap_rules

CASES_DIRECTORY = Path(__file__).parent / "filter_cases"


def load_cases(file_name, outcome):
    document = tomllib.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return [
        pytest.param(text, id=f"{category}-{index}")
        for category, texts in document[outcome].items()
        for index, text in enumerate(texts)
    ]


@pytest.mark.parametrize("text", load_cases("chat.toml", "held"))
def test_chat_filter_holds_abuse_and_spam(text):
    assert should_hold_message(text)


@pytest.mark.parametrize("text", load_cases("chat.toml", "visible"))
def test_chat_filter_allows_ordinary_talk(text):
    assert not should_hold_message(text)


@pytest.mark.parametrize("text", load_cases("swap.toml", "rejected"))
def test_swap_filter_rejects_tickets_and_sales(text):
    assert violates_swap_rules(text)


@pytest.mark.parametrize("text", load_cases("swap.toml", "accepted"))
def test_swap_filter_accepts_barter(text):
    assert not violates_swap_rules(text)


@pytest.mark.parametrize("text_filter", [should_hold_message, violates_swap_rules])
@pytest.mark.parametrize("text", ["", " \n", "！？", "⚾🔥"])
def test_filters_allow_text_without_words(text_filter, text):
    assert not text_filter(text)


def test_exception_does_not_mask_term_elsewhere_in_text():
    assert violates_swap_rules("票夾換門票")


@pytest.mark.parametrize("text", ["虛擬貨幣 私訊我", "私訊我 虛擬貨幣"])
def test_combination_matches_in_any_order(text):
    assert should_hold_message(text)


@pytest.mark.parametrize("text", ["虛擬貨幣", "私訊我"])
def test_combination_requires_every_list_to_match(text):
    assert not should_hold_message(text)


@pytest.mark.parametrize(
    ("text", "expected"), [("a bid", True), ("我bid了", True), ("forbid", False), ("bidet", False)]
)
def test_english_term_matches_whole_words_only(text, expected):
    assert bool(compile_terms(["bid"]).search(text)) is expected


def test_empty_term_list_matches_nothing():
    assert compile_terms([]).search("text") is None


@pytest.mark.parametrize("term", ["a.*b", "[0-9]+", "a{2,}"])
def test_compile_terms_rejects_unbounded_quantifier(term):
    with pytest.raises(ValueError, match="unbounded quantifier"):
        compile_terms([term])
