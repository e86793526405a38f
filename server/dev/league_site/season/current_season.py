"""The season in progress, arranged around the moment at which the site starts."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from itertools import islice, takewhile

from dev.league_site.baseball.clubs import HOME_BALLPARKS, HUALIEN
from dev.league_site.baseball.plays import count_pitches
from dev.league_site.schedule import (
    FIRST_RUN_ROUND_INDEX,
    ROUNDS_PER_SEASON,
    create_rounds,
    generate_game_days,
)
from dev.league_site.season.live_game import restart_game
from dev.league_site.season.playback import REAL_PITCH_INTERVAL, Playback
from dev.league_site.season.scripts import (
    play_extra_inning_walk_off,
    play_featured_game,
    play_tie,
)
from dev.league_site.season.simulated_game import SimulatedGame
from homestand.core.clock import TAIPEI, get_taipei_date

# With this seed the first half has a sole winner.
SEED = "current-6"
MIN_FUTURE_ROUND_COUNT = 14
MAKE_UP_START_TIME = time(14, 5)
INNINGS_BEFORE_SUSPENSION = 3
TIME_SINCE_FINAL = timedelta(minutes=30)
TIME_TO_UPCOMING_GAME = timedelta(hours=3)


@dataclass(frozen=True)
class FeaturedGameIds:
    live_game_id: str
    upcoming_game_id: str
    final_game_id: str
    untracked_game_id: str
    extra_inning_game_id: str
    tie_game_id: str
    postponed_game_id: str
    suspended_game_id: str


def _round_start_time(moment: datetime) -> datetime:
    return moment.replace(minute=moment.minute - moment.minute % 5, second=0, microsecond=0)


def _make_live(game: SimulatedGame, now: datetime) -> SimulatedGame:
    live = restart_game(game, now)
    starts_at = _round_start_time(now - live.playback.start_pitch_count * REAL_PITCH_INTERVAL)
    return replace(live, scheduled=replace(live.scheduled, starts_at=starts_at))


def _make_final(game: SimulatedGame, now: datetime) -> SimulatedGame:
    starts_at = _round_start_time(now - TIME_SINCE_FINAL - game.pitch_count * REAL_PITCH_INTERVAL)
    return replace(game.move_start(starts_at), playback=Playback(starts_at, REAL_PITCH_INTERVAL))


def _postpone_game(game: SimulatedGame, day: date, pitch_interval: timedelta) -> SimulatedGame:
    starts_at = datetime.combine(day, MAKE_UP_START_TIME, TAIPEI)
    scheduled = replace(
        game.scheduled,
        day=day,
        starts_at=starts_at,
        original_start=game.scheduled.starts_at,
        # Every home ballpark is open to the rain, which the dome is not.
        ballpark=HOME_BALLPARKS[game.scheduled.home],
    )
    return SimulatedGame(scheduled, Playback(starts_at, pitch_interval))


def _suspend_game(game: SimulatedGame, day: date, pitch_interval: timedelta) -> SimulatedGame:
    moved = _postpone_game(game, day, pitch_interval)
    plays = [play for play in moved.plays if play.situation.inning <= INNINGS_BEFORE_SUSPENSION]
    return SimulatedGame(
        replace(moved.scheduled, was_suspended=True),
        replace(moved.playback, start_pitch_count=count_pitches(plays)),
    )


def create_current_season(
    opening_day: date, now: datetime, pitch_interval: timedelta
) -> tuple[dict[str, SimulatedGame], FeaturedGameIds]:
    today = get_taipei_date(now)
    past_days = list(takewhile(lambda day: day < today, generate_game_days(opening_day)))
    today_index = len(past_days)
    if today_index < FIRST_RUN_ROUND_INDEX:
        raise ValueError(f"opening_day={opening_day} is later than get_opening_day({today})")
    # An old development database gets additional rounds instead of an off-season.
    round_count = max(ROUNDS_PER_SEASON, today_index + MIN_FUTURE_ROUND_COUNT)
    days = list(islice(generate_game_days(opening_day), round_count))
    rounds = create_rounds(opening_day.year, SEED, days)

    games = {}
    for round_index, scheduled_games in enumerate(rounds):
        interval = REAL_PITCH_INTERVAL if round_index < today_index else pitch_interval
        for scheduled in scheduled_games:
            games[scheduled.id] = SimulatedGame(scheduled, Playback(scheduled.starts_at, interval))
        # Any of these days may have had a run, and its live game must keep its result.
        if round_index >= FIRST_RUN_ROUND_INDEX:
            featured_id = scheduled_games[0].id
            games[featured_id] = replace(games[featured_id], script=play_featured_game)

    ids = FeaturedGameIds(
        live_game_id=rounds[today_index][0].id,
        upcoming_game_id=rounds[today_index][1].id,
        final_game_id=rounds[today_index][2].id,
        untracked_game_id=rounds[FIRST_RUN_ROUND_INDEX - 1][2].id,
        extra_inning_game_id=rounds[FIRST_RUN_ROUND_INDEX - 2][1].id,
        tie_game_id=rounds[FIRST_RUN_ROUND_INDEX - 3][0].id,
        postponed_game_id=rounds[FIRST_RUN_ROUND_INDEX - 4][0].id,
        suspended_game_id=rounds[FIRST_RUN_ROUND_INDEX - 4][1].id,
    )
    last_day = days[ROUNDS_PER_SEASON - 1]
    untracked = games[ids.untracked_game_id]
    featured_games = (
        _make_live(games[ids.live_game_id], now),
        games[ids.upcoming_game_id].move_start(now + TIME_TO_UPCOMING_GAME),
        _make_final(games[ids.final_game_id], now),
        replace(untracked, scheduled=replace(untracked.scheduled, ballpark=HUALIEN)),
        replace(games[ids.extra_inning_game_id], script=play_extra_inning_walk_off),
        replace(games[ids.tie_game_id], script=play_tie),
        _postpone_game(games[ids.postponed_game_id], last_day + timedelta(days=1), pitch_interval),
        _suspend_game(games[ids.suspended_game_id], last_day + timedelta(days=2), pitch_interval),
    )
    return games | {game.scheduled.id: game for game in featured_games}, ids
