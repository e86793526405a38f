"""Sends the current score to each live activity that shows another one.

Updates are not queued: after a backlog or a failure, an activity receives only the latest score.
"""

import hashlib
from datetime import datetime, timedelta
from functools import partial

from sqlmodel import col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.game_alerts import RESULT_LIFETIME
from homestand.alerts.live_activities.scores import load_live_score
from homestand.alerts.models import LiveActivity, Platform
from homestand.alerts.push.dispatcher import (
    BATCH_SIZE,
    PushDispatcher,
    PushResults,
    filter_recipient_ids,
    group_ids_by_retry_delay,
)
from homestand.alerts.push.sender import LiveScoreMessage, Push, PushOutcome
from homestand.alerts.schemas import LiveScore
from homestand.core.language import Language
from homestand.games.models import Game

SCORE_LIFETIME = timedelta(minutes=10)
# An unchanged score, as in a rain delay, is sent again before iOS would mark it stale.
REFRESH_INTERVAL = timedelta(minutes=4)


async def update_live_activities(dispatcher: PushDispatcher) -> None:
    """Each round sends one batch per game and language, so that no audience delays another."""
    while True:
        async with dispatcher.database.begin() as session:
            statement = select(LiveActivity.game_id, col(LiveActivity.language)).distinct()
            on_platform = LiveActivity.platform == dispatcher.platform
            audiences = (await session.exec(statement.where(on_platform))).all()
        batch_sizes = [
            await _send_next_batch(dispatcher, game_id, language) for game_id, language in audiences
        ]
        if BATCH_SIZE not in batch_sizes:
            return


async def _send_next_batch(dispatcher: PushDispatcher, game_id: str, language: Language) -> int:
    now = dispatcher.clock.now()
    async with dispatcher.database.begin() as session:
        game = await session.get_one(Game, game_id)
        score = await load_live_score(session, game=game, language=language, now=now)
        digest = _calculate_digest(score, dispatcher.platform)
        outdated_activities = await session.exec(
            select(LiveActivity)
            .where(
                LiveActivity.game_id == game_id,
                LiveActivity.language == language,
                LiveActivity.platform == dispatcher.platform,
                LiveActivity.available_at <= now,
                or_(
                    LiveActivity.sent_digest != digest,
                    col(LiveActivity.sent_at) <= now - REFRESH_INTERVAL,
                ),
            )
            .order_by(col(LiveActivity.sent_at).nulls_first())
            .limit(BATCH_SIZE)
        )
        pushes = [_build_push(activity, score, now) for activity in outdated_activities]
    await dispatcher.send_batch(pushes, partial(_store_results, score, digest))
    return len(pushes)


def _build_push(activity: LiveActivity, score: LiveScore, now: datetime) -> Push:
    message = LiveScoreMessage(
        score=score,
        is_urgent=activity.sent_headline != _get_headline(score),
        expires_at=now + (RESULT_LIFETIME if score.is_over else SCORE_LIFETIME),
    )
    return Push(activity, message)


def _get_headline(score: LiveScore) -> str:
    """Return the values whose change justifies waking the phone."""
    return f"{score.score_text}|{score.status_text}|{score.is_over}"


def _calculate_digest(score: LiveScore, platform: Platform) -> str:
    # Android shows `situation_text`, which has no count, so a pitch need not wake the app.
    hidden_fields = {"situation"} if platform is Platform.ANDROID else None
    return hashlib.sha256(score.model_dump_json(exclude=hidden_fields).encode()).hexdigest()


async def _store_results(
    score: LiveScore, digest: str, session: AsyncSession, results: PushResults, now: datetime
) -> None:
    finished_ids = filter_recipient_ids(results, PushOutcome.ACCEPTED, PushOutcome.REQUEST_REJECTED)
    is_finished = col(LiveActivity.id).in_(finished_ids)
    if score.is_over:
        await session.exec(delete(LiveActivity).where(is_finished))
    else:
        await session.exec(
            update(LiveActivity)
            .where(is_finished)
            .values(
                sent_headline=_get_headline(score),
                sent_digest=digest,
                sent_at=now,
            )
        )
    for retry_delay, failed_ids in group_ids_by_retry_delay(results).items():
        await session.exec(
            update(LiveActivity)
            .where(col(LiveActivity.id).in_(failed_ids))
            .values(available_at=now + retry_delay)
        )
