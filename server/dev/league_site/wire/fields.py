"""Value formats that the league's responses share."""

from datetime import datetime
from typing import Any

from dev.league_site.baseball.plays import Side
from dev.league_site.baseball.rosters import Player
from dev.league_site.schedule import ScheduledGame
from homestand.core.clock import TAIPEI

# A JSON object in the league's format, whose values have mixed types.
Row = dict[str, Any]

SIDE_PREFIXES = {Side.AWAY: "Visiting", Side.HOME: "Home"}
# Indexed by `Position`.
POSITION_CODES = ("DH", "P", "C", "1B", "2B", "3B", "SS", "LF", "CF", "RF")


def format_flag(value: bool) -> str:
    return "1" if value else "0"


def format_side(side: Side) -> str:
    return str(side.value)


def format_time(moment: datetime) -> str:
    return moment.astimezone(TAIPEI).strftime("%Y-%m-%dT%H:%M:%S")


def format_identity(scheduled: ScheduledGame) -> Row:
    return {"Year": str(scheduled.year), "KindCode": scheduled.kind, "GameSno": scheduled.number}


def format_player(role: str, player: Player) -> Row:
    return {
        f"{role}Acnt": player.id,
        f"{role}Name": player.name,
        f"{role}UniformNo": player.uniform_number,
    }
