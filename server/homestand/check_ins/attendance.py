"""What a check-in says about the game that the fan saw."""

from dataclasses import dataclass
from datetime import datetime

from homestand.check_ins.models import CheckIn
from homestand.games.models import Game
from homestand.league.codes import GameStatus, Half

REGULATION_INNING_COUNT = 9


@dataclass(frozen=True)
class Attendance:
    check_in: CheckIn
    game: Game
    is_theme_day: bool
    is_opening_day: bool

    @property
    def is_away_game(self) -> bool:
        return self.check_in.supported_team_id == self.game.away_team_id

    @property
    def is_home_game(self) -> bool:
        return self.check_in.supported_team_id == self.game.home_team_id

    @property
    def has_result(self) -> bool:
        """A date on which the game was postponed or suspended has no result."""
        return self.game.status is GameStatus.FINAL and self.check_in.date == self.game.date

    @property
    def result_known_at(self) -> datetime:
        return max(self.check_in.checked_in_at, self.game.ended_at or self.game.start_time)

    @property
    def run_difference(self) -> int:
        """Positive for a win of the supported team; zero for a tie, no result or another game."""
        if not self.has_result or not (self.is_home_game or self.is_away_game):
            return 0
        home_difference = self.game.home_score - self.game.away_score
        return home_difference if self.is_home_game else -home_difference

    @property
    def has_extra_innings(self) -> bool:
        last_inning = self.game.situation.inning if self.game.situation else 0
        return self.has_result and last_inning > REGULATION_INNING_COUNT

    @property
    def is_walk_off_win(self) -> bool:
        play = self.game.last_scoring_play
        if play is None or not self.is_home_game or self.run_difference <= 0:
            return False
        # From the ninth on, the home team bats only while it does not lead.
        return play.half is Half.BOTTOM and play.inning >= REGULATION_INNING_COUNT
