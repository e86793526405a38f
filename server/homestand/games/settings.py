from pydantic import Field, HttpUrl

from homestand.core.settings import DatabaseSettings
from homestand.league.clients.site_client import REQUEST_SPACING_SECONDS, REQUEST_TIMEOUT_SECONDS


class LeagueSettings(DatabaseSettings):
    """The addresses have no default, because using them needs the league's permission."""

    league_site_url: HttpUrl
    league_stats_site_url: HttpUrl | None = None
    league_user_agent: str = "Homestand/1.0 (unofficial fan app)"
    league_request_spacing_seconds: float = Field(default=REQUEST_SPACING_SECONDS, ge=0)
    league_request_timeout_seconds: float = Field(default=REQUEST_TIMEOUT_SECONDS, gt=0)
    live_read_interval_seconds: float = Field(default=15, gt=0, le=30)
    backfill_interval_seconds: float = Field(default=10, gt=0)
