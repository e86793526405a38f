import re
from dataclasses import dataclass
from typing import Self

from homestand.league.codes import GameKind

GAME_ID_PATTERN = r"^([0-9]{4})-([A-Z])-([1-9][0-9]{0,3})$"


@dataclass(frozen=True, slots=True, order=True)
class GameId:
    """`str(game_id)` is `<season>-<kind>-<number>`. A game keeps its id when its date changes."""

    season: int
    kind: GameKind
    number: int

    def __str__(self) -> str:
        return f"{self.season}-{self.kind}-{self.number}"

    @classmethod
    def parse(cls, text: str) -> Self:
        """Raise `ValueError` unless `text` is a game id of a known kind."""
        match = re.fullmatch(GAME_ID_PATTERN, text)
        if match is None:
            raise ValueError(f"game id {text!r} does not match <season>-<kind>-<number>")
        return cls(int(match[1]), GameKind(match[2]), int(match[3]))
