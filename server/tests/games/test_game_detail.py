from dataclasses import asdict, replace

import pytest

from homestand.league.codes import EventKind, GameStatus, Half, Position
from homestand.league.types import (
    Bases,
    BattingLine,
    LineupSlot,
    PitchingLine,
    PlayerRef,
    TeamReport,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.game_reports import (
    BATTER,
    PITCHER,
    apply_reports,
    build_event,
    build_home_run,
    build_report,
)
from tests.support.games import GAME_ID, TODAY, YESTERDAY, create_game, get_start_time
from tests.support.waiting import wait_until

GAME_PATH = f"/games/{GAME_ID}"
BATTING_LINE = BattingLine(
    player=BATTER,
    batting_order=1,
    positions=(Position.CATCHER,),
    is_starter=True,
    plate_appearances=5,
    at_bats=4,
    runs=0,
    hits=1,
    runs_batted_in=0,
    home_runs=0,
    walks=1,
    strikeouts=0,
    stolen_bases=0,
)
PITCHING_LINE = PitchingLine(
    player=PITCHER,
    outs_recorded=4,
    pitch_count=17,
    hits=1,
    runs=0,
    earned_runs=0,
    home_runs=0,
    walks=1,
    strikeouts=2,
)
LEADOFF = LineupSlot(batting_order=1, player=BATTER, position=Position.CATCHER, uniform_number="7")
AWAY_TEAM = TeamReport(lineup=(LEADOFF,), batting=(BATTING_LINE,), hits=1)
HOME_TEAM = TeamReport(pitching=(PITCHING_LINE,))

pytestmark = pytest.mark.usefixtures("game")


async def test_unread_game_has_no_resource_to_fetch(fetch_json):
    game = await fetch_json(GAME_PATH)

    assert [game["log_version"], game["lineups_version"], game["box_score_version"]] == [None] * 3


@pytest.mark.parametrize("game_id", ["2026-A-999", "2026-A-%00"])
async def test_unknown_or_malformed_game_id_is_not_found(guest_client, game_id):
    assert (await guest_client.get(f"/games/{game_id}")).status_code == 404


@pytest.mark.parametrize("path", [GAME_PATH, "/games/today"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_polled_routes_require_a_valid_token(anonymous_client, path, headers):
    assert (await anonymous_client.get(path, headers=headers)).status_code == 401


async def test_situation_is_that_after_the_last_event(database, fetch_json):
    event = build_event(inning=7, half=Half.BOTTOM, outs=2, balls=3, bases=Bases(third=True))
    await apply_reports(database, build_report(build_event(), event))

    assert (await fetch_json(GAME_PATH))["situation"] == {
        "inning": 7,
        "half": "bottom",
        "outs": 2,
        "balls": 3,
        "strikes": 0,
        "bases": {"first": False, "second": False, "third": True},
    }


async def test_matchup_has_the_players_totals(database, fetch_json):
    event = build_event(pitcher_pitch_count=18)
    await apply_reports(database, build_report(event, away=AWAY_TEAM, home=HOME_TEAM))

    game = await fetch_json(GAME_PATH)

    assert game["pitcher"] == asdict(PITCHER) | {"pitch_count": 18, "strikeouts": 2}
    assert game["batter"] == asdict(BATTER) | {"batting_order": 1, "at_bats": 4, "hits": 1}


async def test_last_scoring_play_is_the_latest_event_with_a_run(database, fetch_json):
    events = [build_home_run(), build_home_run(inning=2, runs_scored=3), build_event(inning=3)]
    await apply_reports(database, build_report(*events))

    play = (await fetch_json(GAME_PATH))["last_scoring_play"]

    assert (play["inning"], play["result"], play["runs_scored"]) == (2, "home_run", 3)


async def test_detail_has_the_latest_half_inning_and_the_log_has_the_rest(database, fetch_json):
    events = [build_event(), build_event(plate_appearance_index=2), build_event(half=Half.BOTTOM)]
    await apply_reports(database, build_report(*events))

    log = await fetch_json(f"{GAME_PATH}/log")
    game = await fetch_json(GAME_PATH)

    assert [item["id"] for item in log["plate_appearances"]] == ["1-top-1", "1-top-2"]
    assert [item["id"] for item in game["plate_appearances"]] == ["1-bottom-1"]


@pytest.mark.parametrize("resource", ["log", "lineups", "box-score"])
async def test_version_in_the_detail_is_the_resources_etag(database, guest_client, resource):
    report = build_report(build_event(), build_event(inning=2), away=AWAY_TEAM)
    await apply_reports(database, report)

    version = (await guest_client.get(GAME_PATH)).json()[f"{resource.replace('-', '_')}_version"]
    response = await guest_client.get(f"{GAME_PATH}/{resource}")

    assert response.headers["ETag"] == f'W/"{version}"'


async def test_pinch_hitter_in_mid_count_completes_the_same_plate_appearance(database, fetch_json):
    pinch_hitter = PlayerRef("0000009003", "高立辰")
    await apply_reports(database, build_report(build_event(), build_home_run(batter=pinch_hitter)))

    [plate_appearance] = (await fetch_json(GAME_PATH))["plate_appearances"]

    assert plate_appearance["batter"] == asdict(pinch_hitter)


async def test_tiebreak_runner_is_not_a_batter(database, fetch_json):
    await apply_reports(database, build_report(build_event(kind=EventKind.TIEBREAK_RUNNER)))

    [plate_appearance] = (await fetch_json(GAME_PATH))["plate_appearances"]

    assert plate_appearance["batter"] is None


async def test_box_score_has_each_teams_lines(database, fetch_json):
    await apply_reports(database, build_report(away=AWAY_TEAM, home=HOME_TEAM))

    box_score = await fetch_json(f"{GAME_PATH}/box-score")

    assert [line["at_bats"] for line in box_score["away"]["batting"]] == [4]
    assert [line["outs_recorded"] for line in box_score["home"]["pitching"]] == [4]


async def test_lineup_appears_before_the_first_pitch(database, fetch_json):
    await apply_reports(database, build_report(away=AWAY_TEAM, status=GameStatus.SCHEDULED))

    lineups = await fetch_json(f"{GAME_PATH}/lineups")

    assert ([entry["position"] for entry in lineups["away"]], lineups["home"]) == (["C"], [])


async def store_earlier_final(database, game_id, *, hits):
    away = TeamReport(batting=(replace(BATTING_LINE, hits=hits),))
    await create_game(database, game_id, date=YESTERDAY)
    await apply_reports(
        database, build_report(game_id=game_id, date=YESTERDAY, status=GameStatus.FINAL, away=away)
    )


async def test_batting_average_covers_the_seasons_earlier_games(database, fetch_json):
    await store_earlier_final(database, "2026-A-1", hits=3)
    await store_earlier_final(database, "2026-A-2", hits=0)
    await apply_reports(database, build_report(away=AWAY_TEAM, status=GameStatus.FINAL))

    assert (await fetch_json(f"{GAME_PATH}/lineups"))["away"][0]["batting_average"] == 3 / 8


async def test_batting_average_is_null_while_an_earlier_game_is_unread(database, fetch_json):
    await store_earlier_final(database, "2026-A-1", hits=3)
    # The last read was before the final, which the schedule reported.
    read_times = {"read_at": get_start_time(YESTERDAY), "next_read_at": DEFAULT_TIME}
    await create_game(database, "2026-A-2", date=YESTERDAY, status=GameStatus.FINAL, **read_times)
    await apply_reports(database, build_report(away=AWAY_TEAM))

    assert (await fetch_json(f"{GAME_PATH}/lineups"))["away"][0]["batting_average"] is None


async def test_backfill_updates_the_batting_average_of_a_cached_lineup(database, fetch_json):
    await apply_reports(database, build_report(away=AWAY_TEAM))
    past_game = {"game_id": "2026-A-1", "date": TODAY.replace(month=4), "status": GameStatus.FINAL}
    await create_game(database, **past_game)
    await fetch_json(f"{GAME_PATH}/lineups")

    await apply_reports(database, build_report(away=AWAY_TEAM, **past_game))

    async def has_batting_average():
        return (await fetch_json(f"{GAME_PATH}/lineups"))["away"][0]["batting_average"] is not None

    await wait_until(has_batting_average)
