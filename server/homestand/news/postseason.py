"""The state of the playoff and the Taiwan Series, given their results so far."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from homestand.games.models import Game
from homestand.league.codes import GameKind, GameStatus
from homestand.news.half_seasons import HalfSeasonRace
from homestand.news.results import select_settled_games

WINS_NEEDED = {GameKind.PLAYOFF: 3, GameKind.TAIWAN_SERIES: 4}

_UNPLAYED_STATUSES = {GameStatus.SCHEDULED, GameStatus.POSTPONED}


@dataclass(frozen=True, slots=True, kw_only=True)
class SeriesResult:
    """The win counts are those on the field, without the one-win advantage."""

    winner_id: str
    loser_id: str
    winner_win_count: int
    loser_win_count: int
    deciding_game: Game
    unneeded_game_ids: tuple[str, ...]


@dataclass(frozen=True, slots=True, kw_only=True)
class Series:
    """`advantage_team_id` starts with one win, which is not a game in the league's data."""

    first_game: Game
    advantage_team_id: str | None
    result: SeriesResult | None


def evaluate_series(
    games: Sequence[Game], *, first_half: HalfSeasonRace, second_half: HalfSeasonRace, now: datetime
) -> Series:
    """`games` are the games of one series and must not be empty."""
    first_game = min(games, key=lambda game: game.number)
    has_advantage = _has_advantage(first_game, first_half, second_half)
    advantage_team_id = first_game.home_team_id if has_advantage else None
    return Series(
        first_game=first_game,
        advantage_team_id=advantage_team_id,
        result=_find_result(games, advantage_team_id, now),
    )


def _has_advantage(
    first_game: Game, first_half: HalfSeasonRace, second_half: HalfSeasonRace
) -> bool:
    """Return whether the home team of `first_game` starts the series with one win.

    A team that won one half has it in the playoff. A team that won both skips the playoff and has
    it in the Taiwan Series.
    """
    title_count = sum(
        race.contender_ids == {first_game.home_team_id} for race in (first_half, second_half)
    )
    if first_game.kind is GameKind.TAIWAN_SERIES:
        return title_count == 2
    # An extra game is not in the data, but disjoint contenders still mean two different winners.
    has_both_halves = bool(first_half.contender_ids and second_half.contender_ids)
    has_two_winners = first_half.contender_ids.isdisjoint(second_half.contender_ids)
    return title_count == 1 or (has_both_halves and has_two_winners)


def _find_result(
    games: Sequence[Game], advantage_team_id: str | None, now: datetime
) -> SeriesResult | None:
    win_counts: Counter[str] = Counter()
    for game in select_settled_games(games, now=now):
        winner_id = game.winner_id
        if winner_id is None:
            continue
        win_counts[winner_id] += 1
        advantage = 1 if winner_id == advantage_team_id else 0
        if win_counts[winner_id] + advantage == WINS_NEEDED[game.kind]:
            [loser_id] = set(game.team_ids) - {winner_id}
            return SeriesResult(
                winner_id=winner_id,
                loser_id=loser_id,
                winner_win_count=win_counts[winner_id],
                loser_win_count=win_counts[loser_id],
                deciding_game=game,
                unneeded_game_ids=tuple(
                    other.id for other in games if other.status in _UNPLAYED_STATUSES
                ),
            )
    return None
