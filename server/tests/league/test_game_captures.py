"""Contract tests on saved game responses of both real sites."""

import json
from dataclasses import replace
from functools import cache
from itertools import pairwise

import pytest

from homestand.league.codes import EventKind
from homestand.league.commands import parse_saved_game
from homestand.league.merge import add_tracking, get_tracking, merge_reports
from homestand.league.parsers.game_log import LogRow, parse_log
from homestand.league.types import Bases
from tests.support.captures import read_capture

# Away score, home score, pitch count and last event number.
MAIN_SITE_FINALS = {
    "getlive-2026-C-4.json": (4, 5, 352, "1120021000"),
    "getlive-2019-A-118.json": (5, 8, 328, "0910014000"),
    "getlive-2019-A-39.json": (3, 3, 160, "0520010000"),
    "getlive-2026-D-118.json": (4, 7, 236, "0720019000"),
    "getlive-2018-D-73.json": (10, 8, 290, "0820006000"),
    "getlive-2019-D-22.json": (4, 3, 159, "0520009000"),
}
# Status, away score, home score, tracked pitch count and last event number.
STATS_SITE_GAMES = {
    "game-2026-A-309-1-*": ("scheduled", 0, 0, 0, None),
    "game-2026-A-309-2-*": ("live", 1, 0, 28, "0120007000"),
    "game-2026-A-309-3-*": ("live", 4, 5, 236, "0710015000"),
    "game-2026-A-309-4-*": ("final", 6, 5, 0, "0920019000"),
    "game-2026-A-309-5-*": ("final", 6, 5, 323, "0920019000"),
    "game-2026-A-351-1-*": ("final", 2, 3, 291, "0920032000"),
    "game-2026-A-351-2-*": ("final", 2, 3, 291, "0920032000"),
    "game-2026-A-324-*": ("live", 0, 1, 0, "0210009000"),
    "game-2026-A-326-1-*": ("live", 0, 0, 77, "0320010000"),
    "game-2026-A-326-2-*": ("live", 0, 0, 77, "0320010000"),
    "game-2026-A-254-*": ("postponed", 0, 0, 0, None),
    "game-2026-A-162-*": ("final", 9, 9, 420, "1220021000"),
    "game-2026-A-80-*": ("final", 3, 1, 163, "0610014000"),
    "game-2026-C-4-*": ("final", 4, 5, 349, "1120021000"),
    "game-2026-A-226-*": ("final", 6, 1, 0, "0920009000"),
}
FINALS = [*MAIN_SITE_FINALS, *(name for name, game in STATS_SITE_GAMES.items() if "final" in game)]


@cache
def read_report(pattern):
    return parse_saved_game(read_capture(pattern))


def get_score(state):
    return state.away_score, state.home_score


def get_last_event_number(log):
    return log.events[-1].event_number if log.events else None


def find_event(report, event_number):
    return next(event for event in report.events if event.event_number == event_number)


@pytest.fixture
def walk_off():
    return read_report("getlive-2026-C-4.json")


@pytest.mark.parametrize("name", MAIN_SITE_FINALS)
def test_main_site_game_has_its_verified_values(name):
    report = read_report(name)

    actual = (*get_score(report.header), report.pitch_count, get_last_event_number(report))
    assert actual == MAIN_SITE_FINALS[name]


@pytest.mark.parametrize("name", STATS_SITE_GAMES)
def test_stats_site_game_has_its_verified_values(name):
    report = read_report(name)

    assert STATS_SITE_GAMES[name] == (
        report.header.status,
        *get_score(report.header),
        report.tracked_pitch_count,
        get_last_event_number(report),
    )


@pytest.mark.parametrize(
    ("name", "expected"),
    [("livelog-2021-A-200.json", (2, 6, 256, 7)), ("livelog-2021-A-202.json", (9, 3, 298, 8))],
)
def test_bare_log_has_its_verified_score_pitches_and_scoring_plays(name, expected):
    events = parse_log(
        [LogRow.model_validate(row) for row in json.loads(read_capture(name))]
    ).events

    pitch_count = sum(event.kind is EventKind.PITCH for event in events)
    scoring_play_count = sum(event.runs_scored > 0 for event in events)
    assert (*get_score(events[-1]), pitch_count, scoring_play_count) == expected


@pytest.mark.parametrize("name", FINALS)
def test_line_score_adds_up_to_the_final_score(name):
    report = read_report(name)

    assert (sum(report.away.inning_runs), sum(report.home.inning_runs)) == get_score(report.header)


