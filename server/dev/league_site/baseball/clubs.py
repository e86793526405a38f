"""The league's real clubs and ballparks."""

from typing import NamedTuple


class Club(NamedTuple):
    code: str
    name: str


class Ballpark(NamedTuple):
    code: str
    name: str


DRAGONS = Club("AAA011", "味全龍")
GUARDIANS = Club("AEO011", "富邦悍將")
LIONS = Club("ADD011", "統一7-ELEVEn獅")
MONKEYS = Club("AJL011", "樂天桃猿")
HAWKS = Club("AKP011", "台鋼雄鷹")
BROTHERS = Club("ACN011", "中信兄弟")
CLUBS = (DRAGONS, GUARDIANS, LIONS, MONKEYS, HAWKS, BROTHERS)

HOME_BALLPARKS = {
    DRAGONS: Ballpark("F10", "天母"),
    GUARDIANS: Ballpark("F08", "新莊"),
    LIONS: Ballpark("F31", "亞太主"),
    MONKEYS: Ballpark("F23", "樂天桃園"),
    HAWKS: Ballpark("F09", "澄清湖"),
    BROTHERS: Ballpark("F19", "洲際"),
}
TAIPEI_DOME = Ballpark("F29", "大巨蛋")
DOULIU = Ballpark("F13", "斗六")
CHIAYI = Ballpark("F07", "嘉義市")
HUALIEN = Ballpark("F12", "花蓮")
TAITUNG = Ballpark("F17", "台東")
