"""The ballparks in `venues.csv`, whose `short_name_zh` is the name in the league's data.

Most coordinates are © OpenStreetMap contributors (ODbL).
"""

import csv
from functools import cache
from pathlib import Path

from homestand.games.models import Venue

VENUES_PATH = Path(__file__).with_name("venues.csv")
CURRENT_NAMES_BY_FORMER_NAME = {"桃園": "樂天桃園"}
UNDECIDED_VENUE_NAME = "場地未定"


def build_venue(league_name: str) -> Venue:
    """Return the venue that the league calls `league_name`. An unknown name becomes its own id."""
    return Venue.model_validate(_get_venue_fields(league_name))


def get_venue_id(league_name: str) -> str:
    return _get_venue_fields(league_name)["id"]


def _get_venue_fields(league_name: str) -> dict[str, str]:
    name = CURRENT_NAMES_BY_FORMER_NAME.get(league_name, league_name) or UNDECIDED_VENUE_NAME
    english_name = "Venue TBD" if name == UNDECIDED_VENUE_NAME else name
    return read_known_venues().get(name) or {
        "id": name,
        "name_zh": name,
        "name_en": english_name,
        "short_name_zh": name,
        "short_name_en": english_name,
    }


@cache
def read_known_venues() -> dict[str, dict[str, str]]:
    """Return the rows of `venues.csv` by the league's name."""
    with VENUES_PATH.open(encoding="utf-8", newline="") as venues_file:
        return {row["short_name_zh"]: row for row in csv.DictReader(venues_file)}
