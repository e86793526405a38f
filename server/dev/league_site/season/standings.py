"""Records and season statistics, added up from final games."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

from dev.league_site.baseball.box_score import Stat, StatLine, TeamBoxScore, sum_stat_lines
from dev.league_site.baseball.clubs import CLUBS, Club
from dev.league_site.baseball.decisions import Decisions
from dev.league_site.baseball.plays import OPPONENTS, Side
from dev.league_site.baseball.rosters import Player
from dev.league_site.season.simulated_game import Snapshot


class Result(NamedTuple):
    """One final game from one club's point of view."""

    side: Side
    opponent: Club
    run_margin: int
    box_score: TeamBoxScore
    decisions: Decisions


class Record(NamedTuple):
    wins: int
    ties: int
    losses: int

    @property
    def win_rate(self) -> float:
        return self.wins / max(self.wins + self.losses, 1)


@dataclass(frozen=True)
class Standing:
    """`results` is in order of play."""

    club: Club
    record: Record
    results: list[Result]


def calculate_record(results: Iterable[Result]) -> Record:
    margins = [result.run_margin for result in results]
    win_count = sum(margin > 0 for margin in margins)
    return Record(win_count, margins.count(0), sum(margin < 0 for margin in margins))


def calculate_standings(finals: Iterable[Snapshot]) -> list[Standing]:
    """Return every club's standing, best first."""
    results: dict[Club, list[Result]] = {club: [] for club in CLUBS}
    for final in sorted(finals, key=lambda final: final.scheduled.starts_at):
        clubs = final.scheduled.clubs
        for side, opponent in OPPONENTS.items():
            box_score = final.box_score[side]
            margin = box_score.score - final.box_score[opponent].score
            result = Result(side, clubs[opponent], margin, box_score, final.decisions)
            results[clubs[side]].append(result)
    standings = [Standing(club, calculate_record(results[club]), results[club]) for club in CLUBS]
    return sorted(standings, key=lambda standing: standing.record.win_rate, reverse=True)


def _sum_by_player(tables: Iterable[dict[Player, StatLine]]) -> dict[Player, StatLine]:
    lines = defaultdict(list)
    for table in tables:
        for player, line in table.items():
            lines[player].append(line)
    return {player: sum_stat_lines(player_lines) for player, player_lines in lines.items()}


def sum_batting(standing: Standing) -> dict[Player, StatLine]:
    return _sum_by_player(result.box_score.batting for result in standing.results)


def sum_pitching(standing: Standing) -> dict[Player, StatLine]:
    totals = _sum_by_player(result.box_score.pitching for result in standing.results)
    for decisions in (result.decisions for result in standing.results if result.run_margin > 0):
        if decisions.winner:
            totals[decisions.winner][Stat.WINS] += 1
        if decisions.closer:
            totals[decisions.closer][Stat.SAVES] += 1
        for holder in decisions.holders:
            totals[holder][Stat.HOLDS] += 1
    return totals
