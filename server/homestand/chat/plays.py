"""The scoring plays that a game room shows between its messages."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.models import TimelinePlay
from homestand.chat.schemas import TimelinePlayResponse
from homestand.games.schemas import ScoringPlay
from homestand.games.updates import GameUpdate
from homestand.league.codes import GameStatus
from homestand.league.types import LogEvent


async def record_timeline_plays(
    session: AsyncSession, *, update: GameUpdate, now: datetime
) -> None:
    """Apply the changes of the game's log. A revised play keeps its position in the timeline."""
    is_backfill = update.previous.status is GameStatus.FINAL and not update.previous_events
    previous_events = _index_scoring_events(update.previous_events)
    events = _index_scoring_events(update.events)
    if is_backfill or events == previous_events:
        return

    game_id = update.game.id
    await session.exec(
        delete(TimelinePlay).where(
            col(TimelinePlay.game_id) == game_id,
            col(TimelinePlay.event_number).not_in(list(events)),
        )
    )
    changed_rows = [
        {"game_id": game_id, "event_number": event_number, "event": event, "created_at": now}
        for event_number, event in events.items()
        if event != previous_events.get(event_number)
    ]
    if changed_rows:
        statement = insert(TimelinePlay).values(changed_rows)
        await session.exec(
            statement.on_conflict_do_update(
                index_elements=["game_id", "event_number"], set_={"event": statement.excluded.event}
            )
        )


async def list_timeline_plays(session: AsyncSession, *, game_id: str) -> list[TimelinePlayResponse]:
    statement = select(TimelinePlay).where(TimelinePlay.game_id == game_id)
    return [
        TimelinePlayResponse(
            event_number=row.event_number,
            play=ScoringPlay.model_validate(row.event),
            away_score=row.event.away_score,
            home_score=row.event.home_score,
            created_at=row.created_at,
        )
        for row in await session.exec(statement.order_by(TimelinePlay.event_number))
    ]


def _index_scoring_events(events: Iterable[LogEvent]) -> dict[str, LogEvent]:
    return {event.event_number: event for event in events if event.runs_scored > 0}
