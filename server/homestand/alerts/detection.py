"""Finds the events that fans are alerted to in a change of a game. Nothing here does I/O."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from homestand.games.models import Game
from homestand.games.provisional_results import has_provisional_result
from homestand.games.updates import GameUpdate
from homestand.league.codes import GameStatus, Half
from homestand.league.types import LogEvent

# After a longer interval between two reads, the plays that it brings are no longer news.
MAX_READ_GAP = timedelta(minutes=10)
MAX_RESULT_AGE = timedelta(hours=3)


class GameEventKind(StrEnum):
    START = auto()
    RESUMPTION = auto()
    RUN = auto()
    LEAD_CHANGE = auto()
    END = auto()
    POSTPONEMENT = auto()
    SUSPENSION = auto()


@dataclass(frozen=True, slots=True, kw_only=True)
class GameEvent:
    """`key` is the same whenever the event is detected again, even in a renumbered log."""

    kind: GameEventKind
    key: str
    play: LogEvent | None = None
    is_provisional: bool = False


INTERRUPTION_KINDS = {
    GameStatus.POSTPONED: GameEventKind.POSTPONEMENT,
    GameStatus.SUSPENDED: GameEventKind.SUSPENSION,
}


def detect_game_events(update: GameUpdate, now: datetime) -> list[GameEvent]:
    """Return the events between the previous and the new state, oldest first."""
    return [
        *_detect_start(update, now),
        *_detect_runs(update, now),
        *_detect_end(update, now),
        *_detect_interruption(update, now),
    ]


def _detect_start(update: GameUpdate, now: datetime) -> list[GameEvent]:
    previous, game = update.previous, update.game
    if game.status is not GameStatus.LIVE or previous.status in (GameStatus.LIVE, GameStatus.FINAL):
        return []
    if _has_read_gap(previous, now) and game.situation and game.situation.inning > 1:
        return []
    is_resumed = previous.status is GameStatus.SUSPENDED
    kind = GameEventKind.RESUMPTION if is_resumed else GameEventKind.START
    return [GameEvent(kind=kind, key=f"{kind}:{game.date}")]


def _detect_runs(update: GameUpdate, now: datetime) -> list[GameEvent]:
    if update.previous.read_at is None or _has_settled_result(update.previous):
        return []
    runs = list(_find_new_runs(update))
    if not _has_read_gap(update.previous, now):
        return runs
    return runs[-1:] if update.game.status is GameStatus.LIVE else []


def _find_new_runs(update: GameUpdate) -> Iterator[GameEvent]:
    # A team is identified by the half in which it bats.
    last_leader: Half | None = None
    for play in update.events:
        if not play.runs_scored:
            continue
        run_total = _get_run_total(play, play.half)
        is_leading = run_total > min(play.away_score, play.home_score)
        is_lead_change = is_leading and last_leader not in (None, play.half)
        if is_leading:
            last_leader = play.half
        if _is_new_play(update, play):
            yield GameEvent(
                kind=GameEventKind.LEAD_CHANGE if is_lead_change else GameEventKind.RUN,
                key=f"run:{play.inning}:{play.half}:{run_total}",
                play=play,
            )


def _is_new_play(update: GameUpdate, play: LogEvent) -> bool:
    """A play that was revised or renumbered is not new, nor one whose runs were withdrawn."""
    previous_log = update.previous_events
    if any(event.runs_scored and event.event_number == play.event_number for event in previous_log):
        return False
    previous_total = _get_run_total(previous_log[-1], play.half) if previous_log else 0
    current_total = _get_run_total(update.game, play.half)
    return previous_total < _get_run_total(play, play.half) <= current_total


def _detect_end(update: GameUpdate, now: datetime) -> list[GameEvent]:
    previous, game = update.previous, update.game
    if game.status is not GameStatus.FINAL or not _is_recent(game.ended_at, now):
        return []
    if previous.read_at is None or _has_settled_result(previous):
        return []
    key = f"end:{game.away_score}:{game.home_score}"
    return [GameEvent(kind=GameEventKind.END, key=key, is_provisional=has_provisional_result(game))]


def _detect_interruption(update: GameUpdate, now: datetime) -> list[GameEvent]:
    """The same change can also move the game, which makes the interrupted date an earlier one."""
    if update.previous.status not in (GameStatus.SCHEDULED, GameStatus.LIVE):
        return []
    return [
        GameEvent(kind=kind, key=f"interruption:{game_date.date}")
        for game_date in update.game.all_dates
        if game_date.date == update.previous.date
        and _is_recent(game_date.ended_at, now)
        and (kind := INTERRUPTION_KINDS.get(game_date.status))
    ]


def _get_run_total(state: Game | LogEvent, half: Half) -> int:
    return state.away_score if half is Half.TOP else state.home_score


def _has_settled_result(game: Game) -> bool:
    return game.status is GameStatus.FINAL and not has_provisional_result(game)


def _has_read_gap(game: Game, now: datetime) -> bool:
    return game.read_at is None or now - game.read_at > MAX_READ_GAP


def _is_recent(ended_at: datetime | None, now: datetime) -> bool:
    return ended_at is not None and now - ended_at <= MAX_RESULT_AGE
