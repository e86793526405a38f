"""The main site's standings pages. Tables are found by caption and columns by header text."""

from collections.abc import Mapping
from dataclasses import dataclass

from bs4 import Tag

from homestand.league.codes import SeasonPeriod
from homestand.league.errors import LeagueParseError
from homestand.league.parsers import markup
from homestand.league.stats_types import (
    PeriodTables,
    Record,
    StatCode,
    StatGroup,
    Streak,
    StreakKind,
    TeamStanding,
    TeamStatLine,
)

_STANDINGS_CAPTION = "球隊對戰戰績"
_HISTORY_CAPTIONS = {
    SeasonPeriod.FIRST_HALF: "上半季戰績",
    SeasonPeriod.SECOND_HALF: "下半季戰績",
    SeasonPeriod.FULL_YEAR: "全年戰績",
}
_STAT_CAPTIONS = {
    StatGroup.BATTING: "團隊打擊成績",
    StatGroup.PITCHING: "團隊投球成績",
    StatGroup.FIELDING: "團隊守備成績",
}
_STAT_COLUMNS = {
    StatGroup.BATTING: {
        "出賽數": StatCode.GAMES,
        "打數": StatCode.AT_BATS,
        "得分": StatCode.RUNS,
        "打點": StatCode.RUNS_BATTED_IN,
        "安打": StatCode.HITS,
        "全壘打": StatCode.HOME_RUNS,
        "壘打數": StatCode.TOTAL_BASES,
        "三振": StatCode.STRIKEOUTS,
        "四壞球": StatCode.WALKS,
        "盜壘成功": StatCode.STOLEN_BASES,
        "上壘率": StatCode.ON_BASE_PERCENTAGE,
        "長打率": StatCode.SLUGGING_PERCENTAGE,
        "打擊率": StatCode.BATTING_AVERAGE,
    },
    StatGroup.PITCHING: {
        "出賽數": StatCode.GAMES,
        "面對打席": StatCode.BATTERS_FACED,
        "投球數": StatCode.PITCHES,
        "被安打": StatCode.HITS,
        "被全壘打": StatCode.HOME_RUNS,
        "四壞球": StatCode.WALKS,
        "奪三振": StatCode.STRIKEOUTS,
        "暴投": StatCode.WILD_PITCHES,
        "犯規": StatCode.BALKS,
        "失分": StatCode.RUNS,
        "自責分": StatCode.EARNED_RUNS,
        "每局被上壘率": StatCode.WALKS_AND_HITS_PER_INNING,
        "防禦率": StatCode.EARNED_RUN_AVERAGE,
    },
    StatGroup.FIELDING: {
        "出賽數": StatCode.GAMES,
        "守備機會": StatCode.TOTAL_CHANCES,
        "刺殺": StatCode.PUTOUTS,
        "助殺": StatCode.ASSISTS,
        "失誤": StatCode.ERRORS,
        "雙殺": StatCode.DOUBLE_PLAYS,
        "三殺": StatCode.TRIPLE_PLAYS,
        "牽制出局": StatCode.PICKOFFS,
        "捕逸": StatCode.PASSED_BALLS,
        "盜壘阻殺": StatCode.CAUGHT_STEALING,
        "被盜成功": StatCode.STOLEN_BASES_ALLOWED,
        "守備率": StatCode.FIELDING_PERCENTAGE,
    },
}
_STREAK_COLUMN = "連勝/連敗"
_LAST_TEN_COLUMN = "近十場戰績"
_STREAK_KINDS = {"勝": StreakKind.WIN, "敗": StreakKind.LOSS, "和": StreakKind.TIE}


@dataclass(frozen=True, slots=True)
class _TableRow:
    caption: str
    element: Tag
    cells: Mapping[str, str]

    def has_value(self, column: str) -> bool:
        return self.cells.get(column, "") not in {"", "-"}

    def parse_number(self, column: str) -> float:
        return markup.parse_number(self._get_text(column), f"{self.caption}.{column}")

    def parse_groups(self, column: str, pattern: str) -> tuple[str, ...]:
        field = f"{self.caption}.{column}"
        return markup.match_text(pattern, self._get_text(column), field).groups()

    def _get_text(self, column: str) -> str:
        if column not in self.cells:
            raise LeagueParseError(f"{self.caption}.{column}", "column not found")
        return self.cells[column]


