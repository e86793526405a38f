"""Statistics counted from a list of plays."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from enum import StrEnum

from dev.league_site.baseball.plays import (
    AT_BAT_OUTCOMES,
    HIT_BASES,
    HOME_PLATE,
    OPPONENTS,
    PLATE_APPEARANCE_OUTCOMES,
    Outcome,
    Play,
    Side,
)
from dev.league_site.baseball.rosters import Player


class Stat(StrEnum):
    """Values are the keys of the league's box-score rows."""

    PLATE_APPEARANCES = "PlateAppearances"
    AT_BATS = "HitCnt"
    HITS = "HittingCnt"
    SINGLES = "OneBaseHitCnt"
    DOUBLES = "TwoBaseHitCnt"
    TRIPLES = "ThreeBaseHitCnt"
    HOME_RUNS = "HomeRunCnt"
    TOTAL_BASES = "TotalBases"
    RUNS = "ScoreCnt"
    RUNS_BATTED_IN = "RunBattedINCnt"
    WALKS = "BasesONBallsCnt"
    HIT_BY_PITCH = "HitBYPitchCnt"
    STRIKEOUTS = "StrikeOutCnt"
    SACRIFICE_BUNTS = "SacrificeHitCnt"
    SACRIFICE_FLIES = "SacrificeFlyCnt"
    DOUBLE_PLAYS = "DoublePlayBatCnt"
    STOLEN_BASES = "StealBaseOKCnt"
    CAUGHT_STEALING = "StealBaseFailCnt"
    PITCHES = "PitchCnt"
    WILD_PITCHES = "WildPitchCnt"
    RUNS_ALLOWED = "RunCnt"
    EARNED_RUNS = "EarnedRunCnt"
    ERRORS = "ErrorCnt"
    HOLDS = "ReliefPointCnt"
    # The league's rows have no key for these.
    OUTS = "Outs"
    ASSISTS = "Assists"
    WINS = "Wins"
    SAVES = "Saves"


StatLine = defaultdict[Stat, int]

# Counted for both the batter and the pitcher.
MATCHUP_STATS = {
    Outcome.SINGLE: (Stat.HITS, Stat.SINGLES),
    Outcome.DOUBLE: (Stat.HITS, Stat.DOUBLES),
    Outcome.TRIPLE: (Stat.HITS, Stat.TRIPLES),
    Outcome.HOME_RUN: (Stat.HITS, Stat.HOME_RUNS),
    Outcome.WALK: (Stat.WALKS,),
    Outcome.HIT_BY_PITCH: (Stat.HIT_BY_PITCH,),
    Outcome.STRIKEOUT: (Stat.STRIKEOUTS,),
    Outcome.SACRIFICE_BUNT: (Stat.SACRIFICE_BUNTS,),
    Outcome.SACRIFICE_FLY: (Stat.SACRIFICE_FLIES,),
    Outcome.DOUBLE_PLAY: (Stat.DOUBLE_PLAYS,),
}
STEAL_STATS = {
    Outcome.STOLEN_BASE: Stat.STOLEN_BASES,
    Outcome.CAUGHT_STEALING: Stat.CAUGHT_STEALING,
}
ASSISTED_OUTCOMES = {
    Outcome.GROUNDOUT,
    Outcome.DOUBLE_PLAY,
    Outcome.SACRIFICE_BUNT,
    Outcome.CAUGHT_STEALING,
}


def create_stat_line() -> StatLine:
    return defaultdict(int)


def sum_stat_lines(lines: Iterable[StatLine]) -> StatLine:
    total = create_stat_line()
    for line in lines:
        for stat, value in line.items():
            total[stat] += value
    return total


class TeamBoxScore:
    """Players are in order of appearance. Fielding is counted in the current pitcher's line."""

    def __init__(self) -> None:
        self.batting: defaultdict[Player, StatLine] = defaultdict(create_stat_line)
        self.pitching: defaultdict[Player, StatLine] = defaultdict(create_stat_line)
        self.score = 0


BoxScore = dict[Side, TeamBoxScore]


def _record_plate_appearance(play: Play, batter_line: StatLine, pitcher_line: StatLine) -> None:
    for stat in (Stat.PLATE_APPEARANCES, *MATCHUP_STATS.get(play.outcome, ())):
        batter_line[stat] += 1
        pitcher_line[stat] += 1
    if play.outcome in AT_BAT_OUTCOMES:
        batter_line[Stat.AT_BATS] += 1
    if play.outcome in HIT_BASES:
        batter_line[Stat.TOTAL_BASES] += HIT_BASES[play.outcome]
    elif play.outcome is Outcome.ERROR:
        pitcher_line[Stat.ERRORS] += 1


def _record_runs(play: Play, offense: TeamBoxScore, defense: TeamBoxScore) -> None:
    offense.score += play.run_count
    offense.batting[play.situation.batter][Stat.RUNS_BATTED_IN] += play.rbi_count
    for runner, _, to_base in play.advances:
        if to_base == HOME_PLATE:
            offense.batting[runner.player][Stat.RUNS] += 1
            defense.pitching[runner.responsible_pitcher][Stat.RUNS_ALLOWED] += 1
            defense.pitching[runner.responsible_pitcher][Stat.EARNED_RUNS] += runner.is_earned


def calculate_box_score(plays: Sequence[Play]) -> BoxScore:
    box_score = {side: TeamBoxScore() for side in Side}
    for play in plays:
        situation = play.situation
        offense, defense = box_score[situation.side], box_score[OPPONENTS[situation.side]]
        batter_line = offense.batting[situation.batter]
        pitcher_line = defense.pitching[situation.pitcher]
        pitcher_line[Stat.PITCHES] += len(play.pitches)
        pitcher_line[Stat.OUTS] += play.out_count
        if play.outcome in PLATE_APPEARANCE_OUTCOMES:
            _record_plate_appearance(play, batter_line, pitcher_line)
        elif play.outcome in STEAL_STATS:
            for advance in play.advances:
                offense.batting[advance.runner.player][STEAL_STATS[play.outcome]] += 1
                pitcher_line[STEAL_STATS[play.outcome]] += 1
        elif play.outcome is Outcome.WILD_PITCH:
            pitcher_line[Stat.WILD_PITCHES] += 1
        if play.outcome in ASSISTED_OUTCOMES:
            pitcher_line[Stat.ASSISTS] += play.out_count
        if play.run_count:
            _record_runs(play, offense, defense)
    return box_score
