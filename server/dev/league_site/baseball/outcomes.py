"""Random plays: what the batter does, and where the runners go."""

from functools import cache
from itertools import accumulate
from random import Random

from dev.league_site.baseball.pitches import draw_pitches
from dev.league_site.baseball.plays import (
    BATTERS_BOX,
    HIT_BASES,
    HOME_PLATE,
    OUT,
    RUNNER_OUTCOMES,
    Advance,
    Outcome,
    Play,
    Runner,
    Situation,
)
from dev.league_site.baseball.rosters import Player, Position

# League averages per plate appearance.
OUTCOME_RATES = {
    Outcome.SINGLE: 0.172,
    Outcome.DOUBLE: 0.040,
    Outcome.TRIPLE: 0.005,
    Outcome.HOME_RUN: 0.016,
    Outcome.STRIKEOUT: 0.175,
    Outcome.WALK: 0.078,
    Outcome.HIT_BY_PITCH: 0.012,
    Outcome.ERROR: 0.016,
    Outcome.GROUNDOUT: 0.240,
    Outcome.FLYOUT: 0.246,
}
DRAWN_OUTCOMES = tuple(OUTCOME_RATES)

# Probabilities per opportunity.
STEAL_ATTEMPT_RATE = 0.09
STEAL_SUCCESS_RATE = 0.72
PICKOFF_THROW_RATE = 0.12
WILD_PITCH_RATE = 0.02
SACRIFICE_BUNT_RATE = 0.2
SACRIFICE_FLY_RATE = 0.6
DOUBLE_PLAY_RATE = 0.42
EXTRA_BASE_RATES = {1: 0.36, 2: 0.65, 3: 0.0}

# Position numbers, repeated in proportion to how often each one fields the ball.
INFIELD = [Position(number) for number in (1, 3, 4, 4, 4, 5, 5, 6, 6, 6)]
OUTFIELD = [Position(number) for number in (7, 8, 9)]
FIELDING_POSITIONS = {
    Outcome.GROUNDOUT: INFIELD,
    Outcome.ERROR: INFIELD,
    Outcome.DOUBLE_PLAY: [Position(number) for number in (4, 5, 6, 6)],
    Outcome.SACRIFICE_BUNT: [Position(number) for number in (1, 1, 5)],
    Outcome.FLYOUT: [Position(number) for number in (3, 4, 5, 6)] + OUTFIELD * 4,
}

BATTER_DESTINATIONS = {**HIT_BASES, Outcome.WALK: 1, Outcome.HIT_BY_PITCH: 1, Outcome.ERROR: 1}
FORCED_ADVANCE_OUTCOMES = {Outcome.WALK, Outcome.HIT_BY_PITCH, Outcome.STOLEN_BASE}
NO_ADVANCE_OUTCOMES = {Outcome.STRIKEOUT, Outcome.FLYOUT, Outcome.CAUGHT_STEALING}
RUNNER_OUT_OUTCOMES = {Outcome.DOUBLE_PLAY, Outcome.CAUGHT_STEALING}
NO_RBI_OUTCOMES = {Outcome.DOUBLE_PLAY, Outcome.ERROR, Outcome.WILD_PITCH}


@cache
def _get_cumulative_weights(batter: Player, pitcher: Player) -> list[float]:
    factors = dict.fromkeys(HIT_BASES, batter.hit_factor * pitcher.hit_factor)
    factors[Outcome.HOME_RUN] = batter.home_run_factor * pitcher.home_run_factor
    factors[Outcome.STRIKEOUT] = batter.strikeout_factor * pitcher.strikeout_factor
    return list(accumulate(rate * factors.get(key, 1) for key, rate in OUTCOME_RATES.items()))


def _draw_runner_outcome(rng: Random, bases: dict[int, Runner]) -> Outcome | None:
    if 1 in bases and 2 not in bases:
        if rng.random() < PICKOFF_THROW_RATE:
            return Outcome.PICKOFF_THROW
        if rng.random() < STEAL_ATTEMPT_RATE * bases[1].player.steal_factor:
            is_safe = rng.random() < STEAL_SUCCESS_RATE
            return Outcome.STOLEN_BASE if is_safe else Outcome.CAUGHT_STEALING
    return Outcome.WILD_PITCH if bases and rng.random() < WILD_PITCH_RATE else None


