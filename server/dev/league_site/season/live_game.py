"""Operations on today's live game. Each returns the changed game."""

from dataclasses import replace
from datetime import datetime

from dev.league_site.baseball.engine import GameEngine
from dev.league_site.baseball.plays import Side, count_pitches
from dev.league_site.season.playback import GameStatus, Playback
from dev.league_site.season.scripts import (
    create_engine,
    find_opening_pitch_count,
    play_featured_game,
)
from dev.league_site.season.simulated_game import SimulatedGame


class GameOverError(Exception):
    pass


def restart_game(game: SimulatedGame, now: datetime) -> SimulatedGame:
    """Return to the opening moment in the fifth inning, neither delayed nor paused."""
    pitch_count = find_opening_pitch_count(play_featured_game(game.scheduled))
    assert pitch_count is not None
    playback = Playback(now, game.playback.pitch_interval, pitch_count)
    return SimulatedGame(game.scheduled, playback, play_featured_game)


def set_playback_flags(
    game: SimulatedGame, now: datetime, *, is_delayed: bool, is_paused: bool
) -> SimulatedGame:
    """Stop the log while either flag is set, and otherwise continue it from the same pitch."""
    if game.get_snapshot(now).status is GameStatus.FINAL:
        return game
    playback = game.playback.seek_to(game.playback.get_pitch_count(now), now)
    return replace(game, playback=replace(playback, is_delayed=is_delayed, is_paused=is_paused))


def _resume_engine(game: SimulatedGame, now: datetime) -> GameEngine:
    plays = game.get_snapshot(now).plays
    return create_engine(game.scheduled, variant=len(plays), earlier_plays=plays)


def _publish_plays(game: SimulatedGame, engine: GameEngine, now: datetime) -> SimulatedGame:
    """Reveal the engine's plays at once, and simulate a new remainder of the game."""
    playback = replace(game.playback.seek_to(count_pitches(engine.plays), now), is_delayed=False)
    engine.play_to_end()
    return SimulatedGame(game.scheduled, playback, lambda _: engine.plays)


def score_run(game: SimulatedGame, side: Side, now: datetime) -> SimulatedGame:
    """Play on until `side` has scored exactly one run and its opponent none."""
    engine = _resume_engine(game, now)
    if engine.side is not side:
        engine.finish_half_inning()
    if engine.is_over:
        raise GameOverError(f"game {game.scheduled.id} ends before side={side.name} bats again")
    engine.score_runs(1)
    return _publish_plays(game, engine, now)


def end_game(game: SimulatedGame, now: datetime) -> SimulatedGame:
    """Play the remaining innings with no further run."""
    if game.get_snapshot(now).status is GameStatus.FINAL:
        return game
    engine = _resume_engine(game, now)
    while not engine.is_over:
        engine.finish_half_inning()
    return _publish_plays(game, engine, now)
