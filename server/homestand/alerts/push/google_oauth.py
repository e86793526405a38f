"""Access tokens for a Google service account."""

import asyncio
from datetime import timedelta

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from homestand.core.clock import Clock

SIGNING_ALGORITHM = "RS256"
MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
EXPIRY_MARGIN = timedelta(minutes=5)
# Without it, every push of a batch would repeat a failed token request.
FAILURE_CACHE_DURATION = timedelta(seconds=10)


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccessTokenCache:
    def __init__(self, client: httpx.AsyncClient, account: ServiceAccount, clock: Clock) -> None:
        self._client = client
        self._account = account
        self._clock = clock
        self._signing_key = jwt.Key.load(account.private_key.get_secret_value(), SIGNING_ALGORITHM)
        self._lock = asyncio.Lock()
        self._token: str | None = None
        self._expires_at = clock.now()

    async def get_token(self, *, rejected_token: str | None = None) -> str | None:
        """Return None if Google issues no token. Concurrent callers share one request."""
        async with self._lock:
            is_rejected = rejected_token is not None and rejected_token == self._token
            if is_rejected or self._expires_at <= self._clock.now():
                self._token, lifetime = await self._request_token()
                self._expires_at = self._clock.now() + lifetime
            return self._token

    async def _request_token(self) -> tuple[str | None, timedelta]:
        now = self._clock.now()
        claims = {
            "iss": self._account.client_email,
            "scope": MESSAGING_SCOPE,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, SIGNING_ALGORITHM)
        try:
            response = await self._client.post(
                self._account.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
            )
            grant = _TokenResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError):
            return None, FAILURE_CACHE_DURATION
        return grant.access_token, grant.expires_in - EXPIRY_MARGIN
