"""Invented players, the same on every run."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import IntEnum
from itertools import product
from random import Random

from dev.league_site.baseball.clubs import CLUBS, Club

SURNAMES = "陳林黃張李王吳劉蔡楊許鄭謝郭洪曾邱廖賴周徐蘇葉莊呂江何蕭羅高潘簡"
GIVEN_NAME_INITIALS = "柏宥睿昱晉品彥秉奕紹冠俊家承建宗育政書士"
GIVEN_NAME_FINALS = "勛謙綸楷霆碩洋齊翰哲廷偉瑋緯賢安恩宏豪銘誠毅"
FOREIGN_PITCHER_NAMES = ("艾德森", "洛瑞斯", "柯爾頓", "麥席恩", "韋斯里", "杜蘭德")


class Position(IntEnum):
    """Values are the scorer's position numbers, which the league uses as `DefendStation`."""

    DESIGNATED_HITTER = 0
    PITCHER = 1
    CATCHER = 2
    FIRST_BASE = 3
    SECOND_BASE = 4
    THIRD_BASE = 5
    SHORTSTOP = 6
    LEFT_FIELD = 7
    CENTER_FIELD = 8
    RIGHT_FIELD = 9


@dataclass(frozen=True, eq=False)
class Player:
    """Each factor multiplies a league-average rate; a pitcher's applies to opposing batters."""

    id: str
    name: str
    uniform_number: str
    hit_factor: float = 1
    home_run_factor: float = 1
    strikeout_factor: float = 1
    steal_factor: float = 1


@dataclass(frozen=True)
class Roster:
    regulars: list[Player]
    positions: list[Position]
    bench: list[Player]
    rotation: list[Player]
    bullpen: list[Player]


@dataclass(frozen=True)
class Lineup:
    """`batters` and `positions` are in batting order. `bullpen` starts with closer and setup."""

    batters: list[Player]
    positions: list[Position]
    bench: list[Player]
    starter: Player
    bullpen: list[Player]


# (hit_factor, home_run_factor, steal_factor) by batting-order slot.
SLOT_PROFILES = (
    (1.12, 0.4, 3.0),
    (1.08, 0.6, 2.0),
    (1.15, 1.6, 0.8),
    (1.05, 2.3, 0.2),
    (1.02, 1.6, 0.3),
    (0.98, 1.0, 0.6),
    (0.94, 0.7, 0.8),
    (0.86, 0.5, 0.1),
    (0.90, 0.3, 1.5),
)
BENCH_PROFILE = (0.88, 0.6, 0.8)
BENCH_SIZE = 4
ROTATION_SIZE = 5
BULLPEN_SIZE = 8


def _generate_players(rng: Random, club_index: int, names: list[str]) -> Iterator[Player]:
    for number in rng.sample(range(1, 100), 99):
        # Real player ids are far below 9,000,000, so a replayed game cannot collide.
        yield Player(f"{9_000_000 + club_index * 100 + number:010d}", names.pop(), str(number))


def _rate_batter(rng: Random, player: Player, profile: tuple[float, float, float]) -> Player:
    hit_factor, home_run_factor, steal_factor = profile
    return replace(
        player,
        hit_factor=hit_factor * rng.uniform(0.92, 1.08),
        home_run_factor=home_run_factor * rng.uniform(0.7, 1.3),
        strikeout_factor=rng.uniform(0.8, 1.2),
        steal_factor=steal_factor * rng.uniform(0.6, 1.4),
    )


def _rate_pitcher(rng: Random, player: Player) -> Player:
    factor = rng.uniform(0.88, 1.12)
    return replace(player, hit_factor=factor, home_run_factor=factor, strikeout_factor=1 / factor)


def _create_rosters() -> dict[Club, Roster]:
    rng = Random("rosters")
    names = ["".join(parts) for parts in product(SURNAMES, GIVEN_NAME_INITIALS, GIVEN_NAME_FINALS)]
    rng.shuffle(names)
    rosters = {}
    for club_index, club in enumerate(CLUBS):
        players = _generate_players(rng, club_index, names)
        positions = sorted(set(Position) - {Position.PITCHER, Position.CATCHER})
        rng.shuffle(positions)
        positions.insert(7, Position.CATCHER)
        rotation = [_rate_pitcher(rng, next(players)) for _ in range(ROTATION_SIZE)]
        rotation[0] = replace(rotation[0], name=FOREIGN_PITCHER_NAMES[club_index])
        rosters[club] = Roster(
            regulars=[_rate_batter(rng, next(players), profile) for profile in SLOT_PROFILES],
            positions=positions,
            bench=[_rate_batter(rng, next(players), BENCH_PROFILE) for _ in range(BENCH_SIZE)],
            rotation=rng.sample(rotation, ROTATION_SIZE),
            bullpen=[_rate_pitcher(rng, next(players)) for _ in range(BULLPEN_SIZE)],
        )
    return rosters


ROSTERS = _create_rosters()


def create_lineup(rng: Random, club: Club, rotation_index: int) -> Lineup:
    """Return the club's regular lineup with one regular rested."""
    roster = ROSTERS[club]
    batters = list(roster.regulars)
    bench = rng.sample(roster.bench, BENCH_SIZE)
    batters[rng.randrange(len(batters))] = bench.pop()
    starter = roster.rotation[rotation_index % ROTATION_SIZE]
    return Lineup(batters, roster.positions, bench, starter, roster.bullpen)
