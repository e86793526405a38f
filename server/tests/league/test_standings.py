import pytest

from homestand.league.codes import SeasonPeriod
from homestand.league.errors import LeagueParseError
from homestand.league.parsers.standings import parse_period_tables, parse_standings_history
from homestand.league.stats_types import Record, StatCode, StatGroup, Streak, StreakKind
from tests.league.builders import AWAY_TEAM
from tests.league.html_builders import (
    build_period_tables,
    build_standings_history,
    build_standings_row,
)


def parse_standing(row):
    [standing] = parse_period_tables(build_period_tables(row)).standings
    return standing


def test_record_is_printed_as_wins_ties_losses():
    standing = parse_standing(build_standings_row(record="19-1-18"))

    assert standing.record == Record(wins=19, losses=18, ties=1)


def test_last_ten_is_printed_as_wins_ties_losses():
    standing = parse_standing(build_standings_row(last_ten="7-1-2"))

    assert standing.last_ten == Record(wins=7, losses=2, ties=1)


@pytest.mark.parametrize(("text", "expected"), [("-", 0), ("5.5", 5.5), ("12", 12)])
def test_games_behind(text, expected):
    assert parse_standing(build_standings_row(games_behind=text)).games_behind == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("勝6", Streak(StreakKind.WIN, 6)), ("敗12", Streak(StreakKind.LOSS, 12)), ("", None)],
)
def test_streak(text, expected):
    assert parse_standing(build_standings_row(streak=text)).streak == expected


def test_league_ranks_are_kept_for_equal_records():
    body = build_period_tables(build_standings_row(AWAY_TEAM, rank=3), build_standings_row(rank=4))

    ranks = [(row.team.id, row.rank) for row in parse_period_tables(body).standings]

    assert ranks == [("ACN011", 3), ("AAA011", 4)]


def test_columns_are_found_by_header_text():
    row = build_standings_row()

    assert parse_standing(dict(reversed(row.items()))) == parse_standing(row)


def test_each_stat_group_is_read_from_its_own_table():
    body = build_period_tables(build_standings_row(), stat_cells={"安打": "300", "被安打": "288"})

    hits = {
        line.group: line.values.get(StatCode.HITS) for line in parse_period_tables(body).team_stats
    }

    assert hits == {StatGroup.BATTING: 300, StatGroup.PITCHING: 288, StatGroup.FIELDING: None}


def test_tables_without_rows_are_empty():
    tables = parse_period_tables(build_period_tables())

    assert (tables.standings, tables.team_stats) == ((), ())


def test_history_has_three_periods_without_streaks():
    body = build_standings_history(build_standings_row(streak=None, last_ten=None))

    periods = parse_standings_history(body)

    streaks = {period: tables.standings[0].streak for period, tables in periods.items()}
    assert streaks == dict.fromkeys(SeasonPeriod)


@pytest.mark.parametrize("record", [None, "19-18"], ids=["missing column", "unknown format"])
def test_unreadable_record_names_the_table_and_column(record):
    with pytest.raises(LeagueParseError) as raised:
        parse_standing(build_standings_row(record=record))

    assert raised.value.field == "球隊對戰戰績.勝-和-敗"


def test_missing_table_names_its_caption():
    with pytest.raises(LeagueParseError) as raised:
        parse_standings_history(b"<div></div>")

    assert raised.value.field == "上半季戰績"


def test_page_truncated_between_rows_is_rejected():
    body = build_standings_history(build_standings_row(), build_standings_row(AWAY_TEAM))

    with pytest.raises(LeagueParseError, match="end tag"):
        parse_standings_history(body[: body.rindex(b"<tr>")])
