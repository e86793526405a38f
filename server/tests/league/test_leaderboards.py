import pytest

from homestand.league.errors import LeagueParseError
from homestand.league.parsers.leaderboards import parse_leaderboards
from homestand.league.stats_types import Leader
from homestand.league.types import PlayerRef, TeamRef
from tests.league.html_builders import build_leader_item, build_leaderboards_page


def parse_leaders(*items):
    return parse_leaderboards(build_leaderboards_page(*items)).leaderboards[0].leaders


def test_season_comes_from_the_page_title():
    assert parse_leaderboards(build_leaderboards_page(season=2025)).season == 2025


def test_leader_has_a_player_a_team_and_a_value():
    [leader] = parse_leaders(build_leader_item(name="*周柏宇", value="0.334"))

    assert leader == Leader(
        rank=1,
        player=PlayerRef("0000009001", "周柏宇"),
        team=TeamRef("AAA011", "味全龍"),
        value=0.334,
    )


def test_equal_values_keep_the_leagues_ranks():
    leaders = parse_leaders(*(build_leader_item(rank=rank, value="10") for rank in (1, 2, 3)))

    assert [leader.rank for leader in leaders] == [1, 2, 3]


def test_missing_category_is_named():
    with pytest.raises(LeagueParseError, match="category HR not found"):
        parse_leaderboards(build_leaderboards_page(stats=["AVG"]))


def test_page_truncated_before_the_last_list_is_rejected():
    body = build_leaderboards_page(build_leader_item())

    with pytest.raises(LeagueParseError, match="end tag"):
        parse_leaderboards(body[: body.rindex(b"<ul>")])
