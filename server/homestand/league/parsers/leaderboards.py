"""The main site's `GET /stats/toplist` page: the top five players in ten categories."""

from bs4 import Tag

from homestand.league.errors import LeagueParseError
from homestand.league.parsers import markup
from homestand.league.parsers.wire import build_player
from homestand.league.stats_types import (
    LEADERBOARD_GROUPS,
    Leader,
    Leaderboard,
    SeasonLeaderboards,
)

_CATEGORY_SELECTOR = ".TopFiveList > .item"


def parse_leaderboards(body: bytes) -> SeasonLeaderboards:
    markup.require_end_tag(body, "html")
    page = markup.parse_html(body)
    season = markup.parse_title_season(page)
    categories = {
        markup.select_text(category, ".title .en"): category
        for category in page.select(_CATEGORY_SELECTOR)
    }
    leaderboards = []
    for stat, group in LEADERBOARD_GROUPS.items():
        if stat not in categories:
            raise LeagueParseError(_CATEGORY_SELECTOR, f"category {stat} not found")
        leaders = tuple(_parse_leader(item) for item in categories[stat].select("li"))
        leaderboards.append(Leaderboard(group=group, stat=stat, leaders=leaders))
    return SeasonLeaderboards(season=season, leaderboards=tuple(leaderboards))


def _parse_leader(item: Tag) -> Leader:
    return Leader(
        rank=markup.parse_rank(item),
        player=build_player(*markup.parse_link(item, "acnt")),
        team=markup.parse_team(item),
        value=markup.parse_number(markup.select_text(item, ".num"), ".num"),
    )
