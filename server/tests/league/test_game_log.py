import pytest

from homestand.league.codes import EventKind, Half, PlateAppearanceResult
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.types import Bases
from tests.league.builders import (
    build_event_row,
    build_home_run_row,
    build_log,
    build_main_game_body,
    build_pitch_row,
)

STRIKEOUT_TEXT = "揮棒落空。 打者出局-三振出局。 {}人出局。"


def parse_rows(*rows, marker=None):
    return parse_main_site_game(build_main_game_body(log=build_log(*rows, marker=marker)))


def build_strikeout_row(outs=1, **overrides):
    text = STRIKEOUT_TEXT.format(outs)
    return build_pitch_row(text, BattingActionName="三振", StrikeCnt=3, **overrides)


def build_substitution_row(text="更換代打：周柏宇=>石家銘。\r\n", **overrides):
    return build_event_row(text, IsChangePlayer="1", **overrides)


@pytest.mark.parametrize("marker", ["比賽結束", "主審裁定比賽結束", " 比賽因故暫停中\r\n"])
def test_marker_row_is_not_a_pitch(marker):
    assert parse_rows(build_pitch_row(), marker=marker).pitch_count == 1


def test_end_marker_does_not_replace_the_winning_hit():
    report = parse_rows(build_home_run_row(VisitingScore=1), marker="比賽結束")

    assert [event.result for event in report.events] == [PlateAppearanceResult.HOME_RUN]


def test_end_marker_in_an_unplayed_half_does_not_advance_the_inning():
    report = parse_rows(
        build_strikeout_row(outs=3, InningSeq=9),
        build_event_row("比賽結束", InningSeq=9, VisitingHomeType="2", OutCnt=None),
    )

    assert (report.situation.inning, report.situation.half) == (9, Half.TOP)


def test_first_row_is_kept_when_an_event_number_repeats():
    report = parse_rows(build_pitch_row("壞球。"), marker="未知的標記")

    assert [event.text for event in report.events] == ["壞球。"]


def test_inserted_row_is_ordered_by_event_number():
    event_numbers = ["0110001000", "0110002000", "0110001010"]

    report = parse_rows(*(build_pitch_row(MainEventNo=number) for number in event_numbers))

    assert [event.event_number for event in report.events] == sorted(event_numbers)


def test_regenerated_log_parses_to_equal_events():
    first_read = parse_rows(build_pitch_row(Pkno="A1", CreateTime="2026-09-12T19:00:00"))
    second_read = parse_rows(build_pitch_row(Pkno="B2", CreateTime="2026-09-12T19:01:30"))

    assert first_read.events == second_read.events


@pytest.mark.parametrize("text", ["裁定壞球-投手。", "裁定好球-打者。"])
def test_awarded_ball_or_strike_is_not_a_pitch(text):
    assert parse_rows(build_pitch_row(text)).pitch_count == 0


def test_awarded_ball_changes_the_count():
    assert parse_rows(build_pitch_row("裁定壞球-投手。", BallCnt=3)).situation.balls == 3


def test_outs_are_those_after_the_last_play():
    assert parse_rows(build_strikeout_row(outs=2, OutCnt=1)).situation.outs == 2


def test_out_count_of_a_non_pitch_row_is_ignored():
    report = parse_rows(build_strikeout_row(outs=1), build_substitution_row(OutCnt=2))

    assert report.situation.outs == 1


def test_outs_restart_in_a_new_half_inning():
    report = parse_rows(build_strikeout_row(outs=3), build_pitch_row(VisitingHomeType="2"))

    assert report.situation.outs == 0


def test_bases_are_those_after_the_last_play():
    row = build_pitch_row("擊出右外野平飛球，一壘安打 。 一壘跑者石家銘 上三壘。", FirstBase="9")

    assert parse_rows(row).situation.bases == Bases(first=True, third=True)


def test_third_out_clears_the_bases():
    assert parse_rows(build_strikeout_row(outs=3, SecondBase="4")).situation.bases == Bases()


def test_count_restarts_after_a_completed_plate_appearance():
    situation = parse_rows(build_strikeout_row(BallCnt=2)).situation

    assert (situation.balls, situation.strikes) == (0, 0)


def test_count_restarts_when_a_runner_makes_the_third_out():
    row = build_pitch_row("壞球。 一壘跑者石家銘出局-盜壘刺 3人出局。", FirstBase="9", BallCnt=2)

    assert parse_rows(row).situation.balls == 0


