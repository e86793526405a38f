import pytest

from homestand.core.clock import get_taipei_date
from homestand.league.codes import GameKind, GameStatus
from homestand.league.game_id import GameId
from homestand.league.parsers.tokens import FORM_TOKEN_FIELD, find_form_token
from tests.dev.league_site.clients import SiteClients, get_score
from tests.support.captures import find_captures


@pytest.fixture
async def saved_game(read_only_site, tmp_path):
    """Saves a final game's `getlive` response in `tmp_path`, and returns the parsed game."""
    game = await read_only_site.fetch_game("extra_inning")
    game_id = game.header.id
    page = await read_only_site.http.get("/box", follow_redirects=True)
    form = {"Year": game_id.season, "KindCode": game_id.kind, "GameSno": game_id.number}
    response = await read_only_site.http.post(
        "/box/getlive", data={FORM_TOKEN_FIELD: find_form_token(page.content), **form}
    )
    (tmp_path / "game.json").write_bytes(response.content)
    return game


@pytest.fixture
def replay_site(clock, saved_game, tmp_path):
    return SiteClients(clock, replay_paths=[tmp_path])


async def test_replayed_game_is_live_on_todays_schedule(replay_site, saved_game, clock):
    header = (await replay_site.fetch_schedule())[saved_game.header.id].header

    assert (header.status, header.date) == (GameStatus.LIVE, get_taipei_date(clock.now()))


async def test_replay_reveals_nothing_past_the_current_row(replay_site, saved_game):
    replay_site.advance_pitches(149)

    game = await replay_site.main.fetch_game(saved_game.header.id)

    away_score = saved_game.events[149].away_score
    assert game.events == saved_game.events[:150]
    assert game.header.away_score == sum(game.away.inning_runs) == away_score
    assert sum(line.runs for line in game.away.batting) == away_score
    assert game.header.winning_pitcher is None


async def test_replay_ends_with_the_saved_box_score(replay_site, saved_game):
    replay_site.advance_pitches(len(saved_game.events))

    game = await replay_site.main.fetch_game(saved_game.header.id)

    assert (game.header.status, game.home) == (GameStatus.FINAL, saved_game.home)


def test_replay_path_without_a_final_game_is_rejected(clock, tmp_path):
    path = tmp_path / "failure.json"
    path.write_text('{"Success": false}')

    with pytest.raises(ValueError, match=r"failure\.json holds no getlive response"):
        SiteClients(clock, replay_paths=[path])


async def test_real_taiwan_series_game_replays_to_its_walk_off(clock):
    site = SiteClients(clock, replay_paths=find_captures("getlive-2026-C-4.json"))

    site.advance_pitches(400)

    game = await site.main.fetch_game(GameId(2026, GameKind.TAIWAN_SERIES, 4))
    assert (game.header.status, get_score(game)) == (GameStatus.FINAL, (4, 5))
    assert (game.situation.inning, game.pitch_count) == (11, 352)
