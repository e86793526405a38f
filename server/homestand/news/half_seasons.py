"""Who can still win a half-season, given its results so far."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from fractions import Fraction

from homestand.games.models import Game
from homestand.league.stats_types import Record
from homestand.news.results import select_settled_games


@dataclass(frozen=True, slots=True, kw_only=True)
class HalfSeasonTitle:
    """`record` is the winner's record after `deciding_game`, in which it may not have played."""

    team_id: str
    record: Record
    deciding_game: Game


@dataclass(frozen=True, slots=True, kw_only=True)
class HalfSeasonRace:
    """A half that ends level keeps several contenders: an extra game decides it."""

    contender_ids: frozenset[str]
    title: HalfSeasonTitle | None


def evaluate_half_season(games: Sequence[Game], *, now: datetime) -> HalfSeasonRace:
    """Replay the results of one half's `games` until a single contender remains.

    The title is often clinched months before the half's last make-up game.
    """
    game_counts = Counter(team_id for game in games for team_id in game.team_ids)
    records = dict.fromkeys(game_counts, Record(wins=0, losses=0, ties=0))
    contender_ids = frozenset(game_counts)

    for game in select_settled_games(games, now=now):
        for team_id in game.team_ids:
            records[team_id] = _add_result(records[team_id], team_id, game.winner_id)
        contender_ids = _find_contenders(records, game_counts)
        if len(contender_ids) == 1:
            [team_id] = contender_ids
            title = HalfSeasonTitle(team_id=team_id, record=records[team_id], deciding_game=game)
            return HalfSeasonRace(contender_ids=contender_ids, title=title)
    return HalfSeasonRace(contender_ids=contender_ids, title=None)


def _add_result(record: Record, team_id: str, winner_id: str | None) -> Record:
    if winner_id is None:
        return replace(record, ties=record.ties + 1)
    if winner_id == team_id:
        return replace(record, wins=record.wins + 1)
    return replace(record, losses=record.losses + 1)


def _find_contenders(records: dict[str, Record], game_counts: Counter[str]) -> frozenset[str]:
    """Return the teams that can still equal the best win percentage that any team is assured of."""
    lowest_percentages, highest_percentages = {}, {}
    for team_id, record in records.items():
        remaining_count = game_counts[team_id] - record.game_count
        decision_count = max(1, record.wins + record.losses + remaining_count)
        lowest_percentages[team_id] = Fraction(record.wins, decision_count)
        highest_percentages[team_id] = Fraction(record.wins + remaining_count, decision_count)
    threshold = max(lowest_percentages.values())
    return frozenset(team_id for team_id in records if highest_percentages[team_id] >= threshold)