def parse_started_periods(body: bytes) -> tuple[int, tuple[SeasonPeriod, ...]]:
    """Return the season of `GET /standings/season` and its periods that have started."""
    page = markup.parse_html(body)
    season = markup.parse_title_season(page)
    if "上半季" in markup.select_text(page, markup.TITLE_SELECTOR):
        return season, (SeasonPeriod.FIRST_HALF, SeasonPeriod.FULL_YEAR)
    return season, tuple(SeasonPeriod)


def parse_period_tables(body: bytes) -> PeriodTables:
    """Parse `POST /standings/seasonaction`, or the same four tables in `GET /standings/season`."""
    markup.require_end_tag(body, "table")
    page = markup.parse_html(body)
    return PeriodTables(
        standings=_parse_standings(page, _STANDINGS_CAPTION),
        team_stats=tuple(
            _parse_stat_line(row, group)
            for group, caption in _STAT_CAPTIONS.items()
            for row in _parse_table(page, caption)
        ),
    )


def parse_standings_history(body: bytes) -> dict[SeasonPeriod, PeriodTables]:
    """Parse `POST /standings/historyaction`, which has no team statistics."""
    markup.require_end_tag(body, "table")
    page = markup.parse_html(body)
    return {
        period: PeriodTables(standings=_parse_standings(page, caption), team_stats=())
        for period, caption in _HISTORY_CAPTIONS.items()
    }


def _parse_table(page: Tag, caption: str) -> list[_TableRow]:
    table = page.select_one(
        f'.RecordTableWrap:has(.record_table_caption:-soup-contains("{caption}")) table'
    )
    if table is None:
        raise LeagueParseError(caption, "table not found")
    columns = [cell.get_text(strip=True) for cell in table.select("th")]
    rows = []
    # An empty table can have one row with a single spanning cell.
    for element in table.select("tr:has(td + td)"):
        cells = [cell.get_text(strip=True) for cell in element.select("td")]
        if len(cells) != len(columns):
            raise LeagueParseError(caption, f"row has {len(cells)} cells, expected {len(columns)}")
        rows.append(_TableRow(caption, element, dict(zip(columns, cells, strict=True))))
    return rows


def _parse_standings(page: Tag, caption: str) -> tuple[TeamStanding, ...]:
    return tuple(_parse_standing(row) for row in _parse_table(page, caption))


def _parse_standing(row: _TableRow) -> TeamStanding:
    return TeamStanding(
        team=markup.parse_team(row.element),
        rank=markup.parse_rank(row.element),
        record=_parse_record(row, "勝-和-敗"),
        win_percentage=row.parse_number("勝率"),
        games_behind=row.parse_number("勝差"),
        streak=_parse_streak(row) if row.has_value(_STREAK_COLUMN) else None,
        last_ten=_parse_record(row, _LAST_TEN_COLUMN) if row.has_value(_LAST_TEN_COLUMN) else None,
    )


def _parse_record(row: _TableRow, column: str) -> Record:
    wins, ties, losses = row.parse_groups(column, r"(\d{1,3})-(\d{1,3})-(\d{1,3})")
    return Record(wins=int(wins), losses=int(losses), ties=int(ties))


def _parse_streak(row: _TableRow) -> Streak:
    label, length = row.parse_groups(_STREAK_COLUMN, r"([勝敗和])(\d{1,3})")
    return Streak(_STREAK_KINDS[label], int(length))


def _parse_stat_line(row: _TableRow, group: StatGroup) -> TeamStatLine:
    return TeamStatLine(
        team=markup.parse_team(row.element),
        group=group,
        values={stat: row.parse_number(column) for column, stat in _STAT_COLUMNS[group].items()},
    )
