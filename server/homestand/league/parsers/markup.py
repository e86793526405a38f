"""Element lookups for the main site's HTML. A failed lookup names its selector or column."""

import re
import reprlib

from bs4 import BeautifulSoup, ParserRejectedMarkup, Tag

from homestand.league.errors import LeagueParseError
from homestand.league.types import TeamRef

TITLE_SELECTOR = ".DistTitle h3"


def parse_html(body: bytes) -> Tag:
    try:
        return BeautifulSoup(body.decode(), "html.parser")
    except (ValueError, ParserRejectedMarkup) as error:
        raise LeagueParseError("body", f"invalid HTML: {error}") from error


def require_end_tag(body: bytes, tag_name: str) -> None:
    """Reject a body that is truncated inside its last `tag_name` element.

    The HTML parser would close the element and return the partial data as if it were complete.
    """
    if body.rfind(f"<{tag_name}".encode()) > body.rfind(f"</{tag_name}>".encode()):
        raise LeagueParseError(tag_name, "end tag not found")


def select_element(parent: Tag, selector: str) -> Tag:
    element = parent.select_one(selector)
    if element is None:
        raise LeagueParseError(selector, "element not found")
    return element


def select_text(parent: Tag, selector: str) -> str:
    return select_element(parent, selector).get_text(strip=True)


def match_text(pattern: str, text: str, field: str) -> re.Match[str]:
    match = re.fullmatch(pattern, text, re.IGNORECASE | re.ASCII | re.DOTALL)
    if match is None:
        raise LeagueParseError(field, f"{reprlib.repr(text)} does not match {pattern}")
    return match


def parse_number(text: str, field: str) -> float:
    """The site prints a dash or nothing for the leader's games behind and for an undefined rate."""
    if text in {"", "-"}:
        return 0
    return float(match_text(r"-?(\d{1,6}|\d{0,6}\.\d+)", text, field)[0])


def parse_rank(row: Tag) -> int:
    return int(match_text(r"\d{1,3}", select_text(row, ".rank"), ".rank")[0])


def parse_link(parent: Tag, parameter: str) -> tuple[str, str]:
    """Return the value of the query `parameter` and the text of the first link that has it."""
    selector = f'a[href*="{parameter}=" i]'
    link = select_element(parent, selector)
    value = match_text(rf".*{parameter}=([0-9A-Z]{{1,10}})(&.*)?", str(link["href"]), selector)[1]
    return value, match_text(r"[^\x00]{1,60}", link.get_text(strip=True), selector)[0]


def parse_team(row: Tag) -> TeamRef:
    team_code, name = parse_link(row, "TeamNo")
    return TeamRef(team_code, name.strip("()"))


def parse_title_season(page: Tag) -> int:
    return int(match_text(r"(\d{4})\s*年.*", select_text(page, TITLE_SELECTOR), TITLE_SELECTOR)[1])
