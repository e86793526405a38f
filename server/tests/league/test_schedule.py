from datetime import UTC, date, datetime

import pytest

from homestand.core.clock import TAIPEI
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.errors import LeagueNoDataError, LeagueParseError
from homestand.league.parsers.schedule import parse_schedule
from homestand.league.types import TeamRef
from tests.league.builders import build_schedule_body, build_schedule_row, encode_json


def parse_game(*rows):
    [game] = parse_schedule(build_schedule_body(*rows))
    return game


def parse_header(**overrides):
    return parse_game(build_schedule_row(**overrides)).header


@pytest.mark.parametrize(
    ("members", "expected"),
    [
        pytest.param({"PresentStatus": 1}, "scheduled", id="PresentStatus is not progress"),
        pytest.param({"IsPlayBall": "Y", "HomeScore": 3}, "live", id="runs do not mean final"),
        pytest.param({"GameResult": "0"}, "final", id="scoreless tie"),
        pytest.param({"GameResult": "0", "IsPlayBall": "Y"}, "final", id="just ended"),
        pytest.param({"GameResult": "1"}, "postponed", id="postponed"),
        pytest.param({"GameResult": "2", "HomeScore": 3}, "suspended", id="suspended with runs"),
        pytest.param({"GameResult": "4"}, "cancelled", id="cancelled"),
    ],
)
def test_status(members, expected):
    assert parse_header(**members).status == expected


def test_interrupted_game_is_live_and_delayed():
    header = parse_header(IsPlayBall="Y", IsGameStop="1")

    assert (header.status, header.is_delayed) == (GameStatus.LIVE, True)


def test_start_time_is_in_taipei_time():
    assert parse_header().start_time == datetime(2026, 9, 12, 10, 35, tzinfo=UTC)


def test_current_row_decides_whatever_the_row_order():
    game = parse_game(
        build_schedule_row("2026-04-04", PresentStatus=0, GameResult="1"),
        build_schedule_row("2026-10-05", GameResult="0"),
        build_schedule_row("2026-06-27", PresentStatus=0, GameResult="1"),
    )

    assert (game.header.date, game.header.status) == (date(2026, 10, 5), GameStatus.FINAL)


def test_superseded_rows_become_earlier_dates_oldest_first():
    game = parse_game(
        build_schedule_row("2026-06-27", PresentStatus=0, GameResult="2"),
        build_schedule_row("2026-10-05"),
        build_schedule_row("2026-04-04", PresentStatus=0, GameResult="1"),
    )

    assert [(earlier.date, earlier.status) for earlier in game.earlier_dates] == [
        (date(2026, 4, 4), GameStatus.POSTPONED),
        (date(2026, 6, 27), GameStatus.SUSPENDED),
    ]


@pytest.mark.parametrize("present_status", [0, 1])
def test_latest_date_decides_without_exactly_one_current_row(present_status):
    game = parse_game(
        build_schedule_row("2026-06-27", PresentStatus=present_status),
        build_schedule_row("2026-04-04", PresentStatus=present_status),
    )

    assert game.header.date == date(2026, 6, 27)


def test_suspended_game_starts_at_its_resumption_time():
    header = parse_header(date="2026-10-01", GameResult="2", GameDateTimeS="2026-09-12T17:50:00")

    assert header.start_time == datetime(2026, 10, 1, 18, 35, tzinfo=TAIPEI)


def test_first_date_of_a_suspended_game_does_not_start_at_midnight():
    game = parse_game(
        build_schedule_row(PresentStatus=0, GameResult="2", PreExeDate="2026-09-12T00:00:00"),
        build_schedule_row("2026-10-01", GameResult="2"),
    )

    assert game.earlier_dates[0].start_time == datetime(2026, 9, 12, 18, 35, tzinfo=TAIPEI)


def test_games_with_the_same_number_differ_by_kind_and_season():
    body = build_schedule_body(
        build_schedule_row(), build_schedule_row(KindCode="C"), build_schedule_row(Year="2025")
    )

    game_ids = [str(game.header.id) for game in parse_schedule(body)]

    assert game_ids == ["2025-A-1", "2026-A-1", "2026-C-1"]


def test_kind_b_is_the_all_star_game():
    assert parse_header(KindCode="B").id.kind is GameKind.ALL_STAR


def test_season_is_the_leagues_year_and_not_the_year_of_the_date():
    assert parse_header(date="2027-01-08", Year="2026").id.season == 2026


def test_make_up_game_keeps_its_season_half():
    header = parse_header(date="2026-10-05", GameSeasonCode="1")

    assert header.season_half is SeasonPeriod.FIRST_HALF


def test_former_club_is_accepted():
    header = parse_header(HomeTeamCode="AJK011", HomeTeamName="Lamigo")

    assert header.home_team == TeamRef("AJK011", "Lamigo")


@pytest.mark.parametrize("member", [None, "", "null", "[]"])
def test_empty_member_is_an_empty_schedule(member):
    assert parse_schedule(encode_json({"Success": True, "GameDatas": member})) == ()


def test_unsuccessful_response_has_no_data():
    with pytest.raises(LeagueNoDataError):
        parse_schedule(b'{"Success": false}')


def test_unknown_result_code_names_the_field():
    with pytest.raises(LeagueParseError) as raised:
        parse_header(GameResult="9")

    assert raised.value.field == "GameDatas.0.GameResult"
