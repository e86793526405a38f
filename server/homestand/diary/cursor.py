"""A pull cursor is `<database epoch>:<revision>`."""

import re

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.diary.models import Diary

CURSOR_PATTERN = re.compile(r"(?P<database_epoch>[0-9a-f]+):(?P<revision>[0-9]+)")


async def get_database_epoch(session: AsyncSession) -> str:
    """Return a value that changes whenever the database may have lost committed revisions.

    A failover or a physical restore changes PostgreSQL's start time, and a logical restore
    changes the table's file. A plain restart changes it too, which costs each device one full pull.
    """
    start_time = func.extract("epoch", func.pg_postmaster_start_time())
    file_path = func.pg_relation_filepath(Diary.__tablename__)
    return str((await session.exec(select(func.md5(func.concat(start_time, file_path))))).one())


def encode_cursor(database_epoch: str, revision: int) -> str:
    return f"{database_epoch}:{revision}"


def parse_cursor_revision(cursor: str | None, database_epoch: str) -> int:
    """Return 0 unless `cursor` is from `database_epoch`, because a restore reuses revisions."""
    match = CURSOR_PATTERN.fullmatch(cursor or "")
    return int(match["revision"]) if match and match["database_epoch"] == database_epoch else 0
