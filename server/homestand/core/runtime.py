from dataclasses import dataclass

from homestand.core.clock import Clock
from homestand.core.database import Database
from homestand.core.settings import ApiSettings
from homestand.core.tokens import AccessClaims, verify_access_token


@dataclass(frozen=True)
class Runtime:
    """What the routes and socket handlers of one API process share."""

    settings: ApiSettings
    clock: Clock
    database: Database

    def authenticate_token(self, token: str) -> AccessClaims:
        return verify_access_token(token, secret_key=self.settings.secret_key, now=self.clock.now())
