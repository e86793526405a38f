"""The sender for the Apple Push Notification service."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ValidationError

from homestand.alerts.push.sender import (
    AlertMessage,
    LiveScoreMessage,
    Push,
    PushOutcome,
    PushResult,
)
from homestand.core.clock import Clock

SIGNING_ALGORITHM = "ES256"
# Apple refuses a provider token older than 60 minutes, and a replacement within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=45)
# Apple's required delay. A score alert expires before it has passed.
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
FINAL_SCORE_DISPLAY_DURATION = timedelta(hours=1)
# The name that the app passes to `createLiveActivity`.
LIVE_ACTIVITY_NAME = "LiveScore"
REJECTED_TOKEN_REASONS = ("BadDeviceToken", "DeviceTokenNotForTopic")
EXPIRED_PROVIDER_TOKEN_REASON = "ExpiredProviderToken"

HeadersAndBody = tuple[dict[str, str], dict[str, object]]


@dataclass(frozen=True, kw_only=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    signing_key: jwt.Key
    bundle_id: str


class _ApnsError(BaseModel):
    reason: str
    # When the token became invalid.
    timestamp: AwareDatetime | None = None


class ApnsSender:
    def __init__(
        self, client: httpx.AsyncClient, credentials: ApnsCredentials, clock: Clock
    ) -> None:
        self._client = client
        self._credentials = credentials
        self._clock = clock
        self._renew_provider_token()

    async def send_push(self, push: Push) -> PushResult:
        try:
            response = await self._post_with_valid_token(push)
        except httpx.HTTPError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        if response.is_success:
            return PushResult(PushOutcome.ACCEPTED)
        return _classify_refusal(response, push.recipient.registered_at)

    async def _post_with_valid_token(self, push: Push) -> httpx.Response:
        if self._clock.now() - self._token_issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        used_token = self._provider_token
        response = await self._post_push(push)
        if response.is_success or _parse_error(response).reason != EXPIRED_PROVIDER_TOKEN_REASON:
            return response
        # A concurrent send may have renewed it already.
        if self._provider_token == used_token:
            self._renew_provider_token()
        return await self._post_push(push)

    async def _post_push(self, push: Push) -> httpx.Response:
        message, bundle_id = push.message, self._credentials.bundle_id
        if isinstance(message, AlertMessage):
            headers, body = _build_alert_request(message, bundle_id)
        else:
            headers, body = _build_live_score_request(message, bundle_id, self._clock.now())
        headers["authorization"] = f"bearer {self._provider_token}"
        headers["apns-expiration"] = str(int(message.expires_at.timestamp()))
        path = f"/3/device/{push.recipient.token}"
        return await self._client.post(path, headers=headers, json=body)

    def _renew_provider_token(self) -> None:
        self._token_issued_at: datetime = self._clock.now()
        self._provider_token: str = jwt.encode(
            {"iss": self._credentials.team_id, "iat": self._token_issued_at},
            self._credentials.signing_key,
            SIGNING_ALGORITHM,
            headers={"kid": self._credentials.key_id},
        )


def _build_alert_request(message: AlertMessage, bundle_id: str) -> HeadersAndBody:
    headers = {
        "apns-topic": bundle_id,
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": message.key,
    }
    aps = {
        "alert": {"title": message.text.title, "body": message.text.body},
        "sound": "default",
        "thread-id": message.payload.game_id or "news",
    }
    # expo-notifications exposes the object under `body` as the notification's data.
    return headers, {"aps": aps, "body": message.payload.model_dump(mode="json")}


def _build_live_score_request(
    message: LiveScoreMessage, bundle_id: str, now: datetime
) -> HeadersAndBody:
    headers = {
        "apns-topic": f"{bundle_id}.push-type.liveactivity",
        "apns-push-type": "liveactivity",
        "apns-priority": "10" if message.is_urgent else "5",
    }
    aps: dict[str, object] = {
        "timestamp": int(now.timestamp()),
        # expo-widgets decodes `props` as a string.
        "content-state": {"name": LIVE_ACTIVITY_NAME, "props": message.score.model_dump_json()},
    }
    if message.score.is_over:
        dismissal_time = now + FINAL_SCORE_DISPLAY_DURATION
        aps |= {"event": "end", "dismissal-date": int(dismissal_time.timestamp())}
    else:
        aps |= {"event": "update", "stale-date": int(message.expires_at.timestamp())}
    return headers, {"aps": aps}


def _parse_error(response: httpx.Response) -> _ApnsError:
    try:
        return _ApnsError.model_validate_json(response.content)
    except ValidationError:
        return _ApnsError(reason=f"HTTP {response.status_code}")


def _classify_refusal(response: httpx.Response, registered_at: datetime) -> PushResult:
    error = _parse_error(response)
    if response.status_code == HTTPStatus.GONE:
        if error.timestamp and error.timestamp < registered_at:
            return PushResult(PushOutcome.TOKEN_REJECTED, error.reason)
        return PushResult(PushOutcome.TOKEN_UNREGISTERED, error.reason)
    if error.reason in REJECTED_TOKEN_REASONS:
        return PushResult(PushOutcome.TOKEN_REJECTED, error.reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(PushOutcome.UNAVAILABLE, error.reason)
    if response.is_server_error:
        return PushResult(PushOutcome.UNAVAILABLE, error.reason, SERVER_ERROR_RETRY_DELAY)
    return PushResult(PushOutcome.REQUEST_REJECTED, error.reason)
