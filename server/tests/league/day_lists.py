"""The stats site's saved day lists, which the product does not request."""

import json

from homestand.league.parsers.stats_site_game import parse_stats_site_game
from tests.league.builders import build_stats_game_body


def parse_day_list(body):
    """Return the header of each listed game. A row is a game response without its details."""
    headers = []
    for row in json.loads(body)["Data"]["Games"]:
        away, home = row.pop("Visiting"), row.pop("Home")
        report = parse_stats_site_game(build_stats_game_body(away=away, home=home, **row))
        headers.append(report.header)
    return headers
