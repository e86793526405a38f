"""Baseball terms in both languages, shared by alerts and live activities."""

from dataclasses import dataclass
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.language import Language
from homestand.games.models import Game, Team
from homestand.league.codes import EventKind, Half, RunnerPlay
from homestand.league.codes import PlateAppearanceResult as Result
from homestand.league.types import LogEvent


class Template(NamedTuple):
    en: str
    zh: str

    def format(self, language: Language, **values: object) -> str:
        return (self.en if language is Language.ENGLISH else self.zh).format(**values)


ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd"}
HALF_INNINGS = {
    Half.TOP: Template("Top {inning}{suffix}", "{inning}局上"),
    Half.BOTTOM: Template("Bottom {inning}{suffix}", "{inning}局下"),
}
PAIRING = Template("{away} at {home}", "{away} vs {home}")
SCORE = Template(
    "{away} {away_score}–{home_score} {home}", "{away} {away_score} : {home_score} {home}"
)
BATTER_PLAY = Template("{batter} {action}", "{batter}{action}")
HOME_RUNS_BY_RUN_COUNT = {
    1: Template("hits a solo home run", "陽春全壘打"),
    2: Template("hits a two-run home run", "兩分全壘打"),
    3: Template("hits a three-run home run", "三分全壘打"),
    4: Template("hits a grand slam", "滿貫全壘打"),
}
BATTER_ACTIONS = {
    Result.SINGLE: Template("singles", "一壘安打"),
    Result.INFIELD_SINGLE: Template("hits an infield single", "內野安打"),
    Result.DOUBLE: Template("doubles", "二壘安打"),
    Result.GROUND_RULE_DOUBLE: Template("hits a ground-rule double", "場地二壘安打"),
    Result.TRIPLE: Template("triples", "三壘安打"),
    Result.HOME_RUN: Template("hits a home run", "全壘打"),
    Result.INSIDE_THE_PARK_HOME_RUN: Template("hits an inside-the-park home run", "場內全壘打"),
    Result.WALK: Template("walks", "四壞球保送"),
    Result.INTENTIONAL_WALK: Template("is walked intentionally", "故意四壞"),
    Result.HIT_BY_PITCH: Template("is hit by a pitch", "觸身球"),
    Result.UNCAUGHT_THIRD_STRIKE: Template("runs on an uncaught third strike", "不死三振"),
    Result.GROUNDOUT: Template("grounds out", "滾地球出局"),
    Result.FLYOUT: Template("flies out", "飛球出局"),
    Result.FOUL_OUT: Template("fouls out", "界外飛球出局"),
    Result.DOUBLE_PLAY: Template("hits into a double play", "雙殺打"),
    Result.SACRIFICE_BUNT: Template("lays down a sacrifice bunt", "犧牲觸擊"),
    Result.SACRIFICE_FLY: Template("hits a sacrifice fly", "高飛犧牲打"),
    Result.FIELDERS_CHOICE: Template("reaches on a fielder's choice", "野手選擇"),
    Result.REACHED_ON_ERROR: Template("reaches on an error", "靠失誤上壘"),
    Result.CATCHER_INTERFERENCE: Template("reaches on catcher's interference", "因妨礙打擊上壘"),
}
RUNNER_PLAYS = {
    RunnerPlay.STOLEN_BASE: Template("Stolen base", "盜壘成功"),
    RunnerPlay.WILD_PITCH: Template("Wild pitch", "暴投"),
    RunnerPlay.PASSED_BALL: Template("Passed ball", "捕逸"),
}
BALK = Template("Balk", "投手犯規")
OTHER_SCORING_PLAY = Template("A runner comes home", "跑者回本壘得分")


@dataclass(frozen=True, slots=True)
class Matchup:
    away: Team
    home: Team

    def format_pairing(self, language: Language) -> str:
        return PAIRING.format(language, **self._get_names(language))

    def format_score(self, state: Game | LogEvent, language: Language) -> str:
        scores = {"away_score": state.away_score, "home_score": state.home_score}
        return SCORE.format(language, **scores, **self._get_names(language))

    def _get_names(self, language: Language) -> dict[str, str]:
        return {
            "away": get_team_name(self.away, language),
            "home": get_team_name(self.home, language),
        }


async def load_matchup(session: AsyncSession, *, game: Game) -> Matchup:
    return Matchup(
        away=await session.get_one(Team, game.away_team_id),
        home=await session.get_one(Team, game.home_team_id),
    )


def get_team_name(team: Team, language: Language) -> str:
    if language is Language.ENGLISH:
        return team.short_name_en
    # Fans omit the sponsor from the Lions' name, which would not fit on a lock screen.
    return team.name_zh.replace("7-ELEVEn", "")


def format_half_inning(inning: int, half: Half, language: Language) -> str:
    suffix = ORDINAL_SUFFIXES.get(inning, "th")
    return HALF_INNINGS[half].format(language, inning=inning, suffix=suffix)


def describe_scoring_play(play: LogEvent, language: Language) -> str:
    if play.batter and play.result in BATTER_ACTIONS:
        action = BATTER_ACTIONS[play.result]
        if play.result is Result.HOME_RUN:
            action = HOME_RUNS_BY_RUN_COUNT.get(play.runs_scored, action)
        return BATTER_PLAY.format(language, batter=play.batter.name, action=action.format(language))
    if play.runner_play in RUNNER_PLAYS:
        return RUNNER_PLAYS[play.runner_play].format(language)
    return (BALK if play.kind is EventKind.BALK else OTHER_SCORING_PLAY).format(language)
