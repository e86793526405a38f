import pytest

from homestand.league.codes import GameKind
from homestand.league.game_id import GameId


def test_game_id_is_parsed_into_season_kind_and_number():
    assert GameId.parse("2026-C-4") == GameId(2026, GameKind.TAIWAN_SERIES, 4)


@pytest.mark.parametrize("text", ["", "2026-A", "2026-A-01", "2026-Z-1", "2026-A-1\n"])
def test_malformed_game_id_is_rejected(text):
    with pytest.raises(ValueError, match=r"game id|GameKind"):
        GameId.parse(text)
