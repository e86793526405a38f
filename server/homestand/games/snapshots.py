"""One API process's snapshots of the games, kept current by notifications."""

from datetime import date

from homestand.core.database import Database
from homestand.core.notifications import NotificationListener
from homestand.core.snapshots import LoadingCache, Snapshot, build_snapshot
from homestand.core.sockets import SocketServer
from homestand.games import channels, detail, service
from homestand.games.detail import GameResources
from homestand.games.schemas import GameUpdatedEvent
from homestand.games.source import SourceReads, load_source_reads

GAME_UPDATED_EVENT = "game:updated"
# A finished game takes about 150 KB, and a season about 130 KB.
MAX_CACHED_GAMES = 200
MAX_CACHED_SEASONS = 20


class GameSnapshots:
    def __init__(self, database: Database, socket_server: SocketServer) -> None:
        self._database = database
        self._socket_server = socket_server
        self.today = LoadingCache(self._load_today, max_size=1)
        self.seasons = LoadingCache(self._load_seasons, max_size=1)
        self.schedules = LoadingCache(self._load_schedule, max_size=MAX_CACHED_SEASONS)
        self.games = LoadingCache(self._load_game, max_size=MAX_CACHED_GAMES)
        self.pitch_data = LoadingCache(self._load_pitch_data, max_size=MAX_CACHED_GAMES)
        self._source_reads = LoadingCache(self._load_source_reads, max_size=1)

    def subscribe(self, listener: NotificationListener) -> None:
        listener.add_handler(channels.GAME_UPDATED_CHANNEL, self._publish_game_update)
        listener.add_handler(channels.GAME_BACKFILLED_CHANNEL, self._invalidate_after_backfill)
        listener.add_handler(channels.SCHEDULE_CHANGED_CHANNEL, self.invalidate_all)
        listener.add_handler(channels.SOURCE_CHANGED_CHANNEL, self._invalidate_source_reads)
        listener.add_reconnect_handler(self.invalidate_all)

    async def get_source_reads(self) -> SourceReads:
        return await self._source_reads.get(None)

    async def _publish_game_update(self, game_id: str) -> None:
        self.games.invalidate(game_id)
        self.pitch_data.invalidate(game_id)
        self.today.clear()
        self.schedules.clear()
        # Every client that receives the event requests the game, so it is loaded first.
        await self.games.get(game_id)
        await self._socket_server.emit_event(GAME_UPDATED_EVENT, GameUpdatedEvent(game_id=game_id))

    async def _invalidate_after_backfill(self, game_id: str) -> None:
        # The game's box score counts toward the batting averages in every later lineup.
        self.games.clear()
        self.pitch_data.invalidate(game_id)

    async def _invalidate_source_reads(self, _payload: str) -> None:
        self._source_reads.clear()

    async def invalidate_all(self, _payload: str = "") -> None:
        self.today.clear()
        self.seasons.clear()
        self.schedules.clear()
        self.games.clear()
        self.pitch_data.clear()
        self._source_reads.clear()

    async def _load_today(self, today: date) -> Snapshot:
        async with self._database.begin() as session:
            return build_snapshot(await service.load_today(session, today=today))

    async def _load_seasons(self, today: date) -> Snapshot:
        async with self._database.begin() as session:
            return build_snapshot(await service.load_seasons(session, today=today))

    async def _load_schedule(self, season: int) -> Snapshot:
        async with self._database.begin() as session:
            return build_snapshot(await service.load_schedule(session, season=season))

    async def _load_game(self, game_id: str) -> GameResources:
        async with self._database.begin() as session:
            return await detail.load_game_resources(session, game_id=game_id)

    async def _load_pitch_data(self, game_id: str) -> Snapshot:
        async with self._database.begin() as session:
            return await detail.load_pitch_data(session, game_id=game_id)

    async def _load_source_reads(self, _key: None) -> SourceReads:
        async with self._database.begin() as session:
            return await load_source_reads(session)
