from itertools import pairwise

import pytest

from dev.league_site.wire.live_log import number_events
from homestand.league.codes import (
    EventKind,
    GameKind,
    GameStatus,
    PitchResult,
    PlateAppearanceResult,
)
from homestand.league.game_id import GameId
from homestand.league.types import Bases
from tests.dev.league_site.clients import get_score

# Includes the tie and the extra-inning game.
SAMPLE_GAME_NUMBERS = range(210, 220)


@pytest.fixture(scope="module")
async def finals(read_only_site):
    site = read_only_site
    game_ids = [GameId(site.season, GameKind.REGULAR_SEASON, n) for n in SAMPLE_GAME_NUMBERS]
    return [await site.main.fetch_game(game_id) for game_id in game_ids]


def test_parser_recognizes_all_log_wording(finals):
    unrecognized = [
        event.text
        for game in finals
        for event in game.events
        if event.kind is EventKind.OTHER
        or event.pitch_result is PitchResult.STRIKE
        or event.result is PlateAppearanceResult.OTHER
    ]

    assert unrecognized == []


def test_log_text_gives_the_outs_and_bases_of_the_next_play(read_only_site, finals):
    simulated_games = read_only_site.app.state.league.current_games
    for game in finals:
        plays = number_events(simulated_games[str(game.header.id)].plays)
        for event, next_event in pairwise(game.events):
            expected = plays[next_event.event_number].situation
            expected_bases = Bases(*(base in expected.bases for base in (1, 2, 3)))

            assert (event.outs % 3, event.bases) == (expected.outs, expected_bases), event.text


def test_line_score_and_box_score_add_up_to_the_score(finals):
    for game in finals:
        assert sum(game.home.inning_runs) == game.header.home_score
        assert sum(line.runs for line in game.home.batting) == game.header.home_score
        assert sum(line.runs for line in game.away.pitching) == game.header.home_score


@pytest.mark.parametrize(("role", "score"), [("tie", (3, 3)), ("extra_inning", (10, 11))])
async def test_scripted_game_ends_in_the_twelfth_inning(read_only_site, role, score):
    game = await read_only_site.fetch_game(role)

    assert (game.header.status, game.situation.inning) == (GameStatus.FINAL, 12)
    assert get_score(game) == score


@pytest.mark.parametrize("role", ["live", "final"])
async def test_both_sites_report_the_same_box_score(read_only_site, role):
    main_game = await read_only_site.fetch_game(role)

    stats_game = await read_only_site.stats.fetch_game(main_game.header.id)

    assert stats_game.away.batting == main_game.away.batting
    assert stats_game.home.pitching == main_game.home.pitching


async def test_pitch_locations_agree_with_the_umpires_calls(read_only_site):
    game = await read_only_site.stats.fetch_game(await read_only_site.fetch_game_id("live"))

    def touches_zone(tracking):
        return abs(tracking.plate_x) <= 0.253 and 0.449 <= tracking.plate_z <= 1.0

    calls = {
        (event.pitch_result, touches_zone(event.tracking))
        for event in game.events
        if event.pitch_result in (PitchResult.BALL, PitchResult.CALLED_STRIKE)
    }
    assert calls == {(PitchResult.BALL, False), (PitchResult.CALLED_STRIKE, True)}


async def test_untracked_game_has_no_pitch_data(read_only_site):
    game = await read_only_site.stats.fetch_game(await read_only_site.fetch_game_id("untracked"))

    assert (game.header.status, game.tracked_pitch_count) == (GameStatus.FINAL, 0)
