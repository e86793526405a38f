"""The HTML tables of standings and team statistics."""

from collections.abc import Mapping, Sequence
from itertools import groupby

from dev.league_site.baseball.box_score import Stat, StatLine, sum_stat_lines
from dev.league_site.baseball.clubs import Club
from dev.league_site.baseball.plays import Side
from dev.league_site.season.standings import (
    Result,
    Standing,
    calculate_record,
    sum_batting,
    sum_pitching,
)
from dev.league_site.wire import rates

# Keyed by the site's `SeasonCode`.
PERIOD_NAMES = {1: "上半季", 2: "下半季", 0: "全年"}

# Cell values keyed by column header.
Cells = dict[str, int | str]


def _render_ranked_cell(rank: int | str, content: str) -> str:
    return (
        f'<div class="sticky_wrap"><div class="rank">{rank}</div>'
        f'<div class="team-w-trophy">{content}</div></div>'
    )


def _render_row(tag: str, first_cell: str, values: Sequence[int | str]) -> str:
    cells = "".join(f'<{tag} class="num">{value}</{tag}>' for value in values)
    return f'<tr><{tag} class="sticky">{first_cell}</{tag}>{cells}</tr>\n'


def _render_table(caption: str, cells_by_club: Mapping[Club, Cells], *, is_ranked: bool) -> str:
    headers = list(next(iter(cells_by_club.values())))
    rows = _render_row("th", _render_ranked_cell("排名", "球隊") if is_ranked else "球隊", headers)
    for rank, (club, cells) in enumerate(cells_by_club.items(), 1):
        link = f'<a href="/team?TeamNo={club.code}">{club.name}</a>'
        first_cell = _render_ranked_cell(rank, link) if is_ranked else link
        rows += _render_row("td", first_cell, list(cells.values()))
    return (
        f'<div class="RecordTableWrap"><div class="record_table_caption">{caption}</div>'
        f'<div class="RecordTableOuter"><div class="RecordTable"><table>\n{rows}</table>'
        "</div></div></div>\n"
    )


def _format_record(results: Sequence[Result]) -> str:
    return "{}-{}-{}".format(*calculate_record(results))


def _format_streak(results: Sequence[Result]) -> str:
    decided = (result.run_margin > 0 for result in reversed(results) if result.run_margin)
    for is_win, streak in groupby(decided):
        return f"{'勝' if is_win else '敗'}{len(list(streak))}"
    return ""


def _format_head_to_head(standing: Standing, opponent: Club) -> str:
    if opponent == standing.club:
        return "&nbsp;"
    return _format_record([result for result in standing.results if result.opponent == opponent])


def _get_standing_cells(standing: Standing, standings: Sequence[Standing]) -> Cells:
    record, leader, results = standing.record, standings[0].record, standing.results
    games_behind = (leader.wins - record.wins + record.losses - leader.losses) / 2
    return {
        "出賽數": len(results),
        "勝-和-敗": _format_record(results),
        "勝率": f"{round(record.win_rate, 3):g}",
        "勝差": "-" if standing is standings[0] else f"{games_behind:g}",
        "淘汰指數": "",
        **{other.club.name: _format_head_to_head(standing, other.club) for other in standings},
        "主場戰績": _format_record([result for result in results if result.side is Side.HOME]),
        "客場戰績": _format_record([result for result in results if result.side is Side.AWAY]),
        "連勝/連敗": _format_streak(results),
        "近十場戰績": _format_record(results[-10:]),
    }


def _get_history_cells(standing: Standing, standings: Sequence[Standing]) -> Cells:
    cells = _get_standing_cells(standing, standings)
    del cells["淘汰指數"], cells["連勝/連敗"], cells["近十場戰績"]
    return cells


def _get_pitching_cells(line: StatLine) -> Cells:
    return {
        "面對打席": line[Stat.PLATE_APPEARANCES],
        "投球數": line[Stat.PITCHES],
        "被安打": line[Stat.HITS],
        "被全壘打": line[Stat.HOME_RUNS],
        "四壞球": line[Stat.WALKS],
        "奪三振": line[Stat.STRIKEOUTS],
        "暴投": line[Stat.WILD_PITCHES],
        "犯規": 0,
        "失分": line[Stat.RUNS_ALLOWED],
        "自責分": line[Stat.EARNED_RUNS],
        "每局被上壘率": f"{rates.calculate_whip(line):.2f}",
        "防禦率": f"{rates.calculate_era(line):.2f}",
    }


def _get_batting_cells(line: StatLine) -> Cells:
    return {
        "打數": line[Stat.AT_BATS],
        "得分": line[Stat.RUNS],
        "打點": line[Stat.RUNS_BATTED_IN],
        "安打": line[Stat.HITS],
        "全壘打": line[Stat.HOME_RUNS],
        "壘打數": line[Stat.TOTAL_BASES],
        "三振": line[Stat.STRIKEOUTS],
        "四壞球": line[Stat.WALKS],
        "盜壘成功": line[Stat.STOLEN_BASES],
        "上壘率": f"{rates.calculate_on_base_percentage(line):.3f}",
        "長打率": f"{rates.calculate_slugging_percentage(line):.3f}",
        "打擊率": f"{rates.calculate_batting_average(line):.3f}",
    }


def _get_fielding_cells(line: StatLine) -> Cells:
    return {
        "守備機會": rates.count_fielding_chances(line),
        "刺殺": line[Stat.OUTS],
        "助殺": line[Stat.ASSISTS],
        "失誤": line[Stat.ERRORS],
        "雙殺": line[Stat.DOUBLE_PLAYS],
        # The engine has no triple play, pickoff out or passed ball.
        "三殺": 0,
        "牽制出局": 0,
        "捕逸": 0,
        "盜壘阻殺": line[Stat.CAUGHT_STEALING],
        "被盜成功": line[Stat.STOLEN_BASES],
        "守備率": f"{rates.calculate_fielding_percentage(line):.3f}",
    }


def render_season_tables(standings: Sequence[Standing]) -> str:
    records, pitching, batting, fielding = {}, {}, {}, {}
    for standing in standings:
        game_count: Cells = {"出賽數": len(standing.results)}
        offense = sum_stat_lines(sum_batting(standing).values())
        defense = sum_stat_lines(sum_pitching(standing).values())
        records[standing.club] = _get_standing_cells(standing, standings)
        pitching[standing.club] = game_count | _get_pitching_cells(defense)
        batting[standing.club] = game_count | _get_batting_cells(offense)
        fielding[standing.club] = game_count | _get_fielding_cells(defense)
    return (
        _render_table("球隊對戰戰績", records, is_ranked=True)
        + _render_table("團隊投球成績", pitching, is_ranked=False)
        + _render_table("團隊打擊成績", batting, is_ranked=False)
        + _render_table("團隊守備成績", fielding, is_ranked=False)
    )


def render_history_table(period: int, standings: Sequence[Standing]) -> str:
    """Return an empty string for a period without games."""
    if not standings[0].results:
        return ""
    cells = {standing.club: _get_history_cells(standing, standings) for standing in standings}
    return _render_table(f"{PERIOD_NAMES[period]}戰績", cells, is_ranked=True)
