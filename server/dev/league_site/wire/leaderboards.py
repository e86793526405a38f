"""The HTML of the top-five lists."""

from collections.abc import Callable, Sequence
from operator import itemgetter
from typing import NamedTuple

from dev.league_site.baseball.box_score import Stat, StatLine
from dev.league_site.baseball.rosters import Player
from dev.league_site.season.standings import Standing, sum_batting, sum_pitching
from dev.league_site.wire.rates import calculate_batting_average, calculate_era

LEADER_COUNT = 5
MIN_PLATE_APPEARANCES_PER_GAME = 3.1
MIN_OUTS_PER_GAME = 3


class Candidate(NamedTuple):
    player: Player
    standing: Standing
    line: StatLine


class Category(NamedTuple):
    key: str
    title: str
    get_value: Callable[[StatLine], float]
    decimal_count: int = 0
    is_ascending: bool = False
    # A stat, and the minimum of it for each game that the player's club has played.
    qualification: tuple[Stat, float] = (Stat.PLATE_APPEARANCES, 0)


PITCHING_CATEGORIES = (
    Category(
        "ERA",
        "防禦率",
        calculate_era,
        decimal_count=2,
        is_ascending=True,
        qualification=(Stat.OUTS, MIN_OUTS_PER_GAME),
    ),
    Category("W", "勝投", itemgetter(Stat.WINS)),
    Category("SV", "救援成功", itemgetter(Stat.SAVES)),
    Category("HLD", "中繼成功", itemgetter(Stat.HOLDS)),
    Category("SO", "奪三振", itemgetter(Stat.STRIKEOUTS)),
)
BATTING_CATEGORIES = (
    Category(
        "AVG",
        "打擊率",
        calculate_batting_average,
        decimal_count=3,
        qualification=(Stat.PLATE_APPEARANCES, MIN_PLATE_APPEARANCES_PER_GAME),
    ),
    Category("H", "安打", itemgetter(Stat.HITS)),
    Category("HR", "全壘打", itemgetter(Stat.HOME_RUNS)),
    Category("RBI", "打點", itemgetter(Stat.RUNS_BATTED_IN)),
    Category("SB", "盜壘成功", itemgetter(Stat.STOLEN_BASES)),
)


def _render_leader(rank: int, category: Category, candidate: Candidate) -> str:
    player, club = candidate.player, candidate.standing.club
    value = category.get_value(candidate.line)
    return (
        f'<li><div class="rank">{rank}</div><div class="player">'
        f'<a href="/team/person?acnt={player.id}" class="name">{player.name}</a>'
        f'<a href="/team?TeamNo={club.code}" class="team">({club.name})</a></div>'
        f'<div class="num">{value:.{category.decimal_count}f}</div></li>\n'
    )


def _render_category(category: Category, candidates: Sequence[Candidate]) -> str:
    stat, minimum_per_game = category.qualification
    qualified = [
        candidate
        for candidate in candidates
        if candidate.line[stat] >= round(minimum_per_game * len(candidate.standing.results))
    ]
    qualified.sort(
        key=lambda candidate: category.get_value(candidate.line), reverse=not category.is_ascending
    )
    leaders = "".join(
        _render_leader(rank, category, candidate)
        for rank, candidate in enumerate(qualified[:LEADER_COUNT], 1)
    )
    return (
        f'<div class="item"><div><div class="title">{category.title}'
        f'<span class="en">{category.key}</span></div><ul>\n{leaders}</ul></div></div>\n'
    )


def render_leaderboards(standings: Sequence[Standing]) -> str:
    items = ""
    groups = ((PITCHING_CATEGORIES, sum_pitching), (BATTING_CATEGORIES, sum_batting))
    for categories, sum_by_player in groups:
        candidates = [
            Candidate(player, standing, line)
            for standing in standings
            for player, line in sum_by_player(standing).items()
        ]
        items += "".join(_render_category(category, candidates) for category in categories)
    return f'<div class="TopFiveList">\n{items}</div>'
