"""How current the stored league data is."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.notifications import send_notification
from homestand.core.schemas import Schema
from homestand.games.channels import SOURCE_CHANGED_CHANNEL
from homestand.games.models import Game, LeagueSource
from homestand.league.codes import GameStatus
from homestand.league.errors import LeagueBlockedError, LeagueError

# These ages detect a worker that has stopped, and so records no failure.
MAX_LIVE_READ_AGE = timedelta(seconds=60)
MAX_IDLE_READ_AGE = timedelta(minutes=30)


class SourceState(StrEnum):
    OK = "ok"
    STALE = "stale"
    BLOCKED = "blocked"


class SourceStatus(Schema):
    """`read_at` is the last successful read of the league, whether or not anything had changed."""

    state: SourceState
    read_at: datetime | None


@dataclass(frozen=True, slots=True)
class LastRead:
    succeeded_at: datetime | None
    has_failed_since: bool
    max_age: timedelta

    def is_stale_at(self, now: datetime) -> bool:
        if self.succeeded_at is None or self.has_failed_since:
            return True
        return now - self.succeeded_at > self.max_age


@dataclass(frozen=True, slots=True)
class SourceReads:
    """A live game is judged by its own reads, so that other games cannot hide its failure."""

    site_read: LastRead
    live_game_reads: Mapping[str, LastRead]
    blocked_until: datetime | None

    def get_game_status(self, game_id: str, now: datetime) -> SourceStatus:
        return self._build_status(self.live_game_reads.get(game_id, self.site_read), now)

    def get_overall_status(self, now: datetime) -> SourceStatus:
        stale_reads = (read for read in self.live_game_reads.values() if read.is_stale_at(now))
        return self._build_status(next(stale_reads, self.site_read), now)

    def _build_status(self, read: LastRead, now: datetime) -> SourceStatus:
        state = SourceState.STALE if read.is_stale_at(now) else SourceState.OK
        if self.blocked_until and now < self.blocked_until:
            state = SourceState.BLOCKED
        return SourceStatus(state=state, read_at=read.succeeded_at)


async def load_source_reads(session: AsyncSession) -> SourceReads:
    source = (await session.exec(select(LeagueSource))).first() or LeagueSource()
    live_games = await session.exec(
        select(Game.id, Game.read_at, Game.has_read_failed)
        .where(Game.status == GameStatus.LIVE)
        .order_by("read_at")
    )
    return SourceReads(
        site_read=LastRead(source.read_at, source.has_read_failed, MAX_IDLE_READ_AGE),
        live_game_reads={
            game_id: LastRead(read_at, has_read_failed, MAX_LIVE_READ_AGE)
            for game_id, read_at, has_read_failed in live_games
        },
        blocked_until=source.blocked_until,
    )


async def record_source_success(session: AsyncSession, *, now: datetime) -> None:
    await _update_source(session, read_at=now, has_read_failed=False, blocked_until=None)


async def record_source_failure(session: AsyncSession, *, error: LeagueError) -> None:
    blocked_until = error.retry_at if isinstance(error, LeagueBlockedError) else None
    await _update_source(session, has_read_failed=True, blocked_until=blocked_until)


async def _update_source(session: AsyncSession, **values: object) -> None:
    statement = insert(LeagueSource).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))
    await send_notification(session, channel=SOURCE_CHANGED_CHANNEL)
