"""One team's state during a game, and the substitutions that its manager makes."""

from random import Random

from dev.league_site.baseball.plays import Outcome, Play, Situation
from dev.league_site.baseball.rosters import Lineup, Player, Position

# Pitch counts at which a pitcher is replaced: (between innings, during an inning).
STARTER_PITCH_LIMITS = (86, 106)
RELIEVER_PITCH_LIMITS = (9, 30)
RUNS_ALLOWED_LIMIT = 6
MAX_SAVE_LEAD = 3
PINCH_HITTER_RATE = 0.25


class TeamState:
    def __init__(self, lineup: Lineup) -> None:
        self.lineup = lineup
        self.batters = list(lineup.batters)
        self.bench = list(lineup.bench)
        self.bullpen = list(lineup.bullpen)
        self.pitcher = lineup.starter
        self.pitcher_pitch_count = 0
        self.pitcher_run_count = 0
        self.slot = 1
        self.score = 0
        # Pinch hitters who take the field in the next half-inning.
        self.pending_positions: dict[Player, Position] = {}

    def change_pitcher(self, reliever: Player) -> None:
        self.bullpen.remove(reliever)
        self.pitcher = reliever
        self.pitcher_pitch_count = self.pitcher_run_count = 0

    def change_batter(self, pinch_hitter: Player) -> None:
        self.bench.remove(pinch_hitter)
        self.batters[self.slot - 1] = pinch_hitter
        self.pending_positions[pinch_hitter] = self.lineup.positions[self.slot - 1]


def _needs_reliever(team: TeamState, is_inning_start: bool) -> bool:
    limits = STARTER_PITCH_LIMITS if team.pitcher is team.lineup.starter else RELIEVER_PITCH_LIMITS
    pitch_limit = limits[0] if is_inning_start else limits[1]
    return team.pitcher_pitch_count >= pitch_limit or team.pitcher_run_count >= RUNS_ALLOWED_LIMIT


def _choose_reliever(rng: Random, team: TeamState, inning: int, lead: int) -> Player:
    closer, setup_pitcher, *middle_relievers = team.lineup.bullpen
    preferred = closer if inning >= 9 else setup_pitcher
    if inning >= 8 and 0 < lead <= MAX_SAVE_LEAD and preferred in team.bullpen:
        return preferred
    available = [pitcher for pitcher in middle_relievers if pitcher in team.bullpen]
    return rng.choice(available or team.bullpen)


def _can_pinch_hit(team: TeamState, situation: Situation) -> bool:
    return (
        situation.inning >= 7
        and situation.slot >= 7
        and situation.batter in team.lineup.batters
        and team.lineup.positions[situation.slot - 1] is not Position.CATCHER
    )


def draw_substitution(
    rng: Random, situation: Situation, batting_team: TeamState, fielding_team: TeamState
) -> Play | None:
    """Return a substitution to make before the first pitch of a plate appearance, if any."""
    if fielding_team.pending_positions:
        player, position = next(iter(fielding_team.pending_positions.items()))
        return Play(situation, Outcome.POSITION_CHANGE, position=position, replaced_player=player)
    lead = fielding_team.score - batting_team.score
    if fielding_team.bullpen and _needs_reliever(fielding_team, situation.batter_number == 1):
        reliever = _choose_reliever(rng, fielding_team, situation.inning, lead)
        changed = situation._replace(pitcher=reliever)
        return Play(changed, Outcome.PITCHING_CHANGE, replaced_player=situation.pitcher)
    if lead > 0 and _can_pinch_hit(batting_team, situation) and rng.random() < PINCH_HITTER_RATE:
        changed = situation._replace(batter=batting_team.bench[0])
        return Play(changed, Outcome.PINCH_HITTER, replaced_player=situation.batter)
    return None
