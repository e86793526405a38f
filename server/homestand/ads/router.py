from fastapi import APIRouter

from homestand.accounts.models import User
from homestand.ads.schemas import Banner
from homestand.ads.service import choose_sponsor_ad
from homestand.core.dependencies import Claims, CurrentTime, Session

router = APIRouter(prefix="/ads", tags=["ads"])


@router.get("/banner")
async def get_banner(claims: Claims, session: Session, now: CurrentTime) -> Banner | None:
    """The banner for Today, or null for a Pro user."""
    user = await session.get(User, claims.user_id) if claims.user_id else None
    if user is not None and user.is_pro_at(now):
        return None
    return Banner(sponsor=await choose_sponsor_ad(session, now=now))