@pytest.mark.parametrize("name", FINALS)
def test_pitches_in_the_log_match_the_box_score(name):
    report = read_report(name)

    lines = report.away.pitching + report.home.pitching
    assert report.pitch_count == sum(line.pitch_count for line in lines)


@pytest.mark.parametrize("name", FINALS)
def test_results_in_the_log_match_the_plate_appearances_of_the_box_score(name):
    report = read_report(name)

    lines = report.away.batting + report.home.batting
    result_count = sum(event.result is not None for event in report.events)
    assert result_count == sum(line.plate_appearances for line in lines)


@pytest.mark.parametrize("name", FINALS)
def test_every_completed_half_inning_has_three_outs(name):
    out_counts = {
        event.outs
        for event, next_event in pairwise(read_report(name).events)
        if event.half is not next_event.half
    }

    assert out_counts == {3}


@pytest.mark.parametrize("name", MAIN_SITE_FINALS)
def test_derived_bases_match_the_leagues_next_row(name):
    rows = json.loads(json.loads(read_capture(name))["LiveLogJson"])
    bases_before_event = {
        row["MainEventNo"]: Bases(
            *(bool(row[f"{base}Base"]) for base in ("First", "Second", "Third"))
        )
        for row in reversed(rows)
    }
    events = read_report(name).events

    expected = [bases_before_event[event.event_number] for event in events[1:]]
    assert [event.bases for event in events[:-1]] == expected


def test_walk_off_scoring_plays(walk_off):
    scores = {
        event.event_number: get_score(event) for event in walk_off.events if event.runs_scored
    }

    assert scores == {
        "0320024000": (0, 2),
        "0510018000": (2, 2),
        "0510021000": (4, 2),
        "0620015000": (4, 4),
        "1120021000": (4, 5),
    }


def test_walk_off_starters_and_decisions(walk_off):
    header = walk_off.header
    starters = (header.away_starter, header.home_starter)
    decisions = (header.winning_pitcher, header.losing_pitcher, header.mvp)

    assert [player.name for player in starters] == ["黃暐傑", "鄭浩均"]
    assert [player.name for player in decisions] == ["菲力士", "陳冠偉", "詹子賢"]


def test_walk_off_hits(walk_off):
    assert (walk_off.away.hits, walk_off.home.hits) == (10, 8)


def test_both_sites_have_the_same_log(walk_off):
    stats_report = read_report("game-2026-C-4-*")

    assert merge_reports(walk_off, stats_report).events == stats_report.events


@pytest.mark.parametrize("side", ["away", "home"])
def test_both_sites_have_the_same_line_score_and_box_score(walk_off, side):
    stats_team = getattr(read_report("game-2026-C-4-*"), side)

    assert replace(getattr(walk_off, side), lineup=()) == replace(stats_team, lineup=())


def test_balk_scores_a_run_without_a_pitch():
    event = find_event(read_report("getlive-2018-D-73.json"), "0320021000")

    assert (event.kind, event.runs_scored) == (EventKind.BALK, 1)


@pytest.mark.parametrize(
    ("side", "expected"),
    [
        ("away", [("布雷克", "P"), ("邱智呈", "CF"), ("張翔", "C")]),
        ("home", [("鋼龍", "P"), ("郭天信", "CF"), ("王順和", "RF")]),
    ],
)
def test_pregame_lineup_has_its_pitcher_and_first_and_ninth_batters(side, expected):
    lineup = getattr(read_report("getlive-2026-A-163-*"), side).lineup

    assert [(lineup[order].player.name, lineup[order].position) for order in (0, 1, 9)] == expected


def test_awarded_ball_is_excluded_from_the_325_pitches():
    assert read_report("game-2026-A-309-5-*").pitch_count == 325


def test_first_tracked_pitch_has_its_verified_values():
    tracking = read_report("game-2026-A-309-5-*").events[0].tracking

    actual = (tracking.speed_kmh, tracking.spin_rpm, tracking.plate_x, tracking.plate_z)
    assert actual == (143.5, 2103, -0.101, 0.901)


def test_tracking_is_kept_across_the_five_snapshots_of_a_game():
    stored_tracking, tracked_pitch_counts = {}, []

    for index in range(1, 6):
        report = add_tracking(read_report(f"game-2026-A-309-{index}-*"), stored_tracking)
        stored_tracking = get_tracking(report)
        tracked_pitch_counts.append(report.tracked_pitch_count)

    assert tracked_pitch_counts == [0, 28, 236, 236, 323]


def test_game_is_delayed_only_while_the_delay_marker_is_present():
    reports = [read_report(f"game-2026-A-326-{index}-*") for index in (1, 2)]

    assert [report.header.is_delayed for report in reports] == [True, False]
