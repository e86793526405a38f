"""The outs and runners after a play, derived from its text.

A log row's own `OutCnt` and base fields are the state before the play.
"""

import re
from collections.abc import Iterable

from homestand.league.types import Bases

_BASE_NUMBERS = {"一": 1, "二": 2, "三": 3}
_BATTER = 0

_PARENTHESIZED_NOTE = re.compile(r"\([^()]*\)")
_OUT_TOTAL = re.compile(r"([1-3])人出局")
# A pickoff throw names no runner, and a space can separate it from the next play.
_RUNNER = re.compile(r"([一二三])壘跑者(\S.*?)(?=[ \-]|出局|回本壘|$)")
_ADVANCE = re.compile(r"上([一二三])壘")
_BASE_HIT = re.compile(r"([一二三])壘(?:場地)?安打")
_BATTER_OUT_OR_HOME = re.compile(r"(?<![1-3]人)出局|全壘打|回本壘")


def parse_out_total(text: str) -> int | None:
    """Return the half-inning's outs after the play, or `None` if the play recorded no out."""
    return max((int(total) for total in _OUT_TOTAL.findall(text)), default=None)


def has_batter_result(text: str) -> bool:
    """Return whether the batter is out or has reached a base."""
    return any(
        _BATTER_OUT_OR_HOME.search(clause) or _parse_batter_base(clause)
        for clause in _split_clauses(text)
        if not _RUNNER.search(clause)
    )


def advance_runners(occupied_bases: Iterable[int], text: str, batter_name: str) -> Bases:
    """Apply the play in `text` to `occupied_bases`, which are numbered 1 to 3."""
    # A runner is identified by the base occupied before the play.
    base_by_runner = {base: base for base in occupied_bases}
    runner_by_name = {batter_name: _BATTER}

    for clause in _split_clauses(text):
        if match := _RUNNER.search(clause):
            # A runner who moves twice is named the second time by the base reached in between.
            runner = runner_by_name.setdefault(match[2], _BASE_NUMBERS[match[1]])
            if "出局" in clause or "回本壘" in clause:
                base_by_runner.pop(runner, None)
            elif advance := _ADVANCE.search(clause):
                base_by_runner[runner] = _BASE_NUMBERS[advance[1]]
        elif _BATTER_OUT_OR_HOME.search(clause):
            base_by_runner.pop(_BATTER, None)
        elif batter_base := _parse_batter_base(clause):
            base_by_runner[_BATTER] = batter_base

    bases = set(base_by_runner.values())
    return Bases(first=1 in bases, second=2 in bases, third=3 in bases)


def _split_clauses(text: str) -> list[str]:
    return _PARENTHESIZED_NOTE.sub("", text).split("。")


def _parse_batter_base(clause: str) -> int | None:
    if match := _ADVANCE.search(clause) or _BASE_HIT.search(clause):
        return _BASE_NUMBERS[match[1]]
    return 1 if "安打" in clause or "上壘" in clause else None
