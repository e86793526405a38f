import traceback

import pytest

from homestand.league.codes import GameStatus, Position
from homestand.league.errors import LeagueNoDataError, LeagueParseError
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.types import PlayerRef
from tests.league.builders import (
    build_batting_row,
    build_game_detail,
    build_home_run_row,
    build_line_score_row,
    build_lineup_row,
    build_log,
    build_main_game_body,
    build_main_site_body,
    build_pitch_row,
    build_pitching_row,
)

SUBSTITUTE = {"Acnt": "0000009003", "CHName": "石家銘", "MainEventNoS": "0710001000"}


def parse_game(**members):
    return parse_main_site_game(build_main_game_body(**members))


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [
        (1, "scheduled"),
        (4, "scheduled"),
        (2, "live"),
        (3, "final"),
        (5, "cancelled"),
        (6, "postponed"),
        (7, "suspended"),
    ],
)
def test_status(status_code, expected):
    assert parse_game(GameStatus=status_code).header.status == expected


def test_rain_delay_is_not_the_end_of_the_game():
    header = parse_game(GameStatus=8).header

    assert (header.status, header.is_delayed) == (GameStatus.LIVE, True)


def test_end_marker_does_not_make_a_game_final():
    report = parse_game(GameStatus=2, log=build_log(build_pitch_row(), marker="比賽結束"))

    assert report.header.status is GameStatus.LIVE


def test_unknown_status_code_names_the_field_and_the_value():
    with pytest.raises(LeagueParseError, match=r"^CurtGameDetailJson\.GameStatus: .* got 9$"):
        parse_game(GameStatus=9)


def test_other_games_of_the_date_are_ignored():
    body = build_main_site_body(
        GameDetailJson=[build_game_detail(GameSno=117)],
        CurtGameDetailJson=build_game_detail(GameSno=118),
    )

    assert parse_main_site_game(body).header.id.number == 118


def test_scheduled_game_may_omit_its_data_members():
    body = build_main_site_body(CurtGameDetailJson=build_game_detail(GameStatus=1))

    report = parse_main_site_game(body)

    assert (report.events, report.situation, report.away.lineup) == ((), None, ())


def test_final_game_without_a_log_member_is_an_unknown_layout():
    body = build_main_site_body(CurtGameDetailJson=build_game_detail(GameStatus=3))

    with pytest.raises(LeagueParseError, match="LiveLogJson"):
        parse_main_site_game(body)


def test_empty_game_detail_has_no_data():
    with pytest.raises(LeagueNoDataError):
        parse_main_site_game(build_main_site_body(CurtGameDetailJson=None))


def test_missing_log_member_names_its_row_and_field():
    log = build_log(build_pitch_row(), build_pitch_row())
    del log[1]["Content"]

    with pytest.raises(LeagueParseError) as raised:
        parse_game(log=log)

    assert raised.value.field == "LiveLogJson.1.Content"


def test_parse_error_does_not_quote_staff_account_names():
    log = build_log(build_pitch_row(UpdateUser="staff"))
    del log[0]["Content"]

    with pytest.raises(LeagueParseError) as raised:
        parse_game(log=log)

    assert "'staff'" not in "".join(traceback.format_exception(raised.value))


def test_postponed_game_has_no_score_or_log():
    report = parse_game(GameStatus=6, log=build_log(build_home_run_row(VisitingScore=1)))

    assert (report.header.away_score, report.events) == (0, ())


def test_suspended_game_keeps_its_score():
    report = parse_game(GameStatus=7, log=build_log(build_home_run_row(VisitingScore=1)))

    assert report.header.away_score == 1


def test_decisions_are_read_from_the_header():
    header = parse_game(
        GameStatus=3,
        WinningPitcherAcnt="0000009002",
        WinningPitcherName="韓子謙",
        LosePitcherAcnt="0000009004",
        LosePitcherName="邱柏勳",
    ).header

    assert (header.winning_pitcher, header.losing_pitcher, header.saving_pitcher) == (
        PlayerRef("0000009002", "韓子謙"),
        PlayerRef("0000009004", "邱柏勳"),
        None,
    )


@pytest.mark.parametrize("name_member", ["HitterName", "PitcherName"])
def test_mvp_is_a_batter_or_a_pitcher(name_member):
    header = parse_game(GameStatus=3, MvpAcnt="0000009003", **{name_member: "石家銘"}).header

    assert header.mvp == PlayerRef("0000009003", "石家銘")


def test_lineup_has_only_starters_in_batting_order():
    lineups = [
        build_lineup_row(Lineup=2, CHName="方奕安", DefendStation="0"),
        build_lineup_row(**SUBSTITUTE),
        build_lineup_row(),
    ]

    lineup = parse_game(lineups=lineups).away.lineup

    assert [(slot.batting_order, slot.player.name, slot.position) for slot in lineup] == [
        (1, "周柏宇", Position.CENTER_FIELD),
        (2, "方奕安", Position.DESIGNATED_HITTER),
    ]


def test_lineup_overrides_an_outdated_announced_starter():
    report = parse_game(
        VisitingFirstAcnt="0000009002",
        VisitingFirstMover="韓子謙",
        lineups=[build_lineup_row(Lineup=0, DefendStation="1", CHName="邱柏勳")],
    )

    assert report.header.away_starter.name == "邱柏勳"


def test_pinch_runner_follows_the_starter_in_the_box_score():
    pinch_runner = {"DefendStation": "", "DefendStationCode": "DH", "PinchHitterRunner": "代跑"}

    report = parse_game(
        lineups=[build_lineup_row(), build_lineup_row(**SUBSTITUTE, **pinch_runner)],
        batting=[build_batting_row(HitterAcnt=SUBSTITUTE["Acnt"]), build_batting_row()],
    )

    assert [(line.positions, line.is_starter) for line in report.away.batting] == [
        ((Position.CENTER_FIELD,), True),
        ((Position.PINCH_RUNNER,), False),
    ]


def test_hit_cnt_is_at_bats_and_hitting_cnt_is_hits():
    [line] = parse_game(batting=[build_batting_row(HitCnt=4, HittingCnt=1)]).away.batting

    assert (line.at_bats, line.hits) == (4, 1)


def test_innings_pitched_are_counted_in_outs():
    row = build_pitching_row(InningPitchedCnt=5, InningPitchedDiv3Cnt=2)

    assert parse_game(pitching=[row]).home.pitching[0].outs_recorded == 17


def test_line_score_is_ordered_by_inning_and_totaled():
    line_score = [
        build_line_score_row(InningSeq=2.0, ScoreCnt=3.0, HittingCnt=4.0),
        build_line_score_row(InningSeq=1.0, HittingCnt=1.0, ErrorCnt=2.0),
    ]

    away = parse_game(line_score=line_score).away

    assert (away.inning_runs, away.hits, away.errors) == ((0, 3), 5, 2)
