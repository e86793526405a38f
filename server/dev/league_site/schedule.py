"""The regular-season calendar. It depends on the opening day only, so restarts agree."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import count, islice
from random import Random

from dev.league_site.baseball.clubs import (
    CHIAYI,
    CLUBS,
    DOULIU,
    DRAGONS,
    HOME_BALLPARKS,
    HUALIEN,
    TAIPEI_DOME,
    TAITUNG,
    Ballpark,
    Club,
)
from dev.league_site.baseball.plays import Side
from homestand.core.clock import TAIPEI

# The league's `KindCode`.
REGULAR_SEASON = "A"

# A round is one day's three games.
GAMES_PER_ROUND = 3
ROUNDS_PER_SERIES = 3
ROUNDS_PER_HALF = 60
ROUNDS_PER_SEASON = 120
FIRST_HALF_DURATION = timedelta(weeks=15)

# The day of the first development run, relative to the opening day, and that day's round.
FIRST_RUN_OFFSET = timedelta(days=120)
FIRST_RUN_ROUND_INDEX = 73

MONDAY = 0
SATURDAY = 5
FIRST_HALF_WEEKDAYS = (2, 4, 5, 6)
WEEKDAY_START_TIME = time(18, 35)
WEEKEND_START_TIME = time(17, 5)
NEUTRAL_BALLPARK_WEIGHTS = {TAIPEI_DOME: 18, CHIAYI: 5, TAITUNG: 3, HUALIEN: 2, DOULIU: 2}
NEUTRAL_BALLPARK_RATE = 0.3


@dataclass(frozen=True)
class ScheduledGame:
    """`half` is 1 or 2 in the regular season and 0 otherwise."""

    year: int
    kind: str
    number: int
    half: int
    away: Club
    home: Club
    ballpark: Ballpark
    day: date
    starts_at: datetime
    seed: str = ""
    round_index: int = 0
    # Set on a postponed or suspended game, whose `day` and `starts_at` are the new ones.
    original_start: datetime | None = None
    was_suspended: bool = False
    is_if_necessary: bool = False

    @property
    def id(self) -> str:
        return f"{self.year}-{self.kind}-{self.number}"

    @property
    def clubs(self) -> dict[Side, Club]:
        return {Side.AWAY: self.away, Side.HOME: self.home}


def get_opening_day(first_run_day: date) -> date:
    """Return the `opening_day` that puts the featured series on `first_run_day`."""
    return first_run_day - FIRST_RUN_OFFSET


def get_default_start(day: date) -> datetime:
    start_time = WEEKEND_START_TIME if day.weekday() >= SATURDAY else WEEKDAY_START_TIME
    return datetime.combine(day, start_time, TAIPEI)


def generate_game_days(opening_day: date) -> Iterator[date]:
    """Yield the day of each round, without end.

    From the eve of the first run there is no rest day, so that any later run has games.
    """
    yield opening_day
    days = (opening_day + timedelta(days=offset) for offset in count(1))
    first_half_days = (day for day in days if day.weekday() in FIRST_HALF_WEEKDAYS)
    yield from islice(first_half_days, ROUNDS_PER_HALF - 1)
    for offset in count(FIRST_HALF_DURATION.days):
        day = opening_day + timedelta(days=offset)
        if day.weekday() != MONDAY or offset >= FIRST_RUN_OFFSET.days - 1:
            yield day


def _get_pairings(series_index: int) -> list[tuple[Club, Club]]:
    """Return (away, home) pairs by the round-robin circle method, the Dragons' game first."""
    rotating_clubs = CLUBS[1:]
    shift = series_index % len(rotating_clubs)
    circle = rotating_clubs[shift:] + rotating_clubs[:shift]
    pairings = [(circle[0], DRAGONS), (circle[1], circle[4]), (circle[2], circle[3])]
    return [(home, away) for away, home in pairings] if series_index % 2 else pairings


def _choose_ballpark(seed: str, series_index: int, away: Club, home: Club) -> Ballpark:
    rng = Random(f"{seed}-{series_index}-{home.code}")
    # Home ballparks always track pitches. Series 0 is that of the first run, and on any later run
    # the Dragons' game is the live one.
    needs_tracking = series_index == 0 or (series_index > 0 and DRAGONS in (away, home))
    if needs_tracking or rng.random() >= NEUTRAL_BALLPARK_RATE:
        return HOME_BALLPARKS[home]
    return rng.choices(list(NEUTRAL_BALLPARK_WEIGHTS), list(NEUTRAL_BALLPARK_WEIGHTS.values()))[0]


def create_rounds(year: int, seed: str, days: Sequence[date]) -> list[list[ScheduledGame]]:
    rounds = []
    for round_index, day in enumerate(days):
        series_index = (round_index - FIRST_RUN_ROUND_INDEX) // ROUNDS_PER_SERIES
        first_number = round_index * GAMES_PER_ROUND + 1
        games = [
            ScheduledGame(
                year=year,
                kind=REGULAR_SEASON,
                number=number,
                half=1 if round_index < ROUNDS_PER_HALF else 2,
                away=away,
                home=home,
                ballpark=_choose_ballpark(seed, series_index, away, home),
                day=day,
                starts_at=get_default_start(day),
                seed=f"{seed}-A-{number}",
                round_index=round_index,
            )
            for number, (away, home) in enumerate(_get_pairings(series_index), first_number)
        ]
        rounds.append(games)
    return rounds
