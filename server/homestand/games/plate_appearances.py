"""Groups a game's log by plate appearance."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from homestand.games.detail_schemas import (
    GamePitchData,
    PitchMeasurement,
    PlateAppearance,
    PlateAppearanceHeader,
    PlayEvent,
    TrackedPitch,
    TrackedPlateAppearance,
)
from homestand.games.schemas import PlayerSummary
from homestand.league.codes import EventKind
from homestand.league.types import LogEvent, PitchTracking


def build_plate_appearances(log: Sequence[LogEvent]) -> list[PlateAppearance]:
    return [
        PlateAppearance(
            **dict(_build_header(events)),
            runs_scored=sum(event.runs_scored for event in events),
            outs=events[-1].outs,
            away_score=events[-1].away_score,
            home_score=events[-1].home_score,
            events=[PlayEvent.model_validate(event) for event in events],
        )
        for events in _group_events(log)
    ]


def build_pitch_data(
    log: Sequence[LogEvent], tracking: Mapping[str, PitchTracking]
) -> GamePitchData:
    plate_appearances = []
    for events in _group_events(log):
        pitches = [
            _build_tracked_pitch(event, tracking.get(event.event_number))
            for event in events
            if event.kind is EventKind.PITCH
        ]
        if pitches:
            header = _build_header(events)
            plate_appearances.append(TrackedPlateAppearance(**dict(header), pitches=pitches))
    return GamePitchData(plate_appearances=plate_appearances)


def _get_plate_appearance_id(event: LogEvent) -> str:
    return f"{event.inning}-{event.half}-{event.plate_appearance_index}"


def _group_events(log: Sequence[LogEvent]) -> list[list[LogEvent]]:
    events_by_id = defaultdict(list)
    for event in log:
        events_by_id[_get_plate_appearance_id(event)].append(event)
    return list(events_by_id.values())


def _build_header(events: Sequence[LogEvent]) -> PlateAppearanceHeader:
    # A pinch hitter or a reliever can enter mid-count, so the deciding event names the matchup.
    event = next((event for event in events if event.result), events[-1])
    # The tiebreak runner's row names the runner as the batter.
    batter = None if event.kind is EventKind.TIEBREAK_RUNNER else event.batter
    return PlateAppearanceHeader(
        id=_get_plate_appearance_id(event),
        inning=event.inning,
        half=event.half,
        batter=PlayerSummary.model_validate(batter) if batter else None,
        pitcher=PlayerSummary.model_validate(event.pitcher) if event.pitcher else None,
        result=event.result,
        direction=event.direction,
    )


def _build_tracked_pitch(event: LogEvent, tracking: PitchTracking | None) -> TrackedPitch:
    return TrackedPitch(
        event_number=event.event_number,
        pitch_result=event.pitch_result,
        balls=event.balls,
        strikes=event.strikes,
        tracking=PitchMeasurement.model_validate(tracking) if tracking else None,
    )
