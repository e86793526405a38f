"""Plays a game under the league's rules, from its start or from any list of earlier plays."""

from collections.abc import Mapping, Sequence
from random import Random

from dev.league_site.baseball.outcomes import draw_play
from dev.league_site.baseball.plays import (
    BATTERS_BOX,
    HOME_PLATE,
    OUT,
    PLATE_APPEARANCE_OUTCOMES,
    Advance,
    Outcome,
    Play,
    Runner,
    Side,
    Situation,
)
from dev.league_site.baseball.rosters import Lineup
from dev.league_site.baseball.substitutions import TeamState, draw_substitution

REGULATION_INNING_COUNT = 9
REGULAR_SEASON_MAX_INNINGS = 12
LINEUP_SIZE = 9


class GameEngine:
    def __init__(
        self,
        rng: Random,
        lineups: Mapping[Side, Lineup],
        *,
        is_postseason: bool,
        earlier_plays: Sequence[Play] = (),
    ) -> None:
        self.plays: list[Play] = []
        self.side = Side.AWAY
        self.is_over = False
        self._rng = rng
        self._is_postseason = is_postseason
        self._batting_team = TeamState(lineups[Side.AWAY])
        self._fielding_team = TeamState(lineups[Side.HOME])
        self._inning = 1
        self._reset_half_inning()
        for play in earlier_plays:
            self._apply_play(play)

    def play_to_end(self) -> None:
        while not self.is_over:
            self._apply_play(self._draw_next_play())

    def score_runs(self, run_count: int) -> None:
        """Play until the batting side has scored exactly `run_count` more runs."""
        remaining_count = run_count
        while remaining_count and not self.is_over:
            play = self._draw_next_play()
            if play.run_count <= remaining_count and self._outs + play.out_count < 3:
                self._apply_play(play)
                remaining_count -= play.run_count

    def finish_half_inning(self) -> None:
        """Play to the third out with no further run."""
        side = self.side
        while self.side is side and not self.is_over:
            play = self._draw_next_play()
            if play.run_count == 0:
                self._apply_play(play)

    def _reset_half_inning(self) -> None:
        self._outs = 0
        self._bases: dict[int, Runner] = {}
        self._batter_number = 1
        self._batter_pitches = ""

    def _get_situation(self, slot: int) -> Situation:
        return Situation(
            self._inning,
            self.side,
            self._batter_number,
            slot,
            self._batting_team.batters[slot - 1],
            self._fielding_team.pitcher,
            self._outs,
            self._bases,
        )

    def _get_walk_off_run_count(self) -> int | None:
        if self._inning < REGULATION_INNING_COUNT or self.side is Side.AWAY:
            return None
        return self._fielding_team.score - self._batting_team.score + 1

    def _draw_next_play(self) -> Play:
        situation = self._get_situation(self._batting_team.slot)
        if not self._batter_pitches:
            teams = (self._batting_team, self._fielding_team)
            if substitution := draw_substitution(self._rng, situation, *teams):
                return substitution
        has_tiebreak = self._inning > REGULATION_INNING_COUNT and not self._is_postseason
        if has_tiebreak and self._batter_number == 1:
            return self._create_tiebreak_play()
        return draw_play(self._rng, situation, self._batter_pitches, self._get_walk_off_run_count())

    def _create_tiebreak_play(self) -> Play:
        previous_slot = self._batting_team.slot - 1 or LINEUP_SIZE
        situation = self._get_situation(previous_slot)
        runner = Runner(situation.batter, previous_slot, situation.pitcher, is_earned=False)
        return Play(situation, Outcome.TIEBREAK_RUNNER, advances=[Advance(runner, BATTERS_BOX, 2)])

    def _apply_play(self, play: Play) -> None:
        self.plays.append(play)
        self._outs += play.out_count
        self._batter_pitches += play.pitches
        self._batting_team.score += play.run_count
        self._fielding_team.pitcher_run_count += play.run_count
        self._fielding_team.pitcher_pitch_count += len(play.pitches)
        self._move_runners(play.advances)
        self._update_matchup(play)
        walk_off_run_count = self._get_walk_off_run_count()
        if walk_off_run_count is not None and walk_off_run_count <= 0:
            self.is_over = True
        elif self._outs == 3:
            self._end_half_inning()

    def _move_runners(self, advances: Sequence[Advance]) -> None:
        # Copied because the previous play's situation holds the old dictionary.
        self._bases = dict(self._bases)
        for runner, from_base, to_base in advances:
            self._bases.pop(from_base, None)
            if to_base not in (OUT, HOME_PLATE):
                self._bases[to_base] = runner

    def _update_matchup(self, play: Play) -> None:
        if play.outcome in PLATE_APPEARANCE_OUTCOMES:
            self._batting_team.slot = self._batting_team.slot % LINEUP_SIZE + 1
            self._batter_number += 1
            self._batter_pitches = ""
        elif play.outcome is Outcome.TIEBREAK_RUNNER:
            self._batter_number += 1
        elif play.outcome is Outcome.PITCHING_CHANGE:
            self._fielding_team.change_pitcher(play.situation.pitcher)
        elif play.outcome is Outcome.PINCH_HITTER:
            self._batting_team.change_batter(play.situation.batter)
        elif play.outcome is Outcome.POSITION_CHANGE and play.replaced_player:
            del self._fielding_team.pending_positions[play.replaced_player]

    def _end_half_inning(self) -> None:
        has_batting_team_lost = self._batting_team.score < self._fielding_team.score
        is_at_inning_limit = (
            self.side is Side.HOME
            and self._inning == REGULAR_SEASON_MAX_INNINGS
            and not self._is_postseason
        )
        if is_at_inning_limit or (
            self._inning >= REGULATION_INNING_COUNT and has_batting_team_lost
        ):
            self.is_over = True
            return
        if self.side is Side.AWAY:
            self.side = Side.HOME
        else:
            self.side = Side.AWAY
            self._inning += 1
        self._batting_team, self._fielding_team = self._fielding_team, self._batting_team
        self._reset_half_inning()
