"""Replays of real games."""

import re
from contextlib import aclosing
from dataclasses import replace
from itertools import pairwise

import pytest

from homestand.alerts.delivery import deliver_alerts
from homestand.core.database import Database
from homestand.league.codes import GameStatus
from homestand.league.parsers.game_log import GameLog
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.parsers.report import build_report
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from homestand.league.types import ScheduleGame, TeamReport
from tests.support.alerts import create_fan
from tests.support.captures import find_captures, read_capture
from tests.support.game_reports import apply_reports, apply_schedule
from tests.support.games import BROTHERS, LIONS

EXPECTED_C4_ALERTS = [
    ("game_start", None),
    ("team_score", "0–2"),
    ("opponent_score", "2–2"),
    ("lead_change", "4–2"),
    ("team_score", "4–4"),
    ("lead_change", "4–5"),
    ("game_end", "4–5"),
]


def truncate_report(report, row_count, status=GameStatus.LIVE):
    """Return `report` as it was when its log had `row_count` rows."""
    events = report.events[:row_count]
    away_score, home_score = (events[-1].away_score, events[-1].home_score) if events else (0, 0)
    header = replace(report.header, status=status, away_score=away_score, home_score=home_score)
    log = GameLog(events=events, is_called=False, is_delayed=False)
    return build_report(header, TeamReport(), TeamReport(), log)


def build_replay(report, batch_size):
    row_counts = range(1, len(report.events) + 1, batch_size)
    return [*(truncate_report(report, row_count) for row_count in row_counts), report]


def summarize_alerts(alerts):
    return [
        (alert.payload.category, next(iter(re.findall(r"\d+–\d+", alert.text.body)), None))
        for alert in alerts
    ]


async def store_pregame_report(database, clock, report):
    clock.set_time(report.header.start_time)
    pregame_report = truncate_report(report, 0, GameStatus.SCHEDULED)
    await apply_schedule(database, ScheduleGame(pregame_report.header), now=clock.now())
    await apply_reports(database, pregame_report, now=clock.now())


@pytest.fixture
async def c4_report(database, clock):
    report = parse_main_site_game(read_capture("getlive-2026-C-4.json"))
    await create_fan(database, team_id=BROTHERS)
    await store_pregame_report(database, clock, report)
    return report


@pytest.mark.parametrize("batch_size", [1, 40, 1000])
async def test_c4_alerts_do_not_depend_on_the_batch_size(c4_report, receive_alerts, batch_size):
    alerts = await receive_alerts(*build_replay(c4_report, batch_size))

    assert summarize_alerts(alerts) == EXPECTED_C4_ALERTS


async def test_c4_alerts_ignore_repeated_and_outdated_responses(c4_report, receive_alerts):
    alerts = []
    for earlier_report, report in pairwise(build_replay(c4_report, 60)):
        alerts += await receive_alerts(earlier_report, report, report, earlier_report, report)

    assert summarize_alerts(alerts) == EXPECTED_C4_ALERTS


async def test_c4_alerts_survive_a_restart(database, clock, c4_report, dispatcher, receive_alerts):
    reports = build_replay(c4_report, 40)
    async with aclosing(Database(database.url)) as first_database:
        await apply_reports(first_database, *reports[:4], now=clock.now())
        await deliver_alerts(replace(dispatcher, database=first_database))
        await apply_reports(first_database, *reports[4:7], now=clock.now())

    alerts = await receive_alerts(*reports[6:])

    assert summarize_alerts(alerts) == EXPECTED_C4_ALERTS


@pytest.mark.parametrize(
    "snapshot_names",
    [["stale_header", "settled"], ["stale_header"], ["stale_log", "stale_header", "settled"]],
)
async def test_a351_announces_only_the_2_3_final(database, clock, receive_alerts, snapshot_names):
    paths = find_captures("game-2026-A-351-*.json")
    stale_header, settled = (parse_stats_site_game(path.read_bytes()) for path in paths)
    snapshots = {
        "stale_log": truncate_report(settled, -1, GameStatus.FINAL),
        "stale_header": stale_header,
        "settled": settled,
    }
    await create_fan(database, team_id=LIONS)
    await store_pregame_report(database, clock, settled)
    await receive_alerts(truncate_report(settled, -1))

    alerts = []
    for name in snapshot_names:
        alerts += await receive_alerts(snapshots[name])
        clock.advance(minutes=2)
    clock.advance(minutes=2)
    alerts += await receive_alerts()

    assert summarize_alerts(alerts) == [("lead_change", "2–3"), ("game_end", "2–3")]
