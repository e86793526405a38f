from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.check_ins.achievements import list_unlocked_codes
from homestand.check_ins.attendance import Attendance
from homestand.check_ins.models import CheckIn
from homestand.check_ins.rules import get_open_date, validate_position
from homestand.check_ins.schemas import CheckInRequest, CheckInResult
from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import Game, ThemeDay, Venue
from homestand.games.service import get_game


async def create_check_in(
    session: AsyncSession, *, user: User, request: CheckInRequest, now: datetime
) -> CheckInResult:
    game = await get_game(session, game_id=request.game_id)
    game_date = get_open_date(game, now=now)
    validate_position(request.position, await session.get_one(Venue, game_date.venue_id))

    statement = insert(CheckIn).values(
        user_id=user.id,
        game_id=game.id,
        date=game_date.date,
        venue_id=game_date.venue_id,
        supported_team_id=user.favorite_team_id,
        latitude=request.position.latitude,
        longitude=request.position.longitude,
        checked_in_at=now,
    )
    inserted = await session.exec(
        statement.on_conflict_do_nothing().returning(col(CheckIn.game_id))
    )
    if inserted.first() is None:
        raise ApiError(ErrorCode.ALREADY_CHECKED_IN, f"a check-in for game_id={game.id} exists")

    history = await load_history(session, user_id=user.id)
    earlier_codes = list_unlocked_codes([item for item in history if item.game.id != game.id])
    return CheckInResult(
        season_check_in_count=sum(item.game.season == game.season for item in history),
        unlocked_achievements=[
            code for code in list_unlocked_codes(history) if code not in earlier_codes
        ],
    )


async def list_checked_in_game_ids(
    session: AsyncSession, *, user_id: UUID, season: int
) -> list[str]:
    statement = (
        select(CheckIn.game_id).join(Game).where(CheckIn.user_id == user_id, Game.season == season)
    )
    return list(await session.exec(statement))


async def load_history(session: AsyncSession, *, user_id: UUID) -> list[Attendance]:
    season_game = aliased(Game)
    opening_day = select(func.min(season_game.date)).where(season_game.season == Game.season)
    is_theme_day = exists().where(
        col(ThemeDay.date) == CheckIn.date, col(ThemeDay.team_id) == Game.home_team_id
    )
    statement = (
        select(CheckIn, Game, is_theme_day, col(CheckIn.date) <= opening_day.scalar_subquery())
        .join_from(CheckIn, Game)
        .where(CheckIn.user_id == user_id)
        .order_by(col(CheckIn.checked_in_at))
    )
    return [Attendance(*row) for row in await session.exec(statement)]
