from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.ads.models import Sponsor
from homestand.ads.schemas import NewSponsor, SponsorAd
from homestand.core.clock import get_taipei_date
from homestand.core.errors import ApiError, ErrorCode


async def choose_sponsor_ad(session: AsyncSession, *, now: datetime) -> SponsorAd | None:
    """Choose among the current sponsors with equal probability."""
    last_date = col(Sponsor.last_date)
    is_current = or_(last_date.is_(None), last_date >= get_taipei_date(now))
    statement = select(Sponsor).where(is_current).order_by(func.random()).limit(1)
    sponsor = (await session.exec(statement)).first()
    return SponsorAd.model_validate(sponsor) if sponsor else None


async def add_sponsor(session: AsyncSession, *, new_sponsor: NewSponsor) -> Sponsor:
    sponsor = Sponsor.model_validate(new_sponsor, update={"link_url": str(new_sponsor.link_url)})
    session.add(sponsor)
    await session.flush()
    return sponsor


async def list_sponsors(session: AsyncSession) -> Sequence[Sponsor]:
    return (await session.exec(select(Sponsor).order_by(col(Sponsor.id)))).all()


async def remove_sponsor(session: AsyncSession, *, sponsor_id: int) -> None:
    sponsor = await session.get(Sponsor, sponsor_id)
    if sponsor is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"sponsor_id={sponsor_id} does not exist")
    await session.delete(sponsor)
