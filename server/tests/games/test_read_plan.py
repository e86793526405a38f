from datetime import timedelta

import pytest

from homestand.games.read_plan import get_next_read_time, get_retry_time
from homestand.league.codes import GameStatus
from tests.support.games import TODAY, build_game, get_start_time

START_TIME = get_start_time(TODAY)
MINUTE = timedelta(minutes=1)


@pytest.mark.parametrize("status", [GameStatus.SCHEDULED, GameStatus.SUSPENDED])
@pytest.mark.parametrize(
    ("minutes_from_start", "expected_minutes_from_start"),
    [(-5000, -1440), (-600, -570), (-130, -120), (-60, -59), (-0.5, 0), (0, 0), (90, 90)],
)
def test_reads_become_more_frequent_toward_the_start(
    status, minutes_from_start, expected_minutes_from_start
):
    now = START_TIME + minutes_from_start * MINUTE
    game = build_game(status=status, ended_at=None, read_at=now)

    assert get_next_read_time(game, now) == START_TIME + expected_minutes_from_start * MINUTE


def test_game_that_never_starts_is_left_to_the_schedule():
    assert get_next_read_time(build_game(), START_TIME + timedelta(hours=6)) is None


def test_final_is_read_again_until_the_next_morning():
    game = build_game(status=GameStatus.FINAL, home_score=1, read_at=START_TIME)
    read_time = game.ended_at
    minutes_after_end = []

    while read_time := get_next_read_time(game, read_time):
        minutes_after_end.append((read_time - game.ended_at) / MINUTE)

    assert minutes_after_end == [2, 10, 30, 60, 120, 720]


@pytest.mark.parametrize(
    ("minutes_after_end", "expected_minutes_after_end"), [(4, 4), (6, 6), (7, 10)]
)
def test_provisional_result_is_read_in_every_cycle_for_3_minutes(
    minutes_after_end, expected_minutes_after_end
):
    game = build_game(status=GameStatus.FINAL, away_score=2, home_score=2, read_at=START_TIME)
    game.updated_at = game.ended_at + 4 * MINUTE

    read_time = get_next_read_time(game, game.ended_at + minutes_after_end * MINUTE)

    assert read_time == game.ended_at + expected_minutes_after_end * MINUTE


def test_backfilled_early_tie_is_not_read_again():
    now = START_TIME + timedelta(days=30)
    game = build_game(
        status=GameStatus.FINAL, away_score=2, home_score=2, read_at=now, updated_at=now
    )

    assert get_next_read_time(game, now) is None


def test_old_final_that_was_never_read_is_due():
    now = START_TIME + timedelta(days=400)

    assert get_next_read_time(build_game(status=GameStatus.FINAL), now) == now


def test_cancelled_game_is_not_read():
    assert get_next_read_time(build_game(status=GameStatus.CANCELLED), START_TIME) is None


@pytest.mark.parametrize(
    ("status", "minutes_from_start", "expected_minutes_from_start"),
    [
        (GameStatus.SCHEDULED, -5000, -1440),
        (GameStatus.SCHEDULED, 5, 5),
        (GameStatus.FINAL, 300, 301),
        (GameStatus.FINAL, 5000, 5360),
    ],
    ids=["distant game", "starting game", "recent final", "past game"],
)
def test_retry_time_depends_on_the_games_urgency(
    status, minutes_from_start, expected_minutes_from_start
):
    retry_time = get_retry_time(build_game(status=status), START_TIME + minutes_from_start * MINUTE)

    assert retry_time == START_TIME + expected_minutes_from_start * MINUTE
