"""Pitch sequences that lead to a given outcome."""

from collections import defaultdict
from enum import StrEnum
from functools import cache
from random import Random
from typing import NamedTuple

from dev.league_site.baseball.plays import RUNNER_OUTCOMES, Outcome

SEQUENCE_POOL_SIZE = 1000


class Pitch(StrEnum):
    """Values are Retrosheet's pitch codes."""

    BALL = "B"
    CALLED_STRIKE = "C"
    SWINGING_STRIKE = "S"
    FOUL = "F"
    IN_PLAY = "X"
    HIT_BATTER = "H"


PITCH_WEIGHTS = (38, 17, 9, 20, 15, 1)


class Count(NamedTuple):
    balls: int
    strikes: int


@cache
def get_count(pitches: str) -> Count:
    """Return the count after `pitches`. As in the league's log, a hit batter adds a ball."""
    balls = strikes = 0
    for pitch in pitches:
        if pitch in (Pitch.BALL, Pitch.HIT_BATTER):
            balls += 1
        elif pitch in (Pitch.CALLED_STRIKE, Pitch.SWINGING_STRIKE):
            strikes += 1
        elif pitch == Pitch.FOUL:
            strikes = min(strikes + 1, 2)
    return Count(balls, strikes)


def _is_complete(pitches: str) -> bool:
    balls, strikes = get_count(pitches)
    return balls == 4 or strikes == 3 or pitches.endswith((Pitch.IN_PLAY, Pitch.HIT_BATTER))


@cache
def _get_sequence_pool(count: Count) -> dict[str, list[str]]:
    """Return sampled ways to finish a plate appearance from `count`, keyed by last pitch."""
    rng = Random(str(count))
    prefix = Pitch.BALL * count.balls + Pitch.CALLED_STRIKE * count.strikes
    pitch_codes = list(Pitch)
    pool = defaultdict(list)
    for _ in range(SEQUENCE_POOL_SIZE):
        sequence = ""
        while not _is_complete(prefix + sequence):
            sequence += rng.choices(pitch_codes, PITCH_WEIGHTS)[0]
        pool[sequence[-1]].append(sequence)
    return pool


LAST_PITCHES = {
    Outcome.WALK: [Pitch.BALL],
    Outcome.HIT_BY_PITCH: [Pitch.HIT_BATTER],
    Outcome.STRIKEOUT: [Pitch.CALLED_STRIKE] + [Pitch.SWINGING_STRIKE] * 3,
}


def draw_pitches(rng: Random, outcome: Outcome, previous_pitches: str) -> str:
    """Return the pitches that follow `previous_pitches` and end in `outcome`."""
    if outcome in RUNNER_OUTCOMES:
        return Pitch.BALL
    last_pitch = rng.choice(LAST_PITCHES[outcome]) if outcome in LAST_PITCHES else Pitch.IN_PLAY
    return rng.choice(_get_sequence_pool(get_count(previous_pitches))[last_pitch])
