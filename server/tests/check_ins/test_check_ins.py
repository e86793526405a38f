import asyncio
from datetime import datetime, timedelta

import pytest

from homestand.check_ins.models import CheckIn
from homestand.league.codes import GameStatus
from tests.support.database import select_rows
from tests.support.games import GAME_ID, TODAY, build_earlier_date, create_game
from tests.support.users import create_user


@pytest.mark.parametrize(
    ("distance_meters", "accuracy_meters", "expected_error"),
    [
        (500, 10, None),
        (501, 10, "too_far_from_venue"),
        (100, 350, None),
        (100, 3000, "position_inaccurate"),
        (2000, 3000, "position_inaccurate"),
        (5000, 3000, "too_far_from_venue"),
    ],
)
async def test_position_is_judged_with_its_accuracy(
    database, post_check_in, distance_meters, accuracy_meters, expected_error
):
    await create_game(database)

    response = await post_check_in(distance_meters=distance_meters, accuracy_meters=accuracy_meters)

    assert response.json().get("code") == expected_error


async def test_distance_refusal_gives_the_distance(database, post_check_in):
    await create_game(database, venue_id="taipei-dome")

    response = await post_check_in(venue_id="xinzhuang")

    assert response.json()["details"]["distance_meters"] == pytest.approx(11_265, abs=10)


async def test_refused_check_in_is_not_stored(database, post_check_in):
    await create_game(database)

    await post_check_in(distance_meters=5000)

    assert await select_rows(database, CheckIn) == []


@pytest.mark.parametrize(("minutes", "expected_error"), [(121, "check_in_not_open"), (120, None)])
async def test_check_in_opens_two_hours_before_the_start(
    database, clock, post_check_in, minutes, expected_error
):
    game = await create_game(database)
    clock.set_time(game.start_time - timedelta(minutes=minutes))

    assert (await post_check_in()).json().get("code") == expected_error


@pytest.mark.parametrize(("minutes", "expected_error"), [(60, None), (61, "check_in_closed")])
async def test_check_in_closes_one_hour_after_the_end(
    database, clock, post_check_in, minutes, expected_error
):
    game = await create_game(database, status=GameStatus.FINAL)
    clock.set_time(game.ended_at + timedelta(minutes=minutes))

    assert (await post_check_in()).json().get("code") == expected_error


async def test_early_refusal_gives_the_opening_time(database, post_check_in):
    game = await create_game(database, date=TODAY + timedelta(days=1))

    opens_at = (await post_check_in()).json()["details"]["opens_at"]

    assert datetime.fromisoformat(opens_at) == game.start_time - timedelta(hours=2)


async def test_check_in_closes_when_no_end_is_reported(database, post_check_in):
    await create_game(database, date=TODAY - timedelta(days=1))

    assert (await post_check_in()).json()["code"] == "check_in_closed"


async def test_game_called_off_early_has_no_opening_time(database, clock, post_check_in):
    await create_game(
        database,
        status=GameStatus.POSTPONED,
        start_time=clock.now() + timedelta(hours=6),
        ended_at=clock.now(),
    )

    assert (await post_check_in()).json()["code"] == "check_in_closed"


async def test_check_in_at_a_game_just_postponed_uses_the_attended_venue(database, post_check_in):
    await create_game(
        database,
        date=TODAY + timedelta(days=7),
        venue_id="taipei-dome",
        earlier_dates=(build_earlier_date(TODAY, venue_id="tianmu"),),
    )

    await post_check_in(venue_id="tianmu")

    assert [row.venue_id for row in await select_rows(database, CheckIn)] == ["tianmu"]


async def test_venue_without_coordinates_has_no_check_in(database, post_check_in):
    await create_game(database, venue_id="園區")

    assert (await post_check_in()).json()["code"] == "check_in_unavailable"


async def test_concurrent_duplicates_are_refused(database, post_check_in):
    await create_game(database)

    responses = await asyncio.gather(*(post_check_in() for _ in range(5)))

    assert [response.json().get("code") for response in responses].count("already_checked_in") == 4


@pytest.mark.parametrize(("season", "expected_game_ids"), [(2026, [GAME_ID]), (2025, [])])
async def test_check_ins_are_listed_by_season(
    database, client, post_check_in, season, expected_game_ids
):
    await create_game(database)
    await post_check_in()

    response = await client.get(f"/seasons/{season}/check-ins")

    assert response.json() == {"game_ids": expected_game_ids}


@pytest.mark.parametrize("path", ["/seasons/2026/check-ins", "/achievements"])
async def test_check_in_does_not_count_for_another_user(
    database, create_client, post_check_in, path
):
    await create_game(database)
    other_client = create_client(await create_user(database))
    initial_body = (await other_client.get(path)).raise_for_status().json()

    (await post_check_in()).raise_for_status()

    assert (await other_client.get(path)).json() == initial_body
