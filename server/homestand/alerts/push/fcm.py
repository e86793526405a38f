"""The sender for Firebase Cloud Messaging (HTTP v1)."""

from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from homestand.alerts.push.google_oauth import AccessTokenCache, ServiceAccount
from homestand.alerts.push.sender import (
    DEFAULT_RETRY_DELAY,
    AlertMessage,
    Push,
    PushOutcome,
    PushResult,
)
from homestand.core.clock import Clock

QUOTA_RETRY_DELAY = timedelta(minutes=1)
# The app creates these notification channels.
GAMES_CHANNEL_ID = "games"
NEWS_CHANNEL_ID = "news"


class _ErrorDetail(BaseModel):
    code: str | None = Field(default=None, validation_alias="errorCode")
    invalid_field: str | None = Field(
        default=None, validation_alias=AliasPath("fieldViolations", 0, "field")
    )


class _FcmError(BaseModel):
    details: list[_ErrorDetail] = Field(validation_alias=AliasPath("error", "details"))


class FcmSender:
    def __init__(self, client: httpx.AsyncClient, account: ServiceAccount, clock: Clock) -> None:
        self._client = client
        self._clock = clock
        self._path = f"/v1/projects/{account.project_id}/messages:send"
        self._access_tokens = AccessTokenCache(client, account, clock)

    async def send_push(self, push: Push) -> PushResult:
        try:
            response = await self._post_push(push)
        except httpx.HTTPError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        if response is None:
            return PushResult(PushOutcome.UNAVAILABLE, "ACCESS_TOKEN_REQUEST_FAILED")
        if response.is_success:
            return PushResult(PushOutcome.ACCEPTED)
        return _classify_refusal(response)

    async def _post_push(
        self, push: Push, rejected_token: str | None = None
    ) -> httpx.Response | None:
        """Return None without an access token. A rejected one is replaced once."""
        access_token = await self._access_tokens.get_token(rejected_token=rejected_token)
        if access_token is None:
            return None
        response = await self._client.post(
            self._path,
            headers={"Authorization": f"Bearer {access_token}"},
            json={"message": _build_message(push, self._clock.now())},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED and rejected_token is None:
            return await self._post_push(push, rejected_token=access_token)
        return response


def _build_message(push: Push, now: datetime) -> dict[str, object]:
    """The keys of `data` are those that expo-notifications reads."""
    message = push.message
    android = {"ttl": f"{max(0, int((message.expires_at - now).total_seconds()))}s"}
    if isinstance(message, AlertMessage):
        android["priority"] = "HIGH"
        data = {
            "title": message.text.title,
            "message": message.text.body,
            "body": message.payload.model_dump_json(),
            "channelId": GAMES_CHANNEL_ID if message.payload.game_id else NEWS_CHANNEL_ID,
            "tag": message.key,
        }
    else:
        # No `collapseKey`: after 20 collapsible messages, FCM delivers one every 3 minutes.
        android["priority"] = "HIGH" if message.is_urgent else "NORMAL"
        # Without `title` and `message`, only the app's background task handles it.
        data = {"body": message.score.model_dump_json()}
    return {"token": push.recipient.token, "data": data, "android": android}


def _parse_error_details(response: httpx.Response) -> list[_ErrorDetail]:
    try:
        return _FcmError.model_validate_json(response.content).details
    except ValidationError:
        return []


def _classify_refusal(response: httpx.Response) -> PushResult:
    details = _parse_error_details(response)
    code = next((detail.code for detail in details if detail.code), f"HTTP {response.status_code}")
    is_token_invalid = any(detail.invalid_field == "message.token" for detail in details)
    if code == "UNREGISTERED":
        return PushResult(PushOutcome.TOKEN_UNREGISTERED, code)
    if code == "SENDER_ID_MISMATCH" or is_token_invalid:
        return PushResult(PushOutcome.TOKEN_REJECTED, code)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        return PushResult(PushOutcome.UNAVAILABLE, code, _get_retry_delay(response))
    return PushResult(PushOutcome.REQUEST_REJECTED, code)


def _get_retry_delay(response: httpx.Response) -> timedelta:
    min_delay = DEFAULT_RETRY_DELAY if response.is_server_error else QUOTA_RETRY_DELAY
    seconds = response.headers.get("Retry-After", "")
    return max(min_delay, timedelta(seconds=int(seconds))) if seconds.isdecimal() else min_delay
