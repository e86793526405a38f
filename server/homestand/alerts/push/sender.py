"""The push adapter."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple, Protocol

from homestand.alerts.models import AlertText, PushRecipient
from homestand.alerts.schemas import AlertPayload, LiveScore

DEFAULT_RETRY_DELAY = timedelta(seconds=10)


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertMessage:
    """On the phone, a message replaces an earlier one with the same `key`."""

    key: str
    text: AlertText
    payload: AlertPayload
    expires_at: datetime


@dataclass(frozen=True, slots=True, kw_only=True)
class LiveScoreMessage:
    """Both platforms throttle urgent messages. At `expires_at`, iOS marks the score stale."""

    score: LiveScore
    is_urgent: bool
    expires_at: datetime


class Push(NamedTuple):
    recipient: PushRecipient
    message: AlertMessage | LiveScoreMessage


class PushOutcome(StrEnum):
    ACCEPTED = auto()
    # The same push can succeed later.
    UNAVAILABLE = auto()
    # The payload or the credentials are wrong.
    REQUEST_REJECTED = auto()
    # The token is invalid, or the server is configured for another app or environment.
    TOKEN_REJECTED = auto()
    # The app was removed, or the live activity has ended.
    TOKEN_UNREGISTERED = auto()


class PushResult(NamedTuple):
    """`reason` is the gateway's error code, which is safe to log."""

    outcome: PushOutcome
    reason: str = ""
    retry_delay: timedelta = DEFAULT_RETRY_DELAY


class PushSender(Protocol):
    async def send_push(self, push: Push) -> PushResult:
        """A refusal or a network failure is a result, not an exception."""
