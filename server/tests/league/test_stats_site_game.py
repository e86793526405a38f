from datetime import UTC, datetime

import pytest

from homestand.league.codes import GameStatus, PitchType, Position
from homestand.league.errors import LeagueParseError
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from tests.league.builders import (
    build_batting_row,
    build_home_run_row,
    build_log,
    build_pitch_row,
    build_pitching_row,
    build_stats_game_body,
    build_trackman,
)


def parse_game(**members):
    return parse_stats_site_game(build_stats_game_body(**members))


def parse_tracking(trackman):
    return parse_game(log=build_log(build_pitch_row(Trackman=trackman))).events[0].tracking


def build_side(*inning_runs):
    line_score = [
        {"Seq": inning, "Score": str(runs)} for inning, runs in enumerate(inning_runs, start=1)
    ]
    return {"Score": sum(inning_runs), "InningScore": line_score}


@pytest.fixture
def walk_off_with_stale_header():
    log = build_log(build_home_run_row(VisitingHomeType="2", HomeScore=1), marker="比賽結束")
    return parse_game(GameStatus="FINISHED", log=log, home=build_side(0))


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [
        ("SCHEDULED", "scheduled"),
        ("START", "live"),
        ("FINISHED", "final"),
        ("POSTPONED", "postponed"),
        ("RESERVED", "suspended"),
        ("CANCELLED", "cancelled"),
    ],
)
def test_status(status_code, expected):
    assert parse_game(GameStatus=status_code).header.status == expected


def test_unknown_status_names_the_field():
    with pytest.raises(LeagueParseError) as raised:
        parse_game(GameStatus="OTHER")

    assert raised.value.field == "Data.Game.GameStatus"


def test_start_time_is_in_taipei_time():
    assert parse_game().header.start_time == datetime(2026, 9, 12, 10, 35, tzinfo=UTC)


def test_delay_marker_makes_a_live_game_delayed():
    header = parse_game(log=build_log(build_pitch_row(), marker="比賽因故暫停中")).header

    assert (header.status, header.is_delayed) == (GameStatus.LIVE, True)


def test_pitch_after_a_delay_marker_ends_the_delay():
    log = build_log(build_pitch_row(), marker="比賽因故暫停中")
    log.append(build_pitch_row(MainEventNo="0110002000"))

    assert not parse_game(log=log).header.is_delayed


@pytest.mark.parametrize("player", [None, {"Acnt": "", "Name": ""}])
def test_undecided_winning_pitcher_is_none(player):
    assert parse_game(WinningPitcher=player).header.winning_pitcher is None


def test_log_score_replaces_a_stale_header_score(walk_off_with_stale_header):
    assert walk_off_with_stale_header.header.home_score == 1


def test_log_runs_replace_a_stale_line_score(walk_off_with_stale_header):
    assert walk_off_with_stale_header.home.inning_runs == (1,)


def test_stale_header_is_reported_as_a_score_conflict(walk_off_with_stale_header):
    assert walk_off_with_stale_header.has_score_conflict


def test_header_score_that_is_ahead_of_the_log_is_kept():
    report = parse_game(log=build_log(build_pitch_row()), away=build_side(2))

    assert (report.header.away_score, report.away.inning_runs) == (2, (2,))


def test_called_game_excludes_the_runs_of_a_discarded_inning():
    log = build_log(build_home_run_row(InningSeq=6, VisitingScore=1), marker="主審裁定比賽結束")

    report = parse_game(GameStatus="FINISHED", log=log, away={"Score": 0})

    assert (report.header.away_score, report.has_score_conflict) == (0, False)


def test_unplayed_half_inning_is_removed_from_the_line_score():
    log = build_log(build_pitch_row(VisitingHomeType="2"), build_pitch_row(InningSeq=2))

    report = parse_game(log=log, away=build_side(0, 0), home=build_side(0, 0))

    assert (report.away.inning_runs, report.home.inning_runs) == ((0, 0), (0,))


def test_lineup_has_the_starting_positions_and_the_first_pitcher():
    hitters = [
        build_batting_row(DefendStation="RF(CF)"),
        build_batting_row(DefendStation="(PH)(LF)"),
    ]
    pitchers = [build_pitching_row(), build_pitching_row(PitcherName="邱柏勳")]

    lineup = parse_game(away={"Hitters": hitters, "Pitchers": pitchers}).away.lineup

    assert [(slot.batting_order, slot.player.name, slot.position) for slot in lineup] == [
        (0, "韓子謙", Position.PITCHER),
        (1, "周柏宇", Position.RIGHT_FIELD),
    ]


def test_location_is_converted_to_the_catchers_view():
    assert parse_tracking(build_trackman(side=0.5)).plate_x == -0.5


def test_bounced_pitch_keeps_its_negative_height():
    assert parse_tracking(build_trackman(height=-0.13)).plate_z == -0.13


def test_speed_is_the_release_speed():
    assert parse_tracking(build_trackman(speed=150.26)).speed_kmh == 150.3


@pytest.mark.parametrize("spin", [2250.6, 2251])
def test_spin_is_rounded(spin):
    assert parse_tracking(build_trackman(spin=spin)).spin_rpm == 2251


def test_pitch_type_is_the_tagged_type_and_not_the_automatic_one():
    assert parse_tracking(build_trackman(pitch_type="fastball")).pitch_type is PitchType.FASTBALL


@pytest.mark.parametrize("trackman", [None, build_trackman(spin=None)], ids=["null", "incomplete"])
def test_unmeasured_pitch_has_no_tracking(trackman):
    assert parse_tracking(trackman) is None


def test_renamed_tracking_member_names_its_path():
    trackman = build_trackman()
    del trackman["Pitch"]["Release"]["RelSpeed"]

    with pytest.raises(LeagueParseError) as raised:
        parse_tracking(trackman)

    assert raised.value.field == "Data.Game.LiveLog.0.Trackman.Pitch.Release.RelSpeed"


def test_unknown_position_is_omitted():
    report = parse_game(away={"Hitters": [build_batting_row(DefendStation="RF(OF)")]})

    assert report.away.batting[0].positions == (Position.RIGHT_FIELD,)
