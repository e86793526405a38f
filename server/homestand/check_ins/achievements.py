"""The achievements' rules.

Achievements are derived from the check-ins and the games as they stand, so a final score or its
correction needs no write for each fan who attended.
"""

from bisect import bisect_left
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import groupby

from homestand.check_ins.attendance import Attendance
from homestand.check_ins.schemas import Achievement
from homestand.check_ins.schemas import AchievementCode as Code
from homestand.league.codes import GameKind

HOME_VENUE_IDS = {
    "tianmu",
    "xinzhuang",
    "taoyuan",
    "intercontinental",
    "asia-pacific",
    "chengcing-lake",
}
EAST_COAST_VENUE_IDS = {"hualien", "taitung"}

# A fan's attendances, oldest first.
History = Sequence[Attendance]


@dataclass(frozen=True)
class Rule:
    target: int
    # Must not decrease as the history grows.
    calculate_progress: Callable[[History], int]
    depends_on_result: bool = False


def _get_venue_ids(history: History) -> set[str]:
    return {attendance.check_in.venue_id for attendance in history}


def _calculate_longest_win_streak(history: History) -> int:
    """A tie or a game without a result neither extends nor ends a streak."""
    decisions = [item.run_difference > 0 for item in history if item.run_difference != 0]
    return max((len(list(games)) for is_win, games in groupby(decisions) if is_win), default=0)


def _require_one(matches: Callable[[Attendance], bool], *, depends_on_result: bool = False) -> Rule:
    return Rule(1, lambda history: sum(map(matches, history)), depends_on_result)


RULES = {
    Code.CHECK_INS_1: Rule(1, len),
    Code.CHECK_INS_5: Rule(5, len),
    Code.CHECK_INS_10: Rule(10, len),
    Code.CHECK_INS_30: Rule(30, len),
    Code.CHECK_INS_60: Rule(60, len),
    Code.VENUES_3: Rule(3, lambda history: len(_get_venue_ids(history))),
    Code.VENUES_5: Rule(5, lambda history: len(_get_venue_ids(history))),
    Code.ALL_HOME_VENUES: Rule(6, lambda history: len(_get_venue_ids(history) & HOME_VENUE_IDS)),
    Code.EAST_COAST: _require_one(lambda item: item.check_in.venue_id in EAST_COAST_VENUE_IDS),
    Code.TAIPEI_DOME: _require_one(lambda item: item.check_in.venue_id == "taipei-dome"),
    Code.AWAY_GAME: _require_one(lambda item: item.is_away_game),
    Code.THEME_DAY: _require_one(lambda item: item.is_theme_day),
    Code.OPENING_DAY: _require_one(lambda item: item.is_opening_day),
    Code.PLAYOFF_GAME: _require_one(lambda item: item.game.kind is GameKind.PLAYOFF),
    Code.TAIWAN_SERIES_GAME: _require_one(lambda item: item.game.kind is GameKind.TAIWAN_SERIES),
    Code.EXTRA_INNINGS: _require_one(lambda item: item.has_extra_innings, depends_on_result=True),
    Code.WALK_OFF_WIN: _require_one(lambda item: item.is_walk_off_win, depends_on_result=True),
    Code.WIN_STREAK_3: Rule(3, _calculate_longest_win_streak, depends_on_result=True),
}


def evaluate_achievements(history: History) -> list[Achievement]:
    return [_evaluate_rule(code, rule, history) for code, rule in RULES.items()]


def list_unlocked_codes(history: History) -> list[Code]:
    return [code for code, rule in RULES.items() if rule.calculate_progress(history) >= rule.target]


def _evaluate_rule(code: Code, rule: Rule, history: History) -> Achievement:
    progress = rule.calculate_progress(history)
    if progress < rule.target:
        return Achievement(code=code, progress=progress, target=rule.target, unlocked_at=None)

    unlocking_index = bisect_left(
        range(len(history)),
        rule.target,
        key=lambda index: rule.calculate_progress(history[: index + 1]),
    )
    attendance = history[unlocking_index]
    unlocked_at = (
        attendance.result_known_at if rule.depends_on_result else attendance.check_in.checked_in_at
    )
    return Achievement(code=code, progress=rule.target, target=rule.target, unlocked_at=unlocked_at)
