"""The English and Chinese wording of derived news."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from homestand.games.models import Team
from homestand.league.codes import GameKind, SeasonPeriod
from homestand.news.half_seasons import HalfSeasonTitle
from homestand.news.models import NewsCategory
from homestand.news.postseason import WINS_NEEDED, Series, SeriesResult
from homestand.news.results import get_end_time
from homestand.news.schemas import NewsText

# The league does not say when it announced a matchup.
MATCHUP_LEAD_TIME = timedelta(days=1)

_HALF_NAMES = {
    SeasonPeriod.FIRST_HALF: NewsText(en="first-half", zh="上半季"),
    SeasonPeriod.SECOND_HALF: NewsText(en="second-half", zh="下半季"),
}
_SERIES_NAMES = {
    GameKind.PLAYOFF: NewsText(en="Playoff series", zh="季後挑戰賽"),
    GameKind.TAIWAN_SERIES: NewsText(en="Taiwan Series", zh="台灣大賽"),
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Milestone:
    """An event of a season that is news. `key` is unique across seasons."""

    key: str
    category: NewsCategory
    title: NewsText
    body: NewsText
    team_id: str | None
    game_id: str | None
    occurred_at: datetime


def describe_half_season_title(
    title: HalfSeasonTitle, half: SeasonPeriod, teams: Mapping[str, Team]
) -> Milestone:
    team, record, game = teams[title.team_id], title.record, title.deciding_game
    half_name = _HALF_NAMES[half]
    return Milestone(
        key=f"{game.season}:{half}:winner",
        category=NewsCategory.CHAMPION,
        title=NewsText(
            en=f"{team.short_name_en} clinch the {half_name.en} title",
            zh=f"{team.name_zh}勇奪{half_name.zh}冠軍",
        ),
        body=NewsText(
            en=(
                f"The {team.name_en} secure the {game.season} {half_name.en} title and a postseason"
                f" berth with a record of {record.wins}-{record.losses}-{record.ties} (W-L-T)."
            ),
            zh=(
                f"{team.name_zh}以{record.wins}勝{record.losses}敗{record.ties}和的戰績，"
                f"確定在{game.season}年{half_name.zh}封王，取得季後賽門票。"
            ),
        ),
        team_id=team.id,
        game_id=game.id if team.id in game.team_ids else None,
        occurred_at=get_end_time(game),
    )


def describe_matchup(series: Series, teams: Mapping[str, Team], *, now: datetime) -> Milestone:
    game = series.first_game
    away, home = teams[game.away_team_id], teams[game.home_team_id]
    series_name, wins_needed = _SERIES_NAMES[game.kind], WINS_NEEDED[game.kind]
    body = NewsText(
        en=(
            f"The {home.name_en} host the {away.name_en} in Game 1 on {game.date:%B}"
            f" {game.date.day}. The first team to {wins_needed} wins takes the series."
        ),
        zh=(
            f"{game.date.month}月{game.date.day}日首戰由{home.name_zh}主場迎戰{away.name_zh}，"
            f"先取得{wins_needed}勝的球隊贏得系列賽。"
        ),
    )
    if series.advantage_team_id:
        body.en += f" The {home.short_name_en} start with a one-win advantage."
        body.zh += f"{home.name_zh}握有1勝優勢。"
    return Milestone(
        key=f"{game.season}:{game.kind}:matchup",
        category=NewsCategory.PLAYOFFS,
        title=NewsText(
            en=f"{series_name.en}: {away.short_name_en} vs. {home.short_name_en}",
            zh=f"{series_name.zh}：{away.name_zh} vs {home.name_zh}",
        ),
        body=body,
        team_id=None,
        game_id=game.id,
        occurred_at=min(now, game.start_time - MATCHUP_LEAD_TIME),
    )


def describe_series_result(
    series: Series, result: SeriesResult, teams: Mapping[str, Team]
) -> Milestone:
    game = result.deciding_game
    winner, loser = teams[result.winner_id], teams[result.loser_id]
    if game.kind is GameKind.TAIWAN_SERIES:
        category = NewsCategory.CHAMPION
        title = NewsText(
            en=f"{winner.short_name_en} win the {game.season} Taiwan Series",
            zh=f"{winner.name_zh}奪下{game.season}年總冠軍",
        )
    else:
        category = NewsCategory.PLAYOFFS
        title = NewsText(
            en=f"{winner.short_name_en} reach the Taiwan Series",
            zh=f"{winner.name_zh}晉級台灣大賽",
        )

    wins, losses = result.winner_win_count, result.loser_win_count
    body = NewsText(
        en=(
            f"The {winner.name_en} go {wins}–{losses} against the {loser.name_en}"
            " to take the series."
        ),
        zh=(
            f"{winner.name_zh}對戰{loser.name_zh}拿下{wins}勝{losses}敗，"
            f"贏得{_SERIES_NAMES[game.kind].zh}。"
        ),
    )
    if series.advantage_team_id:
        advantage_team = teams[series.advantage_team_id]
        body.en += f" The {advantage_team.short_name_en} started with a one-win advantage."
        body.zh += f"{advantage_team.name_zh}開賽前即握有1勝優勢。"
    return Milestone(
        key=f"{game.season}:{game.kind}:winner",
        category=category,
        title=title,
        body=body,
        team_id=winner.id,
        game_id=game.id,
        occurred_at=get_end_time(game),
    )