def test_substitution_keeps_the_count():
    report = parse_rows(build_pitch_row(BallCnt=2, StrikeCnt=1), build_substitution_row())

    assert (report.situation.balls, report.situation.strikes) == (2, 1)


def test_mid_count_pinch_hitter_produces_one_result():
    report = parse_rows(
        build_pitch_row("好球沒揮棒。", BattingActionName="三振"),
        build_substitution_row(BattingActionName="三振", HitterAcnt="0000009003"),
        build_strikeout_row(HitterAcnt="0000009003"),
    )

    results = [event.result for event in report.events]
    assert results == [None, None, PlateAppearanceResult.STRIKEOUT]


def test_intentional_walk_completes_a_plate_appearance_without_a_pitch():
    [event] = parse_rows(build_event_row("故意四壞球上壘。", BattingActionName="故四")).events

    assert event.kind is EventKind.INTENTIONAL_WALK
    assert event.result is PlateAppearanceResult.INTENTIONAL_WALK


def test_tiebreak_runner_is_not_a_plate_appearance():
    report = parse_rows(build_event_row("突破僵局上二壘。", InningSeq=10))

    assert report.events[0].result is None
    assert report.situation.batter is None


def test_tiebreak_runner_occupies_second_base():
    report = parse_rows(build_event_row("突破僵局上二壘。", InningSeq=10))

    assert report.situation.bases == Bases(second=True)


def test_replaced_pitcher_is_not_the_current_pitcher():
    row = build_substitution_row("更換投手：韓子謙=>邱柏勳。", PitcherName="韓子謙")

    assert parse_rows(row).situation.pitcher is None


def test_relief_pitcher_is_the_current_pitcher():
    row = build_substitution_row("更換投手：韓子謙=>邱柏勳。", PitcherName="邱柏勳")

    assert parse_rows(row).situation.pitcher.name == "邱柏勳"


def test_runs_scored_is_the_increase_of_the_batting_team():
    report = parse_rows(
        build_home_run_row(VisitingScore=2),
        build_pitch_row(VisitingScore=2),
        build_home_run_row(VisitingHomeType="2", VisitingScore=2, HomeScore=3),
    )

    assert [event.runs_scored for event in report.events] == [2, 0, 3]


def test_score_that_goes_down_scores_no_runs():
    report = parse_rows(build_home_run_row(VisitingScore=1), build_pitch_row(VisitingScore=0))

    assert report.events[-1].runs_scored == 0


@pytest.mark.parametrize("mark", ["*", "#", "◎", "＃", "✽", "▲"])
def test_registration_mark_is_removed_from_a_name(mark):
    [event] = parse_rows(build_pitch_row(HitterName=f"{mark}周柏宇")).events

    assert event.batter.name == "周柏宇"


def test_whitespace_in_the_text_is_normalized():
    [event] = parse_rows(build_event_row(" 教練暫停。  投手牽制。\r\n 教練暫停。\r\n")).events

    assert event.text == "教練暫停。 投手牽制。\n教練暫停。"


@pytest.mark.parametrize("member", ["PitchCnt", "BallCnt", "StrikeCnt", "BattingOrder", "IsBall"])
def test_inserted_row_can_leave_a_count_or_flag_blank(member):
    report = parse_rows(build_substitution_row(**{member: None}), build_pitch_row())

    assert [event.kind for event in report.events] == [EventKind.SUBSTITUTION, EventKind.PITCH]


def test_unflagged_row_that_increments_the_pitch_count_is_a_pitch():
    report = parse_rows(build_pitch_row(PitchCnt=1), build_event_row("壞球。", PitchCnt=2))

    assert [event.pitch_result for event in report.events] == ["ball", "ball"]


def test_force_out_without_a_pitch_description_is_a_ball_in_play():
    row = build_pitch_row("一壘跑者石家銘-游擊手 傳二壘手封殺出局 1人出局。", FirstBase="1")

    assert parse_rows(row).events[0].pitch_result == "in_play"


def test_result_row_that_follows_its_pitch_is_not_a_second_pitch():
    report = parse_rows(build_pitch_row(PitchCnt=4), build_event_row("四壞球上壘。", PitchCnt=4))

    assert report.pitch_count == 1


def test_unknown_wording_keeps_the_outs_and_runners():
    unknown_row = build_event_row("球場照明故障。", SecondBase="2")

    situation = parse_rows(build_strikeout_row(), unknown_row).situation

    assert (situation.outs, situation.bases) == (1, Bases(second=True))
