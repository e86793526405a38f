from fastapi import APIRouter

from homestand.core.dependencies import CurrentTime, Session
from homestand.health.schemas import HealthReport
from homestand.health.service import load_health_report

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: Session, now: CurrentTime) -> HealthReport:
    """Respond 503 without the database. A degraded API still serves fans, and responds 200."""
    return await load_health_report(session, now=now)
