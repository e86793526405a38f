"""A damaged response either parses or raises a `LeagueError`; no other exception escapes."""

import gzip
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from homestand.league.commands import parse_saved_game
from homestand.league.errors import LeagueNoDataError, LeagueParseError
from homestand.league.parsers.leaderboards import parse_leaderboards
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.parsers.schedule import parse_schedule
from homestand.league.parsers.standings import parse_period_tables, parse_standings_history
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from tests.league import builders, html_builders

LOG = builders.build_log(
    builders.build_event_row("更換選手：游擊手-周柏宇=>三壘手-石家銘。", IsChangePlayer="1"),
    builders.build_home_run_row(VisitingScore=1, Trackman=builders.build_trackman()),
)
BATTING = [builders.build_batting_row()]
PITCHING = [builders.build_pitching_row()]
MAIN_GAME = builders.build_main_game_body(
    log=LOG,
    lineups=[builders.build_lineup_row()],
    line_score=[builders.build_line_score_row()],
    batting=BATTING,
    pitching=PITCHING,
)
STATS_GAME = builders.build_stats_game_body(
    log=LOG, away={"Hitters": BATTING, "Pitchers": PITCHING}
)
SCHEDULE = builders.build_schedule_body(
    builders.build_schedule_row("2026-04-04", PresentStatus=0), builders.build_schedule_row()
)
STANDINGS_ROW = html_builders.build_standings_row()
LEADER_ITEM = html_builders.build_leader_item()

JSON_CASES = {
    "main site game": (parse_main_site_game, MAIN_GAME),
    "stats site game": (parse_stats_site_game, STATS_GAME),
    "schedule": (parse_schedule, SCHEDULE),
}
ALL_CASES = JSON_CASES | {
    "compressed game": (parse_saved_game, gzip.compress(STATS_GAME, mtime=0)),
    "standings": (parse_period_tables, html_builders.build_period_tables(STANDINGS_ROW)),
    "history": (parse_standings_history, html_builders.build_standings_history(STANDINGS_ROW)),
    "leaderboards": (parse_leaderboards, html_builders.build_leaderboards_page(LEADER_ITEM)),
}

JSON_VALUES = st.one_of(
    st.sampled_from([None, True, -1, 10**30, "", "\x00", "\ud800", "0001-01-01T00:00:00"]),
    st.sampled_from([[], [None], {}, "[" * 5000]),
    st.floats(),
    st.text(max_size=5),
)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=100)


def replace_member(data, value):
    """Return `value` with one member, at any depth, removed or replaced."""
    if isinstance(value, str) and value.startswith(("[", "{")):
        return json.dumps(replace_member(data, json.loads(value)))
    if not value or not isinstance(value, dict | list):
        return data.draw(JSON_VALUES)

    mutated = value.copy()
    key = data.draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    match data.draw(st.sampled_from(["descend"] * 6 + ["replace", "remove"])):
        case "descend":
            mutated[key] = replace_member(data, value[key])
        case "replace":
            mutated[key] = data.draw(JSON_VALUES)
        case "remove":
            del mutated[key]
    return mutated


def assert_parsed_or_rejected(parse, body):
    try:
        outcome = parse(body)
    except (LeagueParseError, LeagueNoDataError) as error:
        outcome = error
    assert not isinstance(outcome, LeagueParseError) or outcome.field


@pytest.mark.parametrize("case", JSON_CASES)
@seeded
@given(data=st.data())
def test_changed_member_is_parsed_or_rejected(case, data):
    parse, body = JSON_CASES[case]

    assert_parsed_or_rejected(parse, json.dumps(replace_member(data, json.loads(body))).encode())


@pytest.mark.parametrize("case", ALL_CASES)
@seeded
@given(data=st.data())
def test_changed_bytes_are_parsed_or_rejected(case, data):
    parse, body = ALL_CASES[case]
    start = data.draw(st.integers(0, len(body)))
    end = start + data.draw(st.integers(0, 40))
    replacement = data.draw(st.binary(max_size=3) | st.text('<>!["=-9', max_size=4).map(str.encode))

    assert_parsed_or_rejected(parse, body[:start] + replacement + body[end:])


@pytest.mark.parametrize("case", ALL_CASES)
@seeded
@given(data=st.data())
def test_truncated_body_never_produces_partial_data(case, data):
    parse, body = ALL_CASES[case]
    length = data.draw(st.integers(0, len(body)))

    try:
        parsed = parse(body[:length])
    except LeagueParseError:
        return

    assert parsed == parse(body)
