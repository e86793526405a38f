from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from homestand.accounts.dependencies import CurrentUser
from homestand.core.dependencies import CurrentTime, Session, get_claims
from homestand.core.rate_limits import RateLimit, enforce_rate_limit
from homestand.diary.pull import pull_changes
from homestand.diary.push import push_changes
from homestand.diary.schemas import (
    MAX_BATCH_SIZE,
    DiaryChanges,
    DiaryMigrationRequest,
    DiaryPushRequest,
    DiaryWriteResult,
    LeagueId,
)
from homestand.games.schemas import GameSummary
from homestand.games.summaries import load_game_summaries

MAX_BATCH_BYTES = 1024 * 1024
PUSH_RATE_LIMIT = RateLimit("diary_push", max_count=120, window=timedelta(minutes=1))

router = APIRouter(prefix="/diary", tags=["diary"])


async def enforce_push_rate_limit(user: CurrentUser, session: Session, now: CurrentTime) -> None:
    await enforce_rate_limit(session, PUSH_RATE_LIMIT, key=str(user.id), now=now)


@router.post(
    "/changes", max_body_size=MAX_BATCH_BYTES, dependencies=[Depends(enforce_push_rate_limit)]
)
async def push_diary_changes(
    body: DiaryPushRequest, user: CurrentUser, session: Session, now: CurrentTime
) -> list[DiaryWriteResult]:
    return await push_changes(
        session, user=user, writes=body.entries, deleted_entry_ids=body.deleted_entry_ids, now=now
    )


@router.post(
    "/migrate", max_body_size=MAX_BATCH_BYTES, dependencies=[Depends(enforce_push_rate_limit)]
)
async def migrate_guest_diary(
    body: DiaryMigrationRequest, user: CurrentUser, session: Session, now: CurrentTime
) -> list[DiaryWriteResult]:
    """Add a guest's entries to the account, within its limits. Repeating it changes nothing."""
    return await push_changes(session, user=user, writes=body.entries, now=now)


@router.get("/changes")
async def pull_diary_changes(
    user: CurrentUser, session: Session, cursor: Annotated[str | None, Query(max_length=64)] = None
) -> DiaryChanges:
    return await pull_changes(session, user_id=user.id, cursor=cursor)


@router.get("/games", dependencies=[Depends(get_claims)])
async def list_diary_games(
    session: Session,
    game_ids: Annotated[list[LeagueId], Query(alias="id", max_length=MAX_BATCH_SIZE)],
) -> list[GameSummary]:
    """Return the games of a device's entries as they stand now. Unknown ids are omitted."""
    return list((await load_game_summaries(session, game_ids=game_ids)).values())
