"""How a schedule row or a game report changes a `Game`. Nothing here uses the database."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime, timedelta

from homestand.core.clock import get_taipei_date
from homestand.games.models import Game, GameDate
from homestand.games.read_plan import PREGAME_WINDOW
from homestand.games.venues import get_venue_id
from homestand.league.codes import GameStatus
from homestand.league.types import EarlierDate, GameHeader, GameReport, PlayerRef

# Bounds the end time of a game whose end the worker did not observe.
MAX_GAME_DURATION = timedelta(hours=6)
PLAYED_STATUSES = (GameStatus.LIVE, GameStatus.SUSPENDED, GameStatus.FINAL)
# On one date, a schedule row can only move a game toward the end of this sequence.
STATUS_ORDER = (
    GameStatus.SCHEDULED,
    GameStatus.LIVE,
    GameStatus.SUSPENDED,
    GameStatus.POSTPONED,
    GameStatus.CANCELLED,
    GameStatus.FINAL,
)


def build_new_game(header: GameHeader, now: datetime) -> Game:
    columns = {
        "id": str(header.id),
        "season": header.id.season,
        "kind": header.id.kind,
        "number": header.id.number,
        "season_half": header.season_half,
        "ended_at": _get_end_time(header, now),
        "updated_at": now,
    }
    return Game.model_validate(columns | _get_header_columns(header))


def is_header_superseded(game: Game, header: GameHeader) -> bool:
    """The league still lists a cancelled game as unplayed, and briefly a moved game's old date."""
    if game.status is GameStatus.CANCELLED:
        return header.status not in (GameStatus.LIVE, GameStatus.FINAL)
    return any(header.date == earlier_date.date for earlier_date in game.earlier_dates)


def is_schedule_row_newer(game: Game, header: GameHeader) -> bool:
    """A schedule row can lag the game's report, which therefore wins unless the row is ahead."""
    if header.date > game.date:
        return True
    if header.date < game.date or header.status is game.status:
        return game.read_at is None or game.read_at < game.start_time - PREGAME_WINDOW
    # The row of a resumed game says suspended until the game is final.
    if header.status is GameStatus.SUSPENDED and _was_suspended_earlier(game):
        return False
    return STATUS_ORDER.index(header.status) > STATUS_ORDER.index(game.status)


def apply_header(game: Game, header: GameHeader, now: datetime) -> None:
    if header.date > game.date and _is_kept_in_history(game, now):
        game.earlier_dates = (*game.earlier_dates, _close_current_date(game, header, now))
    if (game.date, game.status) != (header.date, header.status) or _get_final_time(header):
        game.ended_at = _get_end_time(header, now)
    game.sqlmodel_update(_get_header_columns(header))
    if header.status not in PLAYED_STATUSES:
        game.situation = None
        game.last_scoring_play = None


def apply_report(game: Game, report: GameReport, now: datetime) -> None:
    apply_header(game, report.header, now)
    scoring_plays = [event for event in report.events if event.runs_scored]
    game.last_scoring_play = scoring_plays[-1] if scoring_plays else None
    game.situation = report.situation
    game.attendance = report.header.attendance
    game.has_score_conflict = report.has_score_conflict


def add_earlier_dates(game: Game, listed_dates: Iterable[EarlierDate], now: datetime) -> None:
    """Merge the schedule's superseded rows into the history, keeping the observed end times."""
    game_dates = {game_date.date: game_date for game_date in game.earlier_dates}
    for listed in listed_dates:
        known = game_dates.get(listed.date)
        game_dates[listed.date] = GameDate(
            date=listed.date,
            start_time=listed.start_time,
            venue_id=get_venue_id(listed.venue_name),
            status=listed.status,
            ended_at=known.ended_at if known else estimate_end_time(listed.start_time, now),
        )
    game.earlier_dates = tuple(game_dates[date] for date in sorted(game_dates) if date != game.date)


def _get_header_columns(header: GameHeader) -> dict[str, object]:
    return {
        "away_team_id": header.away_team.id,
        "home_team_id": header.home_team.id,
        "date": header.date,
        "start_time": header.start_time,
        "venue_id": get_venue_id(header.venue_name),
        "status": header.status,
        "is_delayed": header.is_delayed,
        "away_score": header.away_score,
        "home_score": header.home_score,
        "away_starter_id": _get_player_id(header.away_starter),
        "home_starter_id": _get_player_id(header.home_starter),
        "winning_pitcher_id": _get_player_id(header.winning_pitcher),
        "losing_pitcher_id": _get_player_id(header.losing_pitcher),
        "saving_pitcher_id": _get_player_id(header.saving_pitcher),
        "mvp_id": _get_player_id(header.mvp),
    }


def _get_player_id(player: PlayerRef | None) -> str | None:
    return player.id if player else None


def _was_suspended_earlier(game: Game) -> bool:
    return any(game_date.status is GameStatus.SUSPENDED for game_date in game.earlier_dates)


def _is_kept_in_history(game: Game, now: datetime) -> bool:
    """A date that the league revises in advance, as in a postseason series, is no postponement."""
    if game.status is GameStatus.SCHEDULED:
        return game.date <= get_taipei_date(now)
    return game.status in (GameStatus.LIVE, GameStatus.SUSPENDED, GameStatus.POSTPONED)


def _close_current_date(game: Game, header: GameHeader, now: datetime) -> GameDate:
    is_suspended = GameStatus.SUSPENDED in (game.status, header.status)
    return replace(
        game.current_date,
        status=GameStatus.SUSPENDED if is_suspended else GameStatus.POSTPONED,
        ended_at=game.ended_at or estimate_end_time(game.start_time, now),
    )


def _get_end_time(header: GameHeader, now: datetime) -> datetime | None:
    if header.status in (GameStatus.SCHEDULED, GameStatus.LIVE):
        return None
    is_awaiting_resumption = header.status is GameStatus.SUSPENDED and header.start_time > now
    if is_awaiting_resumption:
        return None
    return _get_final_time(header) or estimate_end_time(header.start_time, now)


def _get_final_time(header: GameHeader) -> datetime | None:
    return header.end_time if header.status is GameStatus.FINAL else None


def estimate_end_time(start_time: datetime, now: datetime) -> datetime:
    return min(now, start_time + MAX_GAME_DURATION)
