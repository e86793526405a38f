import pytest

from homestand.league.codes import GameStatus
from homestand.league.merge import add_tracking, get_tracking, merge_reports
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from tests.league.builders import (
    build_event_row,
    build_home_run_row,
    build_lineup_row,
    build_log,
    build_main_game_body,
    build_pitch_row,
    build_stats_game_body,
    build_trackman,
)

PITCH = build_pitch_row()
HOME_RUN = build_home_run_row(VisitingScore=1)


def build_main_report(*rows, **members):
    return parse_main_site_game(build_main_game_body(log=build_log(*rows), **members))


def build_stats_report(*rows, **members):
    return parse_stats_site_game(build_stats_game_body(log=build_log(*rows), **members))


def build_tracked_row(speed, **overrides):
    return build_pitch_row(Trackman=build_trackman(speed=speed), **overrides)


def get_speeds(report):
    return [event.tracking and event.tracking.speed_kmh for event in report.events]


def test_main_report_is_unchanged_without_a_stats_report():
    main_report = build_main_report(PITCH)

    assert merge_reports(main_report, None) == main_report


def test_stats_log_wins_during_play_when_it_is_further_along():
    report = merge_reports(build_main_report(PITCH), build_stats_report(PITCH, HOME_RUN))

    assert (report.pitch_count, report.header.away_score) == (2, 1)


def test_main_log_wins_during_play_when_it_is_further_along():
    report = merge_reports(build_main_report(PITCH, HOME_RUN), build_stats_report(PITCH))

    assert (report.pitch_count, report.header.away_score) == (2, 1)


def test_main_header_score_is_kept_when_it_is_ahead_of_both_logs():
    main_report = build_main_report(PITCH, VisitingTotalScore=2)

    assert merge_reports(main_report, build_stats_report(PITCH, HOME_RUN)).header.away_score == 2


def test_main_lineup_is_kept_when_the_stats_log_wins():
    main_report = build_main_report(PITCH, lineups=[build_lineup_row()])

    report = merge_reports(main_report, build_stats_report(PITCH, HOME_RUN))

    assert report.away.lineup == main_report.away.lineup


def test_main_site_wins_once_its_final_score_agrees_with_its_log():
    main_report = build_main_report(PITCH, GameStatus=3)

    assert merge_reports(main_report, build_stats_report(PITCH, HOME_RUN)) == main_report


def test_stats_log_completes_a_final_game_whose_main_log_lags():
    main_report = build_main_report(PITCH, GameStatus=3, VisitingTotalScore=1)

    report = merge_reports(main_report, build_stats_report(PITCH, HOME_RUN))

    assert (report.header.status, report.pitch_count) == (GameStatus.FINAL, 2)


@pytest.mark.parametrize(
    ("main_status_code", "stats_status_code", "expected"),
    [(7, "START", GameStatus.SUSPENDED), (2, "FINISHED", GameStatus.LIVE)],
)
def test_status_comes_from_the_main_site(main_status_code, stats_status_code, expected):
    main_report = build_main_report(PITCH, GameStatus=main_status_code)
    stats_report = build_stats_report(PITCH, HOME_RUN, GameStatus=stats_status_code)

    assert merge_reports(main_report, stats_report).header.status is expected


def test_suspended_game_keeps_its_score_although_the_stats_site_shows_none():
    main_report = build_main_report(HOME_RUN, GameStatus=7)

    report = merge_reports(main_report, build_stats_report(GameStatus="RESERVED"))

    assert report.header.away_score == 1


def test_tracking_is_joined_by_event_number():
    stats_report = build_stats_report(build_tracked_row(150, MainEventNo="0110002000"))

    report = merge_reports(build_main_report(PITCH, PITCH, PITCH), stats_report)

    assert get_speeds(report) == [None, 150, None]


def test_tracking_is_not_joined_to_an_event_that_is_not_a_pitch():
    main_report = build_main_report(build_event_row("教練暫停。"))

    report = merge_reports(main_report, build_stats_report(build_tracked_row(150)))

    assert get_speeds(report) == [None]


def test_stored_tracking_survives_a_response_without_tracking():
    stored_tracking = get_tracking(build_stats_report(build_tracked_row(150)))

    assert get_speeds(add_tracking(build_stats_report(PITCH), stored_tracking)) == [150]


def test_stored_tracking_fills_the_gaps_of_a_live_response():
    stored_report = build_stats_report(build_tracked_row(150), build_tracked_row(130))
    live_report = build_stats_report(build_tracked_row(148), PITCH)

    assert get_speeds(add_tracking(live_report, get_tracking(stored_report))) == [148, 130]


def test_reviewed_tracking_replaces_all_stored_tracking():
    stored_report = build_stats_report(build_tracked_row(150), build_tracked_row(130))
    reviewed_report = build_stats_report(build_tracked_row(130), PITCH, GameStatus="FINISHED")

    assert get_speeds(add_tracking(reviewed_report, get_tracking(stored_report))) == [130, None]
