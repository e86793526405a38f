"""Test logins whose diaries refer to the simulated league's final games."""

import asyncio
from datetime import date, timedelta
from functools import cache
from itertools import cycle
from random import Random
from uuid import uuid4

from sqlmodel import col, or_, select

from dev.personas import DRAGONS_TEAM_ID, PersonaContext, seed_fan
from dev.personas.check_ins import seed_check_ins
from dev.personas.diary_texts import AWAY_SEATS, COMPANIONS, HOME_SEATS, NOTES_BY_RESULT
from dev.personas.subscriptions import seed_subscription
from dev.sample_photos import SCENES
from dev.sample_photos.souvenirs import draw_ticket
from dev.seeds.photos import seed_photo
from homestand.diary.batch import FREE_ENTRY_LIMIT, FREE_PHOTO_ENTRY_LIMIT
from homestand.diary.models import Diary, DiaryEntry
from homestand.games.models import Game
from homestand.games.teams import CLUBS_BY_TEAM_ID
from homestand.league.codes import GameStatus
from homestand.media.images import EncodedPhoto, encode_photo

PHOTO_SIZE = (1200, 900)
# The sign of the run difference of each game attended, newest first.
RESULT_PATTERN = (1, 1, -1, 1, 1, -1, 1, -1, 1, 1, -1)
TIE_INDEX = 4
ALBUMS = (
    ("dusk", "crowd", "fireworks", "baseball", "night", "day"),
    ("day", "baseball"),
    ("night",),
    ("crowd", "night", "fireworks"),
    ("dusk",),
    ("baseball", "day", "crowd"),
)


async def seed_season_fan(context: PersonaContext) -> None:
    await seed_fan(context)
    await seed_subscription(context)
    await seed_diary_entries(context, entry_count=32, photo_entry_count=18)
    await seed_check_ins(context, check_in_count=12)


async def seed_full_diary_fan(context: PersonaContext) -> None:
    await seed_fan(context)
    await seed_diary_entries(
        context, entry_count=FREE_ENTRY_LIMIT, photo_entry_count=FREE_PHOTO_ENTRY_LIMIT
    )


async def seed_diary_entries(
    context: PersonaContext, *, entry_count: int, photo_entry_count: int = 0
) -> None:
    """Fill an empty diary with Dragons games. The newest `photo_entry_count` get photos."""
    diary = Diary(user_id=context.user.id)
    notes = {result: cycle(texts) for result, texts in NOTES_BY_RESULT.items()}
    for index, game in enumerate(await _select_games(context, entry_count)):
        seats = HOME_SEATS if game.home_team_id == DRAGONS_TEAM_ID else AWAY_SEATS
        entry = DiaryEntry(
            user_id=context.user.id,
            id=uuid4(),
            game_id=game.id,
            attended_on=game.date,
            supported_team_id=DRAGONS_TEAM_ID,
            seat=seats[index % len(seats)],
            spend_twd=Random(index).randrange(550, 1900, 10),
            companions=COMPANIONS[index % len(COMPANIONS)],
            note=next(notes[_classify_result(game)]),
            created_at=game.start_time,
            updated_at=game.start_time,
            revision=diary.increment_revision(),
        )
        if index < photo_entry_count:
            await _seed_entry_photos(context, entry, game, index)
        context.session.add(entry)
    context.session.add(diary)


async def _select_games(context: PersonaContext, count: int) -> list[Game]:
    """Return `count` past games, newest first, spread over all seasons and mostly won."""
    statement = select(Game).where(
        Game.status == GameStatus.FINAL,
        Game.start_time < context.now - timedelta(days=1),
        or_(Game.home_team_id == DRAGONS_TEAM_ID, Game.away_team_id == DRAGONS_TEAM_ID),
    )
    games = list(await context.session.exec(statement.order_by(col(Game.start_time).desc())))
    if len(games) < count:
        raise ValueError(f"count={count} exceeds the {len(games)} final Dragons games")
    group_size = min(len(games) // count, 5)
    return [
        _select_game(games[index * group_size : (index + 1) * group_size], index)
        for index in range(count)
    ]


def _select_game(candidates: list[Game], index: int) -> Game:
    """Prefer the result that the pattern has at `index`, and then a home game."""
    expected_sign = 0 if index == TIE_INDEX else RESULT_PATTERN[index % len(RESULT_PATTERN)]

    def rank_game(game: Game) -> tuple[bool, bool]:
        sign = max(-1, min(1, _get_run_difference(game)))
        return sign == expected_sign, game.home_team_id == DRAGONS_TEAM_ID

    return max(candidates, key=rank_game)


def _get_run_difference(game: Game) -> int:
    home_difference = game.home_score - game.away_score
    return home_difference if game.home_team_id == DRAGONS_TEAM_ID else -home_difference


def _classify_result(game: Game) -> str:
    difference = _get_run_difference(game)
    if difference == 0:
        return "tie"
    margin = "large" if abs(difference) > 3 else "close"
    return f"{margin}_win" if difference > 0 else f"{margin}_loss"


async def _seed_entry_photos(
    context: PersonaContext, entry: DiaryEntry, game: Game, index: int
) -> None:
    session, storage, user_id = context.session, context.adapters.storage, context.user.id
    if index % 3 == 0:
        ticket = await asyncio.to_thread(
            _encode_ticket, game.away_team_id, game.home_team_id, game.date, game.number
        )
        entry.ticket_photo_key = await seed_photo(session, storage, user_id=user_id, photo=ticket)
    for scene_name in ALBUMS[index % len(ALBUMS)]:
        scene = await asyncio.to_thread(_encode_scene, scene_name)
        entry.photo_keys.append(await seed_photo(session, storage, user_id=user_id, photo=scene))


@cache
def _encode_scene(name: str) -> EncodedPhoto:
    return encode_photo(SCENES[name]().resize(PHOTO_SIZE))


@cache
def _encode_ticket(
    away_team_id: str, home_team_id: str, game_date: date, game_number: int
) -> EncodedPhoto:
    away_name = CLUBS_BY_TEAM_ID[away_team_id].short_name_en
    home_name = CLUBS_BY_TEAM_ID[home_team_id].short_name_en
    ticket = draw_ticket(away_name, home_name, game_date, game_number=game_number)
    return encode_photo(ticket.resize(PHOTO_SIZE))
