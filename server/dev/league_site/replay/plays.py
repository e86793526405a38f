"""Converts saved log rows to plays, so that a partial log gets its own box score.

This does not use the production parser, which a replay exists to exercise. The log does not say
whether a run is earned, so every run counts as earned until the saved box score is served.
"""

import re
from collections.abc import Sequence

from dev.league_site.baseball.pitches import Pitch
from dev.league_site.baseball.plays import (
    BATTERS_BOX,
    HOME_PLATE,
    Advance,
    Outcome,
    Play,
    Runner,
    Side,
    Situation,
)
from dev.league_site.baseball.rosters import Player
from dev.league_site.wire.fields import SIDE_PREFIXES, Row
from dev.league_site.wire.narration import BASE_NAMES

# Matched in order against `BattingActionName`. Any other result is an at-bat without a hit.
RESULT_PATTERNS = {
    "一安|內安|場安": Outcome.SINGLE,
    "二安|場二": Outcome.DOUBLE,
    "三安": Outcome.TRIPLE,
    "全打|內全": Outcome.HOME_RUN,
    "三振": Outcome.STRIKEOUT,
    "四壞|故四": Outcome.WALK,
    "死球": Outcome.HIT_BY_PITCH,
    "犧短|犧選": Outcome.SACRIFICE_BUNT,
    "犧飛": Outcome.SACRIFICE_FLY,
    "雙殺": Outcome.DOUBLE_PLAY,
    "失": Outcome.ERROR,
    ".": Outcome.FLYOUT,
}
SCORING_RUNNER_PATTERN = re.compile(r"(.)壘跑者([^\s。-]+?)(?:[\s-][^。]*)?回本壘")
STEALING_RUNNER_PATTERN = re.compile(r"(.)壘跑者(\S+) 雙?盜壘上")
PINCH_RUNNER_PATTERN = re.compile(r"更換代跑：(.+?)=>(.+?)。")
OUTS_PATTERN = re.compile(r"(\d)人出局")
RBI_PATTERN = re.compile(r"(\d)分打點")
BASE_NUMBERS = {name: base for base, name in BASE_NAMES.items()}
REGISTRATION_MARKS = "*◎＃✽▲"


def _get_plate_appearance_key(row: Row) -> tuple[int, str, int]:
    return row["InningSeq"], row["VisitingHomeType"], row["BattingOrder"]


def _parse_outcome(result: str) -> Outcome:
    matches = (
        outcome for pattern, outcome in RESULT_PATTERNS.items() if re.search(pattern, result)
    )
    return next(matches, Outcome.PENDING)


def _parse_pitch(row: Row) -> str:
    if row["Content"].strip().startswith("裁定"):
        return ""
    if row["IsBall"] == "1":
        return Pitch.BALL
    return Pitch.CALLED_STRIKE if row["IsStrike"] == "1" else ""


def _strip_marks(name: str) -> str:
    return name.lstrip(REGISTRATION_MARKS)


def _parse_action(
    row: Row, result: str, runners_by_name: dict[str, Runner]
) -> tuple[Outcome, list[Advance]]:
    """Return the row's outcome, and the advances that a box score counts: runs and steals."""

    def find_runners(pattern: re.Pattern[str]) -> list[tuple[Runner, int]]:
        matches = pattern.findall(row["Content"])
        return [(runners_by_name[_strip_marks(name)], BASE_NUMBERS[base]) for base, name in matches]

    outcome = _parse_outcome(result)
    scorers = find_runners(SCORING_RUNNER_PATTERN)
    stealers = find_runners(STEALING_RUNNER_PATTERN)
    if outcome is Outcome.PENDING and stealers and not scorers:
        return Outcome.STOLEN_BASE, [Advance(runner, base, base + 1) for runner, base in stealers]
    if outcome is Outcome.HOME_RUN:
        scorers.append((runners_by_name[_strip_marks(row["HitterName"])], BATTERS_BOX))
    return outcome, [Advance(runner, base, HOME_PLATE) for runner, base in scorers]


def convert_rows_to_plays(rows: Sequence[Row], players_by_id: dict[str, Player]) -> list[Play]:
    """Return one play for each of `rows`, which must not include the end marker."""
    last_rows = {_get_plate_appearance_key(row): row for row in rows}
    players_by_name = {_strip_marks(player.name): player for player in players_by_id.values()}
    runners: dict[str, Runner] = {}
    outs_by_half: dict[tuple[int, Side], int] = {}
    scores = dict.fromkeys(Side, 0)
    plays = []
    for row in rows:
        inning, side, content = row["InningSeq"], Side(int(row["VisitingHomeType"])), row["Content"]
        batter, pitcher = players_by_id[row["HitterAcnt"]], players_by_id[row["PitcherAcnt"]]
        runners[_strip_marks(row["HitterName"])] = Runner(batter, row["HitterLineup"], pitcher)
        for names in PINCH_RUNNER_PATTERN.findall(content):
            replaced_name, name = map(_strip_marks, names)
            runners[name] = runners[replaced_name]._replace(player=players_by_name[name])

        is_last_row = row is last_rows[_get_plate_appearance_key(row)]
        result = row["BattingActionName"] if is_last_row else ""
        outcome, advances = _parse_action(row, result, runners)
        outs = outs_by_half.get((inning, side), 0)
        outs_by_half[inning, side] = max(map(int, OUTS_PATTERN.findall(content)), default=outs)
        previous_score, scores[side] = scores[side], row[f"{SIDE_PREFIXES[side]}Score"]
        situation = Situation(
            inning, side, row["BattingOrder"], row["HitterLineup"], batter, pitcher, outs, bases={}
        )
        plays.append(
            Play(
                situation,
                outcome,
                pitches=_parse_pitch(row),
                advances=advances,
                out_count=outs_by_half[inning, side] - outs,
                run_count=scores[side] - previous_score,
                rbi_count=sum(map(int, RBI_PATTERN.findall(content))),
            )
        )
    return plays
