"""Combination of the two sites' reports of one game."""

from collections.abc import Mapping
from dataclasses import replace

from homestand.league.codes import EventKind, GameStatus
from homestand.league.types import GameReport, PitchTracking


def merge_reports(main_report: GameReport, stats_report: GameReport | None) -> GameReport:
    """Return the log that is further along during play, with the stats site's pitch tracking.

    The status always comes from the main site: the stats site shows a suspended game as live.
    """
    if stats_report is None:
        return main_report
    if _is_log_provisional(main_report) and _is_further_along(stats_report, main_report):
        return _adopt_stats_log(main_report, stats_report)
    return add_tracking(main_report, get_tracking(stats_report))


def get_tracking(report: GameReport) -> dict[str, PitchTracking]:
    """Return the tracking of `report` by event number."""
    return {event.event_number: event.tracking for event in report.events if event.tracking}


def add_tracking(report: GameReport, tracking: Mapping[str, PitchTracking]) -> GameReport:
    """Fill the untracked pitches of `report` from `tracking`, which is keyed by event number.

    The stats site withdraws all tracking for an hour or more after a game and then publishes
    reviewed values. Passing the stored tracking keeps it until then. The reviewed values replace
    all of it, because live measurements can be attached to the wrong pitch.
    """
    if report.header.status is GameStatus.FINAL and report.tracked_pitch_count:
        return report
    events = tuple(
        replace(event, tracking=tracking[event.event_number])
        if event.kind is EventKind.PITCH and not event.tracking and event.event_number in tracking
        else event
        for event in report.events
    )
    return replace(report, events=events)


def _is_log_provisional(report: GameReport) -> bool:
    if report.header.status is GameStatus.FINAL:
        return report.has_score_conflict or not report.events
    return report.header.status is GameStatus.LIVE


def _is_further_along(report: GameReport, other_report: GameReport) -> bool:
    return _get_last_event_number(report) > _get_last_event_number(other_report)


def _get_last_event_number(report: GameReport) -> str:
    return report.events[-1].event_number if report.events else ""


def _adopt_stats_log(main_report: GameReport, stats_report: GameReport) -> GameReport:
    main_header, stats_header = main_report.header, stats_report.header
    # The main site's header can be ahead of both logs.
    score_header = max(
        stats_header, main_header, key=lambda header: header.away_score + header.home_score
    )
    is_delayed = main_header.is_delayed or stats_header.is_delayed
    return replace(
        stats_report,
        header=replace(
            main_header,
            is_delayed=is_delayed and main_header.status is GameStatus.LIVE,
            away_score=score_header.away_score,
            home_score=score_header.home_score,
        ),
        away=replace(stats_report.away, lineup=main_report.away.lineup or stats_report.away.lineup),
        home=replace(stats_report.home, lineup=main_report.home.lineup or stats_report.home.lineup),
        has_score_conflict=stats_report.has_score_conflict or score_header is main_header,
    )
