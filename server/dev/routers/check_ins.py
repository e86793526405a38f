from fastapi import APIRouter
from sqlmodel import col, select

from homestand.core.clock import get_taipei_date
from homestand.core.dependencies import CurrentTime, Session
from homestand.games.models import Game, Venue
from homestand.league.codes import GameStatus

router = APIRouter()


@router.get("/venues")
async def list_todays_venues(session: Session, now: CurrentTime) -> list[Venue]:
    """Return the venues of today's games with their coordinates, a live game's first."""
    statement = select(Venue).join(Game).where(Game.date == get_taipei_date(now))
    return list(
        await session.exec(statement.order_by(col(Game.status) != GameStatus.LIVE, Game.id))
    )
