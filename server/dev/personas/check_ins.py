"""Check-ins for a test login."""

from sqlmodel import col, select

from dev.personas import PersonaContext
from homestand.check_ins.models import CheckIn
from homestand.diary.models import DiaryEntry
from homestand.games.models import Game, Venue


async def seed_check_ins(context: PersonaContext, *, check_in_count: int) -> None:
    """Check the user in at the games of their newest `check_in_count` diary entries."""
    statement = (
        select(Game, Venue)
        .join_from(Game, Venue)
        .join(DiaryEntry, col(DiaryEntry.game_id) == Game.id)
        .where(DiaryEntry.user_id == context.user.id)
        .order_by(col(Game.date).desc())
        .limit(check_in_count)
    )
    context.session.add_all(
        CheckIn(
            user_id=context.user.id,
            game_id=game.id,
            date=game.date,
            venue_id=venue.id,
            supported_team_id=context.user.favorite_team_id,
            latitude=venue.latitude,
            longitude=venue.longitude,
            checked_in_at=game.start_time,
        )
        for game, venue in await context.session.exec(statement)
        if venue.latitude is not None and venue.longitude is not None
    )
