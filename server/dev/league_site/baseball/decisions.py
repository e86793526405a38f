"""The scorer's decisions on a finished game."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from dev.league_site.baseball.box_score import BoxScore, Stat, TeamBoxScore
from dev.league_site.baseball.plays import Play, Side
from dev.league_site.baseball.rosters import Player
from dev.league_site.baseball.substitutions import MAX_SAVE_LEAD

STARTER_WIN_MIN_OUTS = 15
MVP_PITCHER_MIN_OUTS = 18


class Decisions(NamedTuple):
    winner: Player | None = None
    loser: Player | None = None
    closer: Player | None = None
    holders: Sequence[Player] = ()
    mvp: Player | None = None


def _choose_mvp(team: TeamBoxScore, winner: Player) -> Player:
    line = team.pitching[winner]
    if line[Stat.OUTS] >= MVP_PITCHER_MIN_OUTS and line[Stat.RUNS_ALLOWED] <= 1:
        return winner
    return max(team.batting, key=lambda batter: team.batting[batter][Stat.RUNS_BATTED_IN])


def calculate_decisions(plays: Sequence[Play], box_score: BoxScore) -> Decisions:
    if box_score[Side.AWAY].score == box_score[Side.HOME].score:
        return Decisions()
    winning_side = max(Side, key=lambda side: box_score[side].score)
    team = box_score[winning_side]
    starter, *relievers = team.pitching

    lead = 0
    entry_leads: dict[Player, int] = {}
    winner = current_pitcher = starter
    loser = None
    for play in plays:
        if play.situation.side is not winning_side:
            current_pitcher = play.situation.pitcher
            entry_leads.setdefault(current_pitcher, lead)
            lead -= play.run_count
            continue
        if lead <= 0 < lead + play.run_count:
            # Runners score in the order of `advances`, so the first `-lead` of them only tie.
            go_ahead_runner = play.advances[-lead].runner
            winner, loser = current_pitcher, go_ahead_runner.responsible_pitcher
        lead += play.run_count
    if winner is starter and team.pitching[starter][Stat.OUTS] < STARTER_WIN_MIN_OUTS:
        winner = relievers[0]

    def is_save_situation(reliever: Player) -> bool:
        return reliever is not winner and 0 < entry_leads[reliever] <= MAX_SAVE_LEAD

    holders = [
        reliever
        for reliever, successor in pairwise(relievers)
        if is_save_situation(reliever) and entry_leads[successor] > 0
    ]
    closer = relievers[-1] if relievers and is_save_situation(relievers[-1]) else None
    return Decisions(winner, loser, closer, holders, _choose_mvp(team, winner))
