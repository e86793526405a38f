"""Scripts: functions that produce a scheduled game's complete list of plays."""

from collections.abc import Callable, Sequence
from itertools import chain, count
from random import Random

from dev.league_site.baseball.engine import GameEngine
from dev.league_site.baseball.pitches import get_count
from dev.league_site.baseball.plays import Play, Side, count_pitches, count_runs
from dev.league_site.baseball.rosters import Lineup, create_lineup
from dev.league_site.schedule import REGULAR_SEASON, ScheduledGame

Script = Callable[[ScheduledGame], list[Play]]

OPENING_INNING = 5
OPENING_BATTER_PITCH_COUNT = 3
MIN_REMAINING_PITCH_COUNT = 150


def create_lineups(scheduled: ScheduledGame) -> dict[Side, Lineup]:
    rng = Random(f"{scheduled.seed}-lineups")
    return {
        side: create_lineup(rng, club, scheduled.round_index)
        for side, club in scheduled.clubs.items()
    }


def create_engine(
    scheduled: ScheduledGame, *, variant: int = 0, earlier_plays: Sequence[Play] = ()
) -> GameEngine:
    """Create an engine whose random sequence is fixed by the game's seed and `variant`."""
    return GameEngine(
        Random(f"{scheduled.seed}-{variant}"),
        create_lineups(scheduled),
        is_postseason=scheduled.kind != REGULAR_SEASON,
        earlier_plays=earlier_plays,
    )


def _play_line_score(engine: GameEngine, away: Sequence[int], home: Sequence[int]) -> list[Play]:
    """Play the given runs by inning, then the rest of the game at random."""
    for run_count in chain.from_iterable(zip(away, home, strict=True)):
        engine.score_runs(run_count)
        engine.finish_half_inning()
    engine.play_to_end()
    return engine.plays


def play_random_game(scheduled: ScheduledGame) -> list[Play]:
    return _play_line_score(create_engine(scheduled), away=(), home=())


def play_tie(scheduled: ScheduledGame) -> list[Play]:
    return _play_line_score(
        create_engine(scheduled),
        away=(0, 1, 0, 0, 0, 0, 0, 1, 0, 1, 0, 0),
        home=(0, 0, 0, 2, 0, 0, 0, 0, 0, 1, 0, 0),
    )


def play_extra_inning_walk_off(scheduled: ScheduledGame) -> list[Play]:
    return _play_line_score(
        create_engine(scheduled),
        away=(2, 0, 0, 3, 0, 1, 0, 2, 0, 1, 0, 1),
        home=(0, 1, 4, 0, 0, 0, 1, 0, 2, 1, 0, 2),
    )


def _is_opening_candidate(play: Play) -> bool:
    """The scoreboard must have something to show for runners, outs, balls and strikes."""
    situation = play.situation
    return (
        situation.inning == OPENING_INNING
        and len(situation.bases) == 2
        and situation.outs > 0
        and len(play.pitches) > OPENING_BATTER_PITCH_COUNT
        and min(get_count(play.pitches[:OPENING_BATTER_PITCH_COUNT])) > 0
    )


def find_opening_pitch_count(plays: Sequence[Play]) -> int | None:
    """Find the pitch on which the live game opens: a one-run margin, with enough pitches left."""
    for index, play in enumerate(plays):
        if not _is_opening_candidate(play):
            continue
        earlier_plays = plays[:index]
        pitch_count = count_pitches(earlier_plays) + OPENING_BATTER_PITCH_COUNT
        margin = abs(count_runs(earlier_plays, Side.HOME) - count_runs(earlier_plays, Side.AWAY))
        if margin == 1 and count_pitches(plays) - pitch_count >= MIN_REMAINING_PITCH_COUNT:
            return pitch_count
    return None


def play_featured_game(scheduled: ScheduledGame) -> list[Play]:
    """Play a close game for which `find_opening_pitch_count` has a result."""
    engines = (create_engine(scheduled, variant=variant) for variant in count())
    games = (_play_line_score(engine, away=(0, 2, 0, 0), home=(1, 0, 0, 2)) for engine in engines)
    return next(plays for plays in games if find_opening_pitch_count(plays))