def _draw_batter_outcome(rng: Random, situation: Situation) -> Outcome:
    weights = _get_cumulative_weights(situation.batter, situation.pitcher)
    outcome = rng.choices(DRAWN_OUTCOMES, cum_weights=weights)[0]
    bases = situation.bases
    if not bases or situation.outs == 2:
        return outcome
    can_bunt = situation.outs == 0 and 3 not in bases and situation.slot >= 7
    if can_bunt and rng.random() < SACRIFICE_BUNT_RATE:
        return Outcome.SACRIFICE_BUNT
    if outcome is Outcome.GROUNDOUT and 1 in bases and rng.random() < DOUBLE_PLAY_RATE:
        return Outcome.DOUBLE_PLAY
    if outcome is Outcome.FLYOUT and 3 in bases and rng.random() < SACRIFICE_FLY_RATE:
        return Outcome.SACRIFICE_FLY
    return outcome


def _draw_distance(rng: Random, outcome: Outcome, base: int, bases: dict[int, Runner]) -> int:
    """Return how many bases the runner on `base` tries to advance."""
    if outcome in NO_ADVANCE_OUTCOMES:
        return 0
    if outcome in HIT_BASES:
        return HIT_BASES[outcome] + (rng.random() < EXTRA_BASE_RATES[base])
    if outcome in FORCED_ADVANCE_OUTCOMES:
        return int(all(trailing_base in bases for trailing_base in range(1, base)))
    return 1


def _draw_runner_advances(rng: Random, outcome: Outcome, bases: dict[int, Runner]) -> list[Advance]:
    advances = []
    furthest_open_base = HOME_PLATE
    for base in sorted(bases, reverse=True):
        to_base = min(base + _draw_distance(rng, outcome, base, bases), furthest_open_base)
        if base == 1 and outcome in RUNNER_OUT_OUTCOMES:
            to_base = OUT
        if to_base != base:
            advances.append(Advance(bases[base], base, to_base))
        if to_base != HOME_PLATE:
            furthest_open_base = to_base - 1
    return advances


def draw_play(
    rng: Random, situation: Situation, previous_pitches: str, walk_off_run_count: int | None
) -> Play:
    """Draw the next play. `walk_off_run_count` is the number of runs that would end the game."""
    # Runner plays happen on the first pitch only, so that their ball is never ball four.
    runner_outcome = None if previous_pitches else _draw_runner_outcome(rng, situation.bases)
    if runner_outcome is Outcome.PICKOFF_THROW:
        return Play(situation, runner_outcome)
    outcome = runner_outcome or _draw_batter_outcome(rng, situation)

    advances = _draw_runner_advances(rng, outcome, situation.bases)
    if walk_off_run_count and outcome is not Outcome.HOME_RUN:
        scoring_advances = [advance for advance in advances if advance.to_base == HOME_PLATE]
        if len(scoring_advances) > walk_off_run_count:
            advances = scoring_advances[:walk_off_run_count]
    if outcome not in RUNNER_OUTCOMES:
        is_earned = outcome is not Outcome.ERROR
        batter = Runner(situation.batter, situation.slot, situation.pitcher, is_earned)
        advances.append(Advance(batter, BATTERS_BOX, BATTER_DESTINATIONS.get(outcome, OUT)))

    putouts = [advance for advance in advances if advance.to_base == OUT]
    if situation.outs + len(putouts) == 3:
        advances = putouts
    run_count = sum(advance.to_base == HOME_PLATE for advance in advances)
    return Play(
        situation,
        outcome,
        pitches=draw_pitches(rng, outcome, previous_pitches),
        advances=advances,
        out_count=len(putouts),
        run_count=run_count,
        rbi_count=0 if outcome in NO_RBI_OUTCOMES else run_count,
        position=rng.choice(FIELDING_POSITIONS.get(outcome, OUTFIELD)),
    )
