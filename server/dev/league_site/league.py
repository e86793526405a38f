"""The site's state: its games, simulated and replayed, and its failure mode."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import cached_property
from pathlib import Path

from dev.league_site.replay.game import ReplayedGame, load_saved_responses
from dev.league_site.schedule import REGULAR_SEASON
from dev.league_site.season.current_season import create_current_season
from dev.league_site.season.past_season import create_past_season
from dev.league_site.season.playback import GameStatus
from dev.league_site.season.simulated_game import SimulatedGame
from dev.league_site.season.standings import Standing, calculate_standings
from dev.league_site.wire.fields import Row
from dev.league_site.wire.game import GameTables, build_game_detail, build_game_tables
from homestand.core.clock import Clock

FULL_YEAR = 0
SECOND_HALF = 2

Game = SimulatedGame | ReplayedGame


class SiteState(StrEnum):
    OK = auto()
    DOWN = auto()
    BLOCKED = auto()
    SLOW = auto()
    TRUNCATED = auto()
    REDESIGNED = auto()


class League:
    def __init__(
        self,
        clock: Clock,
        opening_day: date,
        pitch_interval: timedelta,
        replay_paths: Sequence[Path],
    ) -> None:
        now = clock.now().replace(microsecond=0)
        self.clock = clock
        self.site_state = SiteState.OK
        self.year = opening_day.year
        self.current_games, self.featured = create_current_season(opening_day, now, pitch_interval)
        self.replayed_games = [
            ReplayedGame(response, now, pitch_interval)
            for response in load_saved_responses(replay_paths)
        ]

    @cached_property
    def _past_games(self) -> list[SimulatedGame]:
        return create_past_season(self.year - 1)

    def _list_simulated_games(self, year: int) -> list[SimulatedGame]:
        if year == self.year:
            return list(self.current_games.values())
        return self._past_games if year == self.year - 1 else []

    def get_games_by_number(self, year: int, kind: str) -> dict[int, Game]:
        """A replayed game replaces a simulated one that has the same id."""
        games: list[Game] = [*self._list_simulated_games(year), *self.replayed_games]
        return {
            game.scheduled.number: game
            for game in games
            if (game.scheduled.year, game.scheduled.kind) == (year, kind)
        }

    def replace_game(self, game: SimulatedGame) -> None:
        self.current_games[game.scheduled.id] = game

    def get_standings(self, year: int, period: int) -> list[Standing]:
        """`period` is a half, or `FULL_YEAR`. Replayed games do not count."""
        snapshots = (
            game.get_snapshot(self.clock.now())
            for game in self._list_simulated_games(year)
            if game.scheduled.kind == REGULAR_SEASON and period in (FULL_YEAR, game.scheduled.half)
        )
        return calculate_standings(
            snapshot for snapshot in snapshots if snapshot.status is GameStatus.FINAL
        )


def build_detail(game: Game, now: datetime) -> Row:
    if isinstance(game, ReplayedGame):
        return game.build_detail(now)
    return build_game_detail(game.get_snapshot(now))


def build_tables(game: Game, now: datetime) -> GameTables:
    if isinstance(game, ReplayedGame):
        return game.build_tables(now)
    return build_game_tables(game.get_snapshot(now))
