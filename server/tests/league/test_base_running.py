import pytest

from homestand.league.parsers.base_running import advance_runners, parse_out_total
from homestand.league.types import Bases

BATTER_NAME = "周柏宇"

# Occupied bases before the play, play text, occupied bases after it.
PLAYS = {
    "single": ([], "擊出左外野平飛球，一壘安打 。", [1]),
    "triple": ([], "擊出右外野高飛球，三壘安打。", [3]),
    "infield hit toward third": ([], "擊出內野滾地球，擊出三壘方向內野安打。", [1]),
    "ground-rule double": ([], "擊出左外野滾地球，擊出左外野方向二壘場地安打。", [2]),
    "two-base error": ([], "擊出左外野高飛球，左外野手 接球失誤上二壘。", [2]),
    "home run": ([2], "擊出左外野高飛球，全壘打。 二壘跑者石家銘回本壘得分。", []),
    "walk with forced runners": (
        [1, 2],
        "壞球。四壞球上壘。 一壘跑者石家銘 上二壘。 二壘跑者方奕安 上三壘。",
        [1, 2, 3],
    ),
    "stolen base": ([1], "壞球。 一壘跑者石家銘 盜壘上二壘。", [2]),
    "caught stealing": ([1], "壞球。 一壘跑者石家銘出局-盜壘刺 1人出局。", []),
    "pickoff throw": ([1], "投手牽制一壘跑者。", [1]),
    "pickoff throw after a strikeout": (
        [1],
        "好球沒揮棒。捕手牽制一壘跑者 打者出局-三振出局。 2人出局。",
        [1],
    ),
    "pinch runner": ([1], "更換代跑：石家銘=>方奕安。", [1]),
    "force out": (
        [1],
        "擊出內野滾地球，趁傳上壘。 一壘跑者石家銘-游擊手  傳二壘手封殺出局 1人出局。",
        [1],
    ),
    "runner who advances twice": (
        [1, 2],
        "壞球。 一壘跑者石家銘 上二壘。 二壘跑者方奕安回本壘得分。 二壘跑者石家銘 趁傳進壘上三壘。",
        [3],
    ),
    "batter who advances on the throw": (
        [1],
        "擊出右外野平飛球，一壘安打 。 一壘跑者石家銘 上三壘。 一壘跑者周柏宇 趁傳進壘上二壘。",
        [2, 3],
    ),
    "replay note": ([], "(上二壘重播輔助判決-改判)擊出中外野平飛球，一壘安打 。", [1]),
}


@pytest.mark.parametrize(("occupied_bases", "text", "expected"), PLAYS.values(), ids=list(PLAYS))
def test_runners_advance_as_the_text_describes(occupied_bases, text, expected):
    bases = advance_runners(occupied_bases, text, BATTER_NAME)

    assert bases == Bases(first=1 in expected, second=2 in expected, third=3 in expected)


def test_out_total_of_a_double_play_is_the_last_one():
    text = "一壘跑者石家銘-游擊手  傳二壘手封殺出局 1人出局。 打者出局-雙殺打。 2人出局。"

    assert parse_out_total(text) == 2
