import pytest

from homestand.moderation.normalization import normalize_text


@pytest.mark.parametrize(
    ("variant", "plain_text"),
    [
        pytest.param("ＴｉＣｋｅｔ", "ticket", id="width-and-case"),
        pytest.param("门票", "門票", id="simplified"),
        pytest.param("tic\u200bket", "ticket", id="zero-width"),
        pytest.param("t\u0336icket", "ticket", id="combining-mark"),
        pytest.param("門\ud800票", "門票", id="lone-surrogate"),
        pytest.param("門\0票", "門票", id="null-character"),
        pytest.param("ti\u0441k\u0435t", "ticket", id="cyrillic-homoglyphs"),
        pytest.param("t1ck3t", "ticket", id="digits-for-letters"),
        pytest.param("1,5OO", "1500", id="letters-for-zeros"),
        pytest.param("t i c.k-e t", "ticket", id="separated-letters"),
        pytest.param("門。票 換☆帽", "門票換帽", id="separated-characters"),
        pytest.param("ㄇㄣˊ ㄆㄧㄠˋ", "ㄇㄣㄆㄧㄠ", id="zhuyin-tones"),
        pytest.param("門🎟️", "門票", id="emoji"),
        pytest.param("you’re", "youre", id="apostrophe"),
    ],
)
def test_variant_normalizes_like_plain_text(variant, plain_text):
    assert normalize_text(variant) == normalize_text(plain_text)


@pytest.mark.parametrize("text", ["我明白，目前落下", "我明白 目前落下", "我明白！\n目前落下"])
def test_clause_break_becomes_comma(text):
    assert normalize_text(text) == "我明白,目前落下"


def test_english_words_are_separated_by_one_space():
    assert normalize_text("  nice -  catch ") == "nice catch"


@pytest.mark.parametrize("text", ["2xl", "500ml", "1st", "g5", "110x35"])
def test_digits_beside_letters_stay_digits(text):
    assert normalize_text(text) == text
