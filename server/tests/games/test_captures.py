"""Contract tests: real responses of the league's sites, stored and served."""

from datetime import date
from statistics import mean

import httpx
import pytest

from dev.league_site.site import create_league_site
from homestand.games.detail import load_game_resources
from homestand.games.models import StoredReport
from homestand.games.reader import open_league_reader
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from homestand.league.types import ScheduleGame
from tests.support.captures import find_captures, read_capture
from tests.support.database import select_rows
from tests.support.game_reports import apply_reports, apply_schedule
from tests.support.games import create_game, load_game

REPLAYED_GAME_ID = "2026-C-4"
# The 379 rows of the log then take just under `GAME_MINUTES`.
ROW_INTERVAL_SECONDS = 28
HALF_INNING_COUNT = 22
GAME_MINUTES = 180
POLLS_PER_MINUTE = 4
# A phone's request headers with its token, and this API's response headers.
HEADER_BYTES_PER_REQUEST = 750
TRANSFER_BUDGET_BYTES = 1_000_000


@pytest.fixture
async def replay_reader(database, clock, league_settings):
    """A reader of the simulated site, which replays the capture over `GAME_MINUTES`."""
    site = create_league_site(
        clock=clock,
        opening_day=date(2026, 5, 15),
        pitch_interval_seconds=ROW_INTERVAL_SECONDS,
        replay_paths=find_captures("getlive-2026-C-4.json"),
    )
    await create_game(database, REPLAYED_GAME_ID)
    transport = httpx.ASGITransport(site)
    async with open_league_reader(league_settings, database, clock, transport) as reader:
        yield reader


async def store_each_capture(database, pattern):
    """Yield after storing each stats site response that matches `pattern`."""
    reports = [parse_stats_site_game(path.read_bytes()) for path in find_captures(pattern)]
    await apply_schedule(database, ScheduleGame(reports[0].header))
    for report in reports:
        await apply_reports(database, report)
        yield


async def test_schedule_of_364_rows_gives_360_games(league, reader, fetch_json):
    league.schedules[2026, "A"] = read_capture("schedule-2026-A.json")

    await reader.import_season(2026)

    schedule = await fetch_json("/seasons/2026/schedule")
    game_ids = [entry["game_id"] for entry in schedule["entries"]]
    assert (len(game_ids), len(set(game_ids))) == (364, 360)
    assert all(venue["has_coordinates"] for venue in schedule["venues"])


async def test_walk_off_with_a_stale_header_reads_2_3_in_both_snapshots(database):
    games = [
        await load_game(database, "2026-A-351")
        async for _ in store_each_capture(database, "game-2026-A-351-*.json")
    ]

    assert [(game.away_score, game.home_score) for game in games] == [(2, 3), (2, 3)]


async def test_tracking_survives_its_withdrawal_after_the_final(database):
    tracked_counts = [
        len((await select_rows(database, StoredReport))[0].tracking)
        async for _ in store_each_capture(database, "game-2026-A-309-*.json")
    ]

    assert tracked_counts == [0, 28, 236, 236, 323]


async def test_both_sites_join_into_one_tracked_game(database, league, reader):
    await create_game(database, REPLAYED_GAME_ID, date=date(2026, 10, 21))
    league.main_games[REPLAYED_GAME_ID] = read_capture("getlive-2026-C-4.json")
    league.stats_games[REPLAYED_GAME_ID] = read_capture("game-2026-C-4-final.json")

    await reader.read_game(REPLAYED_GAME_ID)

    [stored] = await select_rows(database, StoredReport)
    assert (stored.report.pitch_count, len(stored.tracking)) == (352, 349)


async def test_replayed_game_ends_4_5_in_the_11th(clock, replay_reader, fetch_json):
    for _ in range(3):
        clock.advance(minutes=GAME_MINUTES / 3)
        await replay_reader.read_game(REPLAYED_GAME_ID)

    game = await fetch_json(f"/games/{REPLAYED_GAME_ID}")
    log = await fetch_json(f"/games/{REPLAYED_GAME_ID}/log")
    plate_appearances = log["plate_appearances"] + game["plate_appearances"]
    event_kinds = [event["kind"] for item in plate_appearances for event in item["events"]]
    assert (game["status"], game["away_score"], game["home_score"]) == ("final", 4, 5)
    assert (game["situation"]["inning"], event_kinds.count("pitch")) == (11, 352)


async def test_following_a_game_fits_the_transfer_budget(database, clock, replay_reader):
    """Extrapolates from 9 samples: a new detail each minute, and a new log each half-inning."""
    samples = []
    for _ in range(9):
        clock.advance(minutes=GAME_MINUTES / 9)
        await replay_reader.read_game(REPLAYED_GAME_ID)
        async with database.begin() as session:
            samples.append(await load_game_resources(session, game_id=REPLAYED_GAME_ID))

    detail_bytes = GAME_MINUTES * mean(len(sample.detail.gzip_body) for sample in samples)
    log_bytes = HALF_INNING_COUNT * mean(len(sample.log.gzip_body) for sample in samples)
    header_bytes = (GAME_MINUTES * POLLS_PER_MINUTE + HALF_INNING_COUNT) * HEADER_BYTES_PER_REQUEST
    assert detail_bytes + log_bytes + header_bytes <= TRANSFER_BUDGET_BYTES
