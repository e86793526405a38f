"""Assembly of a consistent report: a site updates a game's header and log at different times."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from homestand.league.codes import EventKind, GameStatus, Half, Position
from homestand.league.parsers.game_log import OUTS_PER_INNING, GameLog
from homestand.league.types import (
    GameHeader,
    GameReport,
    LogEvent,
    PlayerRef,
    Situation,
    TeamReport,
)

# A game stopped in the first inning is postponed, and what was played is void.
VOID_STATUSES = frozenset({GameStatus.POSTPONED, GameStatus.CANCELLED})


def build_report(
    header: GameHeader, away: TeamReport, home: TeamReport, log: GameLog
) -> GameReport:
    if header.status in VOID_STATUSES:
        header = replace(header, away_score=0, home_score=0)
        return GameReport(
            header=header, away=TeamReport(), home=TeamReport(), events=(), situation=None
        )

    header = replace(
        header,
        is_delayed=header.status is GameStatus.LIVE and (header.is_delayed or log.is_delayed),
        # The announced starters can be outdated after a postponement.
        away_starter=_find_starting_pitcher(away) or header.away_starter,
        home_starter=_find_starting_pitcher(home) or header.home_starter,
    )
    if not log.events:
        return GameReport(header=header, away=away, home=home, events=(), situation=None)

    last_event = log.events[-1]
    header_score = (header.away_score, header.home_score)
    log_score = (last_event.away_score, last_event.home_score)
    # In a called game the header excludes the runs of a discarded inning; the log may not.
    away_score, home_score = (
        header_score if log.is_called else max(header_score, log_score, key=sum)
    )
    return GameReport(
        header=replace(header, away_score=away_score, home_score=home_score),
        away=_align_line_score(away, _sum_inning_runs(log.events, Half.TOP), away_score),
        home=_align_line_score(home, _sum_inning_runs(log.events, Half.BOTTOM), home_score),
        events=log.events,
        situation=_build_situation(last_event),
        has_score_conflict=header_score != log_score and not log.is_called,
    )


def _find_starting_pitcher(team: TeamReport) -> PlayerRef | None:
    return next((slot.player for slot in team.lineup if slot.position is Position.PITCHER), None)


def _sum_inning_runs(events: Sequence[LogEvent], half: Half) -> tuple[int, ...]:
    runs_by_inning: Counter[int] = Counter()
    for event in events:
        if event.half is half:
            runs_by_inning[event.inning] += event.runs_scored
    last_inning = max(runs_by_inning, default=0)
    return tuple(runs_by_inning[inning] for inning in range(1, last_inning + 1))


def _align_line_score(team: TeamReport, log_runs: tuple[int, ...], score: int) -> TeamReport:
    """Replace a line score that lags the log, and drop the zeros of unplayed half-innings."""
    if sum(team.inning_runs) != score and sum(log_runs) == score:
        return replace(team, inning_runs=log_runs)
    inning_runs = [*team.inning_runs, *[0] * (len(log_runs) - len(team.inning_runs))]
    while len(inning_runs) > len(log_runs) and inning_runs[-1] == 0:
        inning_runs.pop()
    return replace(team, inning_runs=tuple(inning_runs))


def _build_situation(event: LogEvent) -> Situation:
    is_count_reset = event.result is not None or event.outs == OUTS_PER_INNING
    # The tiebreak runner's row names the runner as the batter.
    has_batter = event.kind is not EventKind.TIEBREAK_RUNNER
    # A pitching change's row names either the new pitcher or the replaced one.
    replaced_names = {substitution.replaced_player_name for substitution in event.substitutions}
    has_pitcher = event.pitcher is not None and event.pitcher.name not in replaced_names
    return Situation(
        inning=event.inning,
        half=event.half,
        outs=event.outs,
        balls=0 if is_count_reset else event.balls,
        strikes=0 if is_count_reset else event.strikes,
        bases=event.bases,
        batter=event.batter if has_batter else None,
        batting_order=event.batting_order if has_batter else None,
        pitcher=event.pitcher if has_pitcher else None,
        pitcher_pitch_count=event.pitcher_pitch_count if has_pitcher else 0,
    )
