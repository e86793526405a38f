"""The Chinese text of the league's log: `Content`, `ActionName` and `BattingActionName`."""

from typing import NamedTuple

from dev.league_site.baseball.pitches import Pitch
from dev.league_site.baseball.plays import BATTERS_BOX, HOME_PLATE, OUT, Advance, Outcome, Play
from dev.league_site.baseball.rosters import Position

BASE_NAMES = {1: "一", 2: "二", 3: "三"}
# Indexed by `Position`.
POSITION_NAMES = (
    "指定打擊",
    "投手",
    "捕手",
    "一壘手",
    "二壘手",
    "三壘手",
    "游擊手",
    "左外野手",
    "中外野手",
    "右外野手",
)
PITCH_TEXTS: dict[str, str] = {
    Pitch.BALL: "壞球。",
    Pitch.CALLED_STRIKE: "好球沒揮棒。",
    Pitch.SWINGING_STRIKE: "揮棒落空。",
    Pitch.FOUL: "擊出界外球。",
    Pitch.HIT_BATTER: "壞球。",
    Pitch.IN_PLAY: "",
}
TRAJECTORIES = ("平飛球", "滾地球", "高飛球")
ADVANCE_CAUSES = {Outcome.STOLEN_BASE: "盜壘", Outcome.WILD_PITCH: "投手暴投"}


class Wording(NamedTuple):
    content: str
    long_result: str = ""
    short_result: str = ""


WORDINGS = {
    Outcome.SINGLE: Wording("擊出{area}{trajectory}，一壘安打 。", "一壘安打 ", "一安"),
    Outcome.DOUBLE: Wording("擊出{area}平飛球，二壘安打 。", "二壘安打 ", "二安"),
    Outcome.TRIPLE: Wording("擊出{area}平飛球，三壘安打 。", "三壘安打 ", "三安"),
    Outcome.HOME_RUN: Wording("擊出{area}高飛球，全壘打。", "全壘打", "全打"),
    Outcome.STRIKEOUT: Wording(" 打者出局-三振出局。", "三振", "三振"),
    Outcome.GROUNDOUT: Wording(
        "擊出內野滾地球， 打者-{fielder}  傳{first_base_cover}刺殺出局。", "刺殺", "{initial}滾"
    ),
    Outcome.FLYOUT: Wording(
        "擊出{area}高飛球， 打者-{fielder} 飛球接殺出局。", "飛球接殺", "{initial}飛"
    ),
    Outcome.DOUBLE_PLAY: Wording(
        "擊出內野滾地球， 一壘跑者{runner}-{fielder}  傳{second_base_cover}封殺出局"
        " {next_out}人出局。 打者出局-雙殺打。",
        "雙殺打 刺殺",
        "雙殺",
    ),
    Outcome.ERROR: Wording("擊出內野滾地球，{fielder} 接球失誤上一壘。", "接球失誤", "{initial}失"),
    Outcome.WALK: Wording("四壞球上壘。", "四壞球", "四壞"),
    Outcome.HIT_BY_PITCH: Wording("觸身死球上壘。", "觸身死球", "死球"),
    Outcome.SACRIFICE_BUNT: Wording(
        "擊出球(觸擊)， 打者-犧牲短打 {fielder}  傳一壘手刺殺出局。", "犧牲短打 傳球", "犧短"
    ),
    Outcome.SACRIFICE_FLY: Wording(
        "擊出{area}高飛球， 打者出局-犧牲飛球出局。", "犧牲飛球", "犧飛"
    ),
    Outcome.STOLEN_BASE: Wording(""),
    Outcome.CAUGHT_STEALING: Wording(" 一壘跑者{runner}出局-盜壘刺"),
    Outcome.WILD_PITCH: Wording(""),
    Outcome.PICKOFF_THROW: Wording("投手牽制一壘跑者"),
    Outcome.TIEBREAK_RUNNER: Wording("突破僵局上二壘。", "突破僵局上壘"),
    Outcome.PITCHING_CHANGE: Wording("更換投手：{replaced}=>{pitcher}。\r\n"),
    Outcome.PINCH_HITTER: Wording("更換代打：{replaced}=>{batter}。\r\n"),
    Outcome.POSITION_CHANGE: Wording("更換守備：{replaced}-=>{fielder}。\r\n"),
    Outcome.PENDING: Wording(""),
}


def _describe_action(play: Play) -> str:
    situation = play.situation
    fielder = POSITION_NAMES[play.position]
    return WORDINGS[play.outcome].content.format(
        fielder=fielder,
        area=fielder.removesuffix("手") if play.position >= Position.LEFT_FIELD else "內野",
        trajectory=TRAJECTORIES[len(play.pitches) % len(TRAJECTORIES)],
        first_base_cover="投手" if play.position is Position.FIRST_BASE else "一壘手",
        second_base_cover="游擊手" if play.position is Position.SECOND_BASE else "二壘手",
        runner=situation.bases[1].player.name if 1 in situation.bases else "",
        next_out=situation.outs + 1,
        replaced=play.replaced_player.name if play.replaced_player else "",
        pitcher=situation.pitcher.name,
        batter=situation.batter.name,
    )


def _describe_advance(advance: Advance, cause: str) -> str:
    runner = f" {BASE_NAMES[advance.from_base]}壘跑者{advance.runner.player.name}"
    if advance.to_base != HOME_PLATE:
        return f"{runner} {cause}上{BASE_NAMES[advance.to_base]}壘。"
    return f"{runner} {cause}回本壘得分。" if cause else f"{runner}回本壘得分。"


def describe_play(play: Play) -> str:
    """Return the text that follows the text of the play's last pitch."""
    text = _describe_action(play)
    outs = play.situation.outs + play.out_count
    if play.rbi_count:
        text += f"{play.rbi_count}分打點。"
    if play.out_count:
        text += f" {outs}人出局。"
    for advance in play.advances:
        if advance.from_base != BATTERS_BOX and advance.to_base != OUT:
            text += _describe_advance(advance, ADVANCE_CAUSES.get(play.outcome, ""))
    stranded_bases = set(play.situation.bases) - {advance.from_base for advance in play.advances}
    if outs == 3 and stranded_bases:
        text += "、".join(BASE_NAMES[base] for base in sorted(stranded_bases)) + "壘殘壘。\r\n"
    return text


def describe_result(play: Play) -> dict[str, str]:
    wording = WORDINGS[play.outcome]
    initial = POSITION_NAMES[play.position][0]
    return {
        "ActionName": wording.long_result,
        "BattingActionName": wording.short_result.format(initial=initial),
    }
