"""Controls for the dev panel and end-to-end tests. Every route returns the new state."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, Body, Depends, HTTPException

from dev.league_site.baseball.plays import Side
from dev.league_site.league import SiteState
from dev.league_site.routes.dependencies import CurrentLeague
from dev.league_site.season import live_game
from dev.league_site.season.current_season import FeaturedGameIds
from dev.league_site.season.simulated_game import SimulatedGame

MAX_START_OFFSET_MINUTES = 24 * 60

router = APIRouter(prefix="/controls")


@dataclass(frozen=True)
class ControlState(FeaturedGameIds):
    season: int
    replayed_game_ids: list[str]
    is_delayed: bool
    is_paused: bool
    site_state: SiteState


async def get_live_game(league: CurrentLeague) -> SimulatedGame:
    return league.current_games[league.featured.live_game_id]


LiveGame = Annotated[SimulatedGame, Depends(get_live_game)]


@router.get("")
async def get_state(league: CurrentLeague) -> ControlState:
    playback = (await get_live_game(league)).playback
    return ControlState(
        **asdict(league.featured),
        season=league.year,
        replayed_game_ids=[game.scheduled.id for game in league.replayed_games],
        is_delayed=playback.is_delayed,
        is_paused=playback.is_paused,
        site_state=league.site_state,
    )


@router.post("/score-run")
async def score_run(
    league: CurrentLeague,
    game: LiveGame,
    side: Annotated[Literal["away", "home"], Body(embed=True)],
) -> ControlState:
    """Add exactly one run. This ends a delay and keeps a pause."""
    try:
        league.replace_game(live_game.score_run(game, Side[side.upper()], league.clock.now()))
    except live_game.GameOverError as error:
        raise HTTPException(409, str(error)) from error
    return await get_state(league)


@router.post("/delay")
async def set_delay(
    league: CurrentLeague, game: LiveGame, is_delayed: Annotated[bool, Body(embed=True)]
) -> ControlState:
    """Stop or resume play, with the league's status for a rain delay."""
    league.replace_game(
        live_game.set_playback_flags(
            game, league.clock.now(), is_delayed=is_delayed, is_paused=game.playback.is_paused
        )
    )
    return await get_state(league)


@router.post("/pause")
async def set_pause(
    league: CurrentLeague, game: LiveGame, is_paused: Annotated[bool, Body(embed=True)]
) -> ControlState:
    """Stop or resume the log with no change of status."""
    league.replace_game(
        live_game.set_playback_flags(
            game, league.clock.now(), is_delayed=game.playback.is_delayed, is_paused=is_paused
        )
    )
    return await get_state(league)


@router.post("/end-game")
async def end_game(league: CurrentLeague, game: LiveGame) -> ControlState:
    """End the game at its current score. A level game ends as a 12-inning tie."""
    league.replace_game(live_game.end_game(game, league.clock.now()))
    return await get_state(league)


@router.post("/restart-game")
async def restart_game(league: CurrentLeague, game: LiveGame) -> ControlState:
    """Return the game to its opening moment. This ends a delay and a pause."""
    league.replace_game(live_game.restart_game(game, league.clock.now()))
    return await get_state(league)


@router.post("/start-time")
async def set_start_time(
    league: CurrentLeague,
    minutes_from_now: Annotated[
        float, Body(embed=True, ge=-MAX_START_OFFSET_MINUTES, le=MAX_START_OFFSET_MINUTES)
    ],
) -> ControlState:
    """Move the start of the upcoming game."""
    game = league.current_games[league.featured.upcoming_game_id]
    league.replace_game(game.move_start(league.clock.now() + timedelta(minutes=minutes_from_now)))
    return await get_state(league)


@router.post("/site-state")
async def set_site_state(
    league: CurrentLeague, state: Annotated[SiteState, Body(embed=True)]
) -> ControlState:
    league.site_state = state
    return await get_state(league)
