from dataclasses import replace

import pytest

from homestand.core.language import Language
from homestand.league.codes import EventKind, PlateAppearanceResult, RunnerPlay
from tests.support.alerts import AWAY_SCORES, FIRST_PITCH, HOME_SCORES, HOME_SCORES_TWO, create_fan
from tests.support.game_reports import build_report
from tests.support.games import GUARDIANS, HAWKS, update_game

pytestmark = pytest.mark.usefixtures("live_game")

LEAD_CHANGE_REPORT = build_report(AWAY_SCORES, HOME_SCORES_TWO)


@pytest.mark.parametrize(
    ("plays", "expected"),
    [
        pytest.param([HOME_SCORES], "team_score", id="first run"),
        pytest.param([AWAY_SCORES], "opponent_score", id="opponent's first run"),
        pytest.param([AWAY_SCORES, HOME_SCORES], "team_score", id="tying run"),
        pytest.param([AWAY_SCORES, HOME_SCORES_TWO], "lead_change", id="new leader"),
        pytest.param([AWAY_SCORES, HOME_SCORES, HOME_SCORES], "lead_change", id="new after a tie"),
        pytest.param([HOME_SCORES, AWAY_SCORES, HOME_SCORES], "team_score", id="same after a tie"),
    ],
)
async def test_only_a_new_leader_is_a_lead_change(database, receive_categories, plays, expected):
    await create_fan(database)
    await receive_categories(build_report(*plays[:-1]))

    assert await receive_categories(build_report(*plays)) == [expected]


@pytest.mark.parametrize(
    ("fan", "expected"),
    [
        ({}, ["opponent_score", "lead_change"]),
        ({"lead_change": False}, ["opponent_score", "team_score"]),
        ({"lead_change": False, "team_score": False}, ["opponent_score"]),
        ({"team_score": False, "opponent_score": False}, ["lead_change"]),
        ({"team_id": GUARDIANS}, ["team_score", "lead_change"]),
        ({"team_id": GUARDIANS, "lead_change": False}, ["team_score", "opponent_score"]),
        ({"team_id": HAWKS}, []),
        ({"team_id": None}, []),
    ],
)
async def test_each_play_sends_the_most_significant_enabled_category(
    database, receive_categories, fan, expected
):
    await create_fan(database, **fan)

    assert await receive_categories(LEAD_CHANGE_REPORT) == expected


async def test_text_names_the_play_and_the_score_after_it(database, receive_texts):
    await create_fan(database)

    assert await receive_texts(LEAD_CHANGE_REPORT) == [
        ("Guardians score", "Top 1st: 周柏宇 hits a solo home run. Guardians 1–0 Dragons"),
        (
            "Dragons take the lead!",
            "Bottom 1st: 周柏宇 hits a two-run home run. Guardians 1–2 Dragons",
        ),
    ]


async def test_disabled_lead_change_is_worded_as_a_run(database, receive_texts):
    await create_fan(database, lead_change=False, opponent_score=False)

    [(title, _)] = await receive_texts(LEAD_CHANGE_REPORT)

    assert title == "Dragons score!"


async def test_text_is_in_the_language_of_the_account(database, receive_texts):
    await create_fan(database, language=Language.TRADITIONAL_CHINESE, opponent_score=False)

    assert await receive_texts(LEAD_CHANGE_REPORT) == [
        ("味全龍逆轉超前！", "1局下 周柏宇兩分全壘打，富邦悍將 1 : 2 味全龍")
    ]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"result": PlateAppearanceResult.SACRIFICE_FLY}, "周柏宇 hits a sacrifice fly"),
        ({"result": None, "runner_play": RunnerPlay.WILD_PITCH}, "Wild pitch"),
        ({"result": None, "kind": EventKind.BALK}, "Balk"),
        ({"result": PlateAppearanceResult.OTHER}, "A runner comes home"),
    ],
)
async def test_text_names_the_cause_of_the_run(database, receive_texts, overrides, expected):
    await create_fan(database)

    [(_, body)] = await receive_texts(build_report(replace(HOME_SCORES, **overrides)))

    assert body == f"Bottom 1st: {expected}. Guardians 0–1 Dragons"


@pytest.mark.parametrize(
    "revised_logs",
    [
        pytest.param([[HOME_SCORES_TWO]], id="repeated"),
        pytest.param([[FIRST_PITCH, HOME_SCORES_TWO]], id="renumbered"),
        pytest.param([[HOME_SCORES, HOME_SCORES]], id="split"),
        pytest.param([[HOME_SCORES]], id="score lowered"),
        pytest.param([[replace(HOME_SCORES, runs_scored=3)]], id="score raised"),
        pytest.param([[FIRST_PITCH], [HOME_SCORES_TWO]], id="removed and restored"),
    ],
)
async def test_revised_play_sends_nothing(database, receive_alerts, revised_logs):
    await create_fan(database)
    await receive_alerts(build_report(HOME_SCORES_TWO))

    assert await receive_alerts(*(build_report(*log) for log in revised_logs)) == []


async def test_run_after_a_withdrawn_run_is_announced(database, receive_categories):
    await create_fan(database)
    await receive_categories(build_report(HOME_SCORES), build_report(FIRST_PITCH))

    report = build_report(FIRST_PITCH, replace(HOME_SCORES, inning=2))

    assert await receive_categories(report) == ["team_score"]


async def test_run_in_the_header_is_announced_when_the_log_has_it(database, receive_categories):
    await create_fan(database)

    assert await receive_categories(build_report(FIRST_PITCH, home_score=1)) == []
    assert await receive_categories(build_report(FIRST_PITCH, HOME_SCORES)) == ["team_score"]


async def test_first_read_of_a_game_in_progress_sends_nothing(database, receive_alerts):
    await create_fan(database)
    await update_game(database, read_at=None)

    assert await receive_alerts(LEAD_CHANGE_REPORT) == []


async def test_only_the_latest_run_is_sent_after_an_outage(database, clock, receive_categories):
    await create_fan(database)
    clock.advance(minutes=30)

    assert await receive_categories(LEAD_CHANGE_REPORT) == ["lead_change"]
