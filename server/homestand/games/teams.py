"""The league's current clubs. A former club keeps the name that the league's data gives it."""

import unicodedata
from typing import NamedTuple

from homestand.games.models import Team
from homestand.league.types import TeamRef


class Club(NamedTuple):
    name_zh: str
    name_en: str
    short_name_zh: str
    short_name_en: str
    aliases: tuple[str, ...] = ()


CLUBS_BY_TEAM_ID = {
    "AAA011": Club("味全龍", "Wei Chuan Dragons", "味全", "Dragons", ("龍", "Wei Chuan")),
    "ACN011": Club(
        "中信兄弟", "CTBC Brothers", "兄弟", "Brothers", ("象", "中信", "兄弟象", "CTBC")
    ),
    "ADD011": Club(
        "統一7-ELEVEn獅",
        "Uni-President Lions",
        "統一",
        "Lions",
        (
            "獅",
            "統一獅",
            "統一7-11獅",
            "Uni-Lions",
            "Uni-President",
            "Uni-President 7-Eleven Lions",
        ),
    ),
    "AEO011": Club("富邦悍將", "Fubon Guardians", "富邦", "Guardians", ("悍將", "Fubon")),
    "AJL011": Club("樂天桃猿", "Rakuten Monkeys", "樂天", "Monkeys", ("猿", "桃猿", "Rakuten")),
    "AKP011": Club("台鋼雄鷹", "TSG Hawks", "台鋼", "Hawks", ("鷹", "雄鷹", "TSG")),
}
CLUB_CODE_LENGTH = 3


def build_team(team: TeamRef) -> Team:
    club = CLUBS_BY_TEAM_ID.get(team.id) or Club(team.name, team.name, team.name, team.name)
    return Team(
        id=team.id,
        name_zh=club.name_zh,
        name_en=club.name_en,
        short_name_zh=club.short_name_zh,
        short_name_en=club.short_name_en,
    )


def find_team_id(name: str) -> str | None:
    """Return the id of the current club that has the code or usual name `name`."""
    for team_id, club in CLUBS_BY_TEAM_ID.items():
        *names, aliases = club
        spellings = (team_id, team_id[:CLUB_CODE_LENGTH], *names, *aliases)
        if _normalize_name(name) in map(_normalize_name, spellings):
            return team_id
    return None


def _normalize_name(name: str) -> str:
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", name).casefold())
    return "".join(characters).replace("臺", "台").removesuffix("隊")
