"""Imports theme days from CSV with the columns `date`, `team`, `title` and optional `end_date`."""

import csv
import io
import re
import unicodedata
from datetime import date, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import ThemeDay
from homestand.games.teams import find_team_id
from homestand.games.theme_days import (
    MAX_THEME_DAY_COUNT,
    MAX_THEME_TITLE_LENGTH,
    load_home_dates,
    require_home_games,
    store_theme_days,
)

HEADINGS_BY_COLUMN = {
    "date": ("date", "startdate", "日期", "開始日期"),
    "end_date": ("enddate", "結束日期"),
    "team": ("team", "club", "hometeam", "球隊", "主隊"),
    "title": ("title", "theme", "themeday", "主題", "主題日", "名稱"),
}
REQUIRED_COLUMNS = ("date", "team", "title")
# Matches 2026-09-12, 2026/9/12 and 2026年9月12日, with an optional (weekday) or time of day.
DATE_PATTERN = re.compile(
    r"(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?: ?日)?(?: ?\(\w+\))?(?:[ T][\d:]+)?"
)
RANGE_SEPARATOR_PATTERN = re.compile(r"[~〜–—至]|to|-(?= ?\d{4})")


async def import_theme_day_csv(session: AsyncSession, *, text: str) -> int:
    """Store all rows and return the number of dates, or raise one error that lists each bad row."""
    rows = _read_rows(text)
    header_number, columns = _find_header(rows)
    home_dates = await load_home_dates(session, first_date=date.min)
    theme_days: dict[tuple[date, str], ThemeDay] = {}
    errors = []
    for row_number, cells in enumerate(rows[header_number:], start=header_number + 1):
        try:
            row_theme_days = _parse_row(columns, cells) if any(cells) else []
            require_home_games(row_theme_days, home_dates)
            for theme_day in row_theme_days:
                first = theme_days.setdefault((theme_day.date, theme_day.team_id), theme_day)
                if first.title != theme_day.title:
                    raise ValueError(f"an earlier row gives {first.date} the title {first.title!r}")
        except (ApiError, ValueError) as error:
            errors.append(f"row {row_number}: {error}")
    if errors:
        raise _build_file_error(*errors)
    if not theme_days:
        raise _build_file_error("the file has no rows below the header")
    await store_theme_days(session, theme_days=list(theme_days.values()))
    return len(theme_days)


def _build_file_error(*causes: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_REQUEST, "\n  ".join(["Nothing was imported:", *causes]))


def _read_rows(text: str) -> list[list[str]]:
    # Excel's delimiter depends on the computer's region.
    delimiter = max(",;\t", key=text.count)
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return [[" ".join(cell.split()) for cell in cells] for cells in reader]
    except csv.Error as error:
        raise _build_file_error(f"line {reader.line_num}: invalid CSV: {error}") from error


def _find_header(rows: list[list[str]]) -> tuple[int, list[str]]:
    """Return the header's row number and its columns. Rows above it are the sheet's title."""
    for row_number, cells in enumerate(rows, start=1):
        columns = [_find_column(cell) for cell in cells]
        if set(REQUIRED_COLUMNS) <= set(columns):
            if repeated := [column for column in HEADINGS_BY_COLUMN if columns.count(column) > 1]:
                raise _build_file_error(f"row {row_number}: more than one {repeated[0]} column")
            return row_number, columns
    raise _build_file_error(f"no header row has the columns {', '.join(REQUIRED_COLUMNS)}")


def _find_column(heading: str) -> str:
    """Return an empty string for a column that is not imported."""
    name = "".join(filter(str.isalnum, unicodedata.normalize("NFKC", heading).casefold()))
    return next((column for column, names in HEADINGS_BY_COLUMN.items() if name in names), "")


def _parse_row(columns: list[str], cells: list[str]) -> list[ThemeDay]:
    if any(cells[len(columns) :]):
        raise ValueError("more cells than the header; quote a cell that has a comma")
    row = dict(zip(columns, cells, strict=False))
    if empty_column := next((column for column in REQUIRED_COLUMNS if not row.get(column)), None):
        raise ValueError(f"{empty_column} is empty")
    if any(unicodedata.category(character) == "Cc" for character in row["title"]):
        raise ValueError(f"title {row['title']!r} has a control character")
    team_id = find_team_id(row["team"])
    if team_id is None:
        raise ValueError(f"team {row['team']!r} is not the code or name of a club")
    dates = [*_parse_dates(row["date"]), *_parse_dates(row.get("end_date", ""))]
    if len(dates) > 2:
        raise ValueError(f"expected one date or a range, got {len(dates)} dates")
    return _build_theme_days(team_id, dates[0], dates[-1], row["title"])


def _build_theme_days(
    team_id: str, first_date: date, last_date: date, title: str
) -> list[ThemeDay]:
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_THEME_DAY_COUNT:
        raise ValueError(
            f"date range {first_date} to {last_date} must cover 1 to {MAX_THEME_DAY_COUNT} days"
        )
    if len(title) > MAX_THEME_TITLE_LENGTH:
        raise ValueError(
            f"title has {len(title)} characters, expected 1 to {MAX_THEME_TITLE_LENGTH}"
        )
    dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [ThemeDay(date=theme_date, team_id=team_id, title=title) for theme_date in dates]


def _parse_dates(cell: str) -> list[date]:
    text = unicodedata.normalize("NFKC", cell)
    return (
        [_parse_date(part.strip()) for part in RANGE_SEPARATOR_PATTERN.split(text)] if text else []
    )


def _parse_date(text: str) -> date:
    match = DATE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"date {text!r} must be year, month and day, as in 2026-09-12")
    try:
        return date(*map(int, match.groups()))
    except ValueError:
        raise ValueError(f"date {text!r} does not exist") from None
