"""One API process's copy of what every fan in a room requests at the same moment."""

from dataclasses import dataclass
from datetime import datetime

from homestand.chat.plays import list_timeline_plays
from homestand.chat.previews import GameRooms, load_game_rooms
from homestand.chat.schemas import TimelinePlayResponse
from homestand.core.database import Database
from homestand.core.snapshots import LoadingCache
from homestand.games.models import Game
from homestand.games.service import get_game
from homestand.games.snapshots import GameSnapshots

MAX_CACHED_GAME_VERSIONS = 50


@dataclass(frozen=True)
class GameWithPlays:
    game: Game
    plays: list[TimelinePlayResponse]


class ChatCache:
    """Needs no invalidation, because each key changes together with its value."""

    def __init__(self, database: Database, game_snapshots: GameSnapshots) -> None:
        self._database = database
        self._game_snapshots = game_snapshots
        self._games = LoadingCache(self._load_game, max_size=MAX_CACHED_GAME_VERSIONS)
        self._game_rooms = LoadingCache(self._load_game_rooms, max_size=1)

    async def get_game_with_plays(self, game_id: str) -> GameWithPlays:
        """The result is never older than the score that this process serves."""
        resources = await self._game_snapshots.games.get(game_id)
        return await self._games.get((game_id, resources.detail.version))

    async def get_game_rooms(self, now: datetime) -> GameRooms:
        """The requests of one second share a load."""
        return await self._game_rooms.get(now.replace(microsecond=0))

    async def _load_game(self, key: tuple[str, str]) -> GameWithPlays:
        game_id, _version = key
        async with self._database.begin() as session:
            return GameWithPlays(
                game=await get_game(session, game_id=game_id),
                plays=await list_timeline_plays(session, game_id=game_id),
            )

    async def _load_game_rooms(self, now: datetime) -> GameRooms:
        async with self._database.begin() as session:
            return await load_game_rooms(session, now=now)
