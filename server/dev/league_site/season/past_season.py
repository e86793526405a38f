"""A complete season, with its playoff and Taiwan Series."""

from datetime import date, timedelta
from itertools import chain, count, islice
from typing import NamedTuple

from dev.league_site.baseball.clubs import HOME_BALLPARKS, Club
from dev.league_site.baseball.plays import Side
from dev.league_site.schedule import (
    ROUNDS_PER_SEASON,
    ScheduledGame,
    create_rounds,
    get_default_start,
)
from dev.league_site.season.playback import REAL_PITCH_INTERVAL, Playback
from dev.league_site.season.simulated_game import SimulatedGame
from dev.league_site.season.standings import calculate_standings

# With this seed each half has a sole winner and the Taiwan Series leaves a game unplayed.
SEED = "past-4"
GAME_WEEKDAYS = (1, 2, 4, 5, 6)
# An unneeded game's playback never starts.
UNPLAYED_GAME_DELAY = timedelta(days=365_000)


class SeriesFormat(NamedTuple):
    """`hosts` has one character a game: H where the higher seed is at home, A where it is away."""

    kind: str
    required_win_count: int
    hosts: str
    october_days: tuple[int, ...]


PLAYOFF = SeriesFormat("E", 3, "HAHHA", (9, 10, 11, 12, 13))
TAIWAN_SERIES = SeriesFormat("C", 4, "HHAAAHH", (17, 18, 20, 21, 22, 24, 25))


def _create_finished_game(scheduled: ScheduledGame) -> SimulatedGame:
    return SimulatedGame(scheduled, Playback(scheduled.starts_at, REAL_PITCH_INTERVAL))


def _play_series(
    year: int, series: SeriesFormat, higher_seed: Club, lower_seed: Club, credited_win_count: int
) -> tuple[list[SimulatedGame], Club]:
    """Return the games and the winner. As on the real site, unneeded games stay scheduled."""
    win_counts = {higher_seed: credited_win_count, lower_seed: 0}
    games = []
    for index in range(2 * series.required_win_count - 1 - credited_win_count):
        is_home = series.hosts[index] == "H"
        away, home = (lower_seed, higher_seed) if is_home else (higher_seed, lower_seed)
        day = date(year, 10, series.october_days[index])
        scheduled = ScheduledGame(
            year=year,
            kind=series.kind,
            number=index + 1,
            half=0,
            away=away,
            home=home,
            ballpark=HOME_BALLPARKS[home],
            day=day,
            starts_at=get_default_start(day),
            seed=f"{SEED}-{series.kind}-{index}",
            round_index=index,
            is_if_necessary=index + credited_win_count >= series.required_win_count,
        )
        if series.required_win_count in win_counts.values():
            playback = Playback(scheduled.starts_at + UNPLAYED_GAME_DELAY, REAL_PITCH_INTERVAL)
            games.append(SimulatedGame(scheduled, playback))
            continue
        game = _create_finished_game(scheduled)
        box_score = game.final_snapshot.box_score
        win_counts[home if box_score[Side.HOME].score > box_score[Side.AWAY].score else away] += 1
        games.append(game)
    return games, max(win_counts, key=lambda club: win_counts[club])


def _rank_clubs(games: list[SimulatedGame], halves: tuple[int, ...]) -> list[Club]:
    finals = (game.final_snapshot for game in games if game.scheduled.half in halves)
    return [standing.club for standing in calculate_standings(finals)]


def _play_postseason(year: int, games: list[SimulatedGame]) -> list[SimulatedGame]:
    half_winners = {_rank_clubs(games, (half,))[0] for half in (1, 2)}
    seeds = sorted(_rank_clubs(games, (1, 2)), key=lambda club: club not in half_winners)
    # The credited win goes to a winner of both halves, or else to the half winner in the playoff.
    playoff_credit, final_credit = (0, 1) if len(half_winners) == 1 else (1, 0)
    playoff_games, challenger = _play_series(year, PLAYOFF, seeds[1], seeds[2], playoff_credit)
    final_games, _ = _play_series(year, TAIWAN_SERIES, seeds[0], challenger, final_credit)
    return playoff_games + final_games


def create_past_season(year: int) -> list[SimulatedGame]:
    days = (date(year, 4, 1) + timedelta(days=offset) for offset in count())
    game_days = (day for day in days if day.weekday() in GAME_WEEKDAYS)
    rounds = create_rounds(year, SEED, list(islice(game_days, ROUNDS_PER_SEASON)))
    games = [_create_finished_game(scheduled) for scheduled in chain.from_iterable(rounds)]
    return games + _play_postseason(year, games)
