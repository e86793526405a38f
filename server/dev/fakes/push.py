import logging
from collections import defaultdict, deque

from homestand.alerts.push.sender import (
    AlertMessage,
    LiveScoreMessage,
    Push,
    PushOutcome,
    PushResult,
)

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)

MAX_PENDING_MESSAGES = 100


class FakePushSender:
    """Holds each token's messages until they are taken. `refusals` sets the result for a token."""

    def __init__(self) -> None:
        self.refusals: dict[str, PushResult] = {}
        self._pending_messages: defaultdict[str, deque[AlertMessage | LiveScoreMessage]] = (
            defaultdict(lambda: deque(maxlen=MAX_PENDING_MESSAGES))
        )

    async def send_push(self, push: Push) -> PushResult:
        recipient, message = push
        if refusal := self.refusals.get(recipient.token):
            return refusal
        if isinstance(message, AlertMessage):
            logger.info("Alert to device_id=%s: %s", recipient.id, message.text)
        elif message.is_urgent:
            logger.info("Score to activity_id=%s: %s", recipient.id, message.score.score_text)
        self._pending_messages[recipient.token].append(message)
        return PushResult(PushOutcome.ACCEPTED)

    def take_messages(self, token: str) -> list[AlertMessage | LiveScoreMessage]:
        return list(self._pending_messages.pop(token, ()))
