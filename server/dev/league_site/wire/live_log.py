"""The rows of `LiveLogJson`: one for each pitch, and one for each play without a pitch."""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import groupby

from dev.league_site.baseball.pitches import Pitch, get_count
from dev.league_site.baseball.plays import (
    OPPONENTS,
    RUNNER_OUTCOMES,
    SUBSTITUTION_OUTCOMES,
    Outcome,
    Play,
    Side,
    Situation,
)
from dev.league_site.baseball.rosters import Lineup, Player, Position
from dev.league_site.season.playback import GameStatus
from dev.league_site.season.simulated_game import Snapshot
from dev.league_site.wire.fields import (
    POSITION_CODES,
    Row,
    format_flag,
    format_identity,
    format_player,
    format_side,
)
from dev.league_site.wire.narration import PITCH_TEXTS, describe_play, describe_result

BASE_KEYS = {1: "FirstBase", 2: "SecondBase", 3: "ThirdBase"}
MARKER_TEXTS = {GameStatus.FINAL: "比賽結束", GameStatus.DELAYED: "比賽因故暫停中"}


def _split_by_pitch(plays: Sequence[Play]) -> Iterator[Play]:
    for play in plays:
        for pitch in play.pitches[:-1]:
            yield Play(play.situation, Outcome.PENDING, pitch)
        yield play._replace(pitches=play.pitches[-1:])


def number_events(plays: Sequence[Play]) -> dict[str, Play]:
    """Return the log's events, which are plays of at most one pitch, keyed by `MainEventNo`."""
    halves = groupby(
        _split_by_pitch(plays), key=lambda event: (event.situation.inning, event.situation.side)
    )
    return {
        f"{inning:02d}{side:d}{sequence:04d}000": event
        for (inning, side), events in halves
        for sequence, event in enumerate(events, 1)
    }


def _get_special_event_code(event: Play) -> str:
    if event.outcome in SUBSTITUTION_OUTCOMES:
        return "4"
    if not event.pitches:
        return "3"
    return "2" if event.outcome in RUNNER_OUTCOMES else "0"


def _format_situation(situation: Situation, lineups: dict[Side, Lineup]) -> Row:
    """Outs and bases are those before the event, as in the real log."""
    position = lineups[situation.side].positions[situation.slot - 1]
    defense = lineups[OPPONENTS[situation.side]]
    slots = {base: str(runner.slot) for base, runner in situation.bases.items()}
    return {
        "InningSeq": situation.inning,
        "VisitingHomeType": format_side(situation.side),
        "BattingOrder": situation.batter_number,
        "HitterLineup": situation.slot,
        "HitterDefendStation": str(position.value),
        "DefendStationCode": POSITION_CODES[position],
        **format_player("Hitter", situation.batter),
        **format_player("Pitcher", situation.pitcher),
        **format_player("Catcher", defense.batters[defense.positions.index(Position.CATCHER)]),
        "OutCnt": situation.outs,
        **{key: slots.get(base, "") for base, key in BASE_KEYS.items()},
    }


def _format_event(event: Play) -> Row:
    is_ball = event.pitches in (Pitch.BALL, Pitch.HIT_BATTER)
    return {
        "Content": PITCH_TEXTS.get(event.pitches, "") + describe_play(event),
        "IsBall": format_flag(is_ball),
        "IsStrike": format_flag(bool(event.pitches) and not is_ball),
        "IsChangePlayer": format_flag(event.outcome in SUBSTITUTION_OUTCOMES),
        "IsScoreCnt": format_flag(event.run_count > 0),
        "IsSpecialEvent": _get_special_event_code(event),
    }


def build_log_rows(snapshot: Snapshot, lineups: dict[Side, Lineup]) -> list[Row]:
    last_plays = {play.situation.plate_appearance_key: play for play in snapshot.plays}
    batter_pitches = dict.fromkeys(last_plays, "")
    pitch_counts: Counter[Player] = Counter()
    scores: Counter[Side] = Counter()
    rows = []
    for event_number, event in number_events(snapshot.plays).items():
        situation = event.situation
        key = situation.plate_appearance_key
        batter_pitches[key] += event.pitches
        pitch_counts[situation.pitcher] += len(event.pitches)
        scores[situation.side] += event.run_count
        count = get_count(batter_pitches[key])
        rows.append(
            {
                **format_identity(snapshot.scheduled),
                "MainEventNo": event_number,
                **_format_situation(situation, lineups),
                **_format_event(event),
                **describe_result(last_plays[key]),
                "BallCnt": count.balls,
                "StrikeCnt": count.strikes,
                "PitchCnt": pitch_counts[situation.pitcher],
                "VisitingScore": scores[Side.AWAY],
                "HomeScore": scores[Side.HOME],
            }
        )
    if snapshot.status in MARKER_TEXTS:
        # A marker repeats the number and flags of the last event.
        rows.append(rows[-1] | {"Content": MARKER_TEXTS[snapshot.status], "IsSpecialEvent": "1"})
    return rows
