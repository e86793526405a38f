"""Synthetic pages in the main site's markup. A table row is a dictionary keyed by column."""

from tests.league.builders import HOME_TEAM

FORM_TOKEN = "form-token"
HEADER_TOKEN = "schedule:token"
LEADERBOARD_STATS = ["ERA", "W", "SV", "HLD", "SO", "AVG", "H", "HR", "RBI", "SB"]

_STAT_COLUMNS = {
    "團隊投球成績": (
        "出賽數 面對打席 投球數 被安打 被全壘打 四壞球 奪三振 暴投 犯規 失分 自責分"
        " 每局被上壘率 防禦率"
    ),
    "團隊打擊成績": (
        "出賽數 打數 得分 打點 安打 全壘打 壘打數 三振 四壞球 盜壘成功 上壘率 長打率 打擊率"
    ),
    "團隊守備成績": (
        "出賽數 守備機會 刺殺 助殺 失誤 雙殺 三殺 牽制出局 捕逸 盜壘阻殺 被盜成功 守備率"
    ),
}


def build_page(content="", *, title="2026年 下半季", form_token=FORM_TOKEN):
    return (
        f'<!DOCTYPE html><html><input name="__RequestVerificationToken" value="{form_token}"/>'
        f'<div class="DistTitle"><h3>{title}</h3></div>{content}</html>'
    ).encode()


def build_schedule_page():
    return build_page(
        "<script>url: '/schedule/getoptsaction', RequestVerificationToken: 'options:token'"
        f" url: '/schedule/getgamedatas', RequestVerificationToken: '{HEADER_TOKEN}'</script>"
    )


def build_standings_row(
    team=HOME_TEAM, *, rank=1, record="24-1-13", games_behind="-", streak="勝6", last_ten="7-1-2"
):
    """`record` and `last_ten` are wins-ties-losses. A column given as `None` is left out."""
    cells = {
        "排名球隊": f'<div class="rank">{rank}</div>{_build_team_link(team)}',
        "勝-和-敗": record,
        "勝率": "0.649",
        "勝差": games_behind,
        "連勝/連敗": streak,
        "近十場戰績": last_ten,
    }
    return {column: text for column, text in cells.items() if text is not None}


def build_table(caption, rows):
    header = "".join(f"<th>{column}</th>" for column in (rows[0] if rows else ()))
    body = "".join(
        "<tr>" + "".join(f"<td>{text}</td>" for text in row.values()) + "</tr>" for row in rows
    )
    return (
        f'<div class="RecordTableWrap"><div class="record_table_caption">{caption}</div>'
        f"<table><tr>{header}</tr>{body}</table></div>"
    )


def build_period_tables(*standings_rows, stat_cells=None):
    """A `seasonaction` fragment. Each statistic of the home team is 1 unless in `stat_cells`."""
    tables = [build_table("球隊對戰戰績", standings_rows)]
    for caption, columns in _STAT_COLUMNS.items():
        cells = {column: (stat_cells or {}).get(column, "1") for column in columns.split()}
        row = {"球隊": _build_team_link(HOME_TEAM)} | cells
        tables.append(build_table(caption, [row] if standings_rows else []))
    return "".join(tables).encode()


def build_standings_history(*standings_rows):
    """A `historyaction` fragment with the same rows in all three periods."""
    captions = ("上半季戰績", "下半季戰績", "全年戰績")
    return "".join(build_table(caption, standings_rows) for caption in captions).encode()


def build_leader_item(*, rank=1, player_id="0000009001", name="周柏宇", value="0.334"):
    return (
        f'<li><div class="rank">{rank}</div>'
        f'<a class="name" href="/team/person?acnt={player_id}">{name}</a>'
        f'<a class="team" href="/team?TeamNo={HOME_TEAM["Code"]}">({HOME_TEAM["Name"]})</a>'
        f'<div class="num">{value}</div></li>'
    )


def build_leaderboards_page(*items, season=2026, stats=LEADERBOARD_STATS):
    """A `toplist` page with the same items in every category."""
    categories = "".join(
        f'<div class="item"><div class="title"><span class="en">{stat}</span></div>'
        f"<ul>{''.join(items)}</ul></div>"
        for stat in stats
    )
    content = f'<div class="TopFiveList">{categories}</div>'
    return build_page(content, title=f"{season}年 單項排行榜")


def _build_team_link(team):
    return f'<a href="/team?TeamNo={team["Code"]}">{team["Name"]}</a>'
