"""The rows of `ScoreboardJson`, `BattingJson` and `PitchingJson`."""

from collections import Counter
from collections.abc import Sequence

from dev.league_site.baseball.box_score import Stat, create_stat_line
from dev.league_site.baseball.plays import HIT_BASES, OPPONENTS, Outcome, Side
from dev.league_site.baseball.rosters import Player
from dev.league_site.season.playback import GameStatus
from dev.league_site.season.simulated_game import Snapshot
from dev.league_site.wire.fields import (
    Row,
    format_flag,
    format_identity,
    format_player,
    format_side,
)
from dev.league_site.wire.lineups import PITCHER_SLOT, STARTER_EVENT_NUMBER

SHARED_STATS = (
    Stat.PLATE_APPEARANCES,
    Stat.HITS,
    Stat.HOME_RUNS,
    Stat.WALKS,
    Stat.HIT_BY_PITCH,
    Stat.STRIKEOUTS,
    Stat.SACRIFICE_BUNTS,
    Stat.SACRIFICE_FLIES,
)
BATTING_STATS = (
    *SHARED_STATS,
    Stat.AT_BATS,
    Stat.RUNS,
    Stat.RUNS_BATTED_IN,
    Stat.SINGLES,
    Stat.DOUBLES,
    Stat.TRIPLES,
    Stat.TOTAL_BASES,
    Stat.DOUBLE_PLAYS,
    Stat.STOLEN_BASES,
    Stat.CAUGHT_STEALING,
)
PITCHING_STATS = (
    *SHARED_STATS,
    Stat.PITCHES,
    Stat.WILD_PITCHES,
    Stat.RUNS_ALLOWED,
    Stat.EARNED_RUNS,
)


def build_line_score_rows(snapshot: Snapshot) -> list[Row]:
    """Return a row for each half-inning that has started, newest first."""
    runs: Counter[tuple[int, Side]] = Counter()
    hits: Counter[tuple[int, Side]] = Counter()
    errors: Counter[tuple[int, Side]] = Counter()
    for play in snapshot.plays:
        inning, side = play.situation.inning, play.situation.side
        runs[inning, side] += play.run_count
        hits[inning, side] += play.outcome in HIT_BASES
        if play.outcome is Outcome.ERROR:
            errors[inning, OPPONENTS[side]] += 1
    clubs = snapshot.scheduled.clubs
    return [
        {
            **format_identity(snapshot.scheduled),
            "TeamNo": clubs[side].code,
            "TeamAbbr": clubs[side].name,
            "VisitingHomeType": format_side(side),
            "InningSeq": float(inning),
            "ScoreCnt": float(runs[inning, side]),
            "HittingCnt": float(hits[inning, side]),
            "ErrorCnt": float(errors[inning, side]),
            # Empty where the home club has made an error in an inning but has not batted in it.
            "MainEventNoS": f"{inning:02d}{side:d}0001000" if (inning, side) in runs else "",
        }
        for inning, side in sorted({*runs, *errors}, reverse=True)
    ]


def build_batting_rows(snapshot: Snapshot, lineup_rows: Sequence[Row]) -> list[Row]:
    lines = {
        batter.id: line
        for team in snapshot.box_score.values()
        for batter, line in team.batting.items()
    }
    rows: dict[str, Row] = {}
    for entry in sorted(lineup_rows, key=lambda row: row["MainEventNoS"]):
        if entry["Lineup"] == PITCHER_SLOT or entry["Acnt"] in rows:
            continue
        line = lines.get(entry["Acnt"], create_stat_line())
        rows[entry["Acnt"]] = {
            **format_identity(snapshot.scheduled),
            "VisitingHomeType": entry["VisitingHomeType"],
            **format_player("Hitter", Player(entry["Acnt"], entry["CHName"], entry["UniformNo"])),
            "RoleType": "先發" if entry["MainEventNoS"] == STARTER_EVENT_NUMBER else "非先發",
            **{stat.value: line[stat] for stat in BATTING_STATS},
            "IntentionalBasesONBallsCnt": 0,
        }
    return list(rows.values())


def _get_pitcher_role(snapshot: Snapshot, side: Side, pitcher: Player) -> str:
    starter, *relievers = snapshot.box_score[side].pitching
    if pitcher is starter:
        return "先發"
    has_finished_game = snapshot.status is GameStatus.FINAL and pitcher is relievers[-1]
    return "最後一任" if has_finished_game else "中繼"


def build_pitching_rows(snapshot: Snapshot) -> list[Row]:
    decisions = snapshot.decisions
    results = {decisions.winner: "勝", decisions.loser: "敗"}
    return [
        {
            **format_identity(snapshot.scheduled),
            "VisitingHomeType": format_side(side),
            **format_player("Pitcher", pitcher),
            "RoleType": _get_pitcher_role(snapshot, side, pitcher),
            "GameResult": results.get(pitcher, ""),
            "IsSaveOK": format_flag(pitcher is decisions.closer),
            "ReliefPointCnt": int(pitcher in decisions.holders),
            "InningPitchedCnt": line[Stat.OUTS] // 3,
            "InningPitchedDiv3Cnt": line[Stat.OUTS] % 3,
            **{stat.value: line[stat] for stat in PITCHING_STATS},
            "IntentionalBasesONBallsCnt": 0,
        }
        for side, team in snapshot.box_score.items()
        for pitcher, line in team.pitching.items()
    ]
