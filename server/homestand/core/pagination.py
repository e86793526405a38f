"""Keyset pagination of lists that are ordered newest first."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import Mapped

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

SelectT = TypeVar("SelectT", bound=Select[Any])
CursorParameter = Annotated[str | None, Query(pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$")]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}-{row_id.hex}"


def select_page(
    statement: SelectT,
    *,
    timestamp_column: Mapped[datetime],
    id_column: Mapped[UUID],
    cursor: str | None,
    page_size: int,
) -> SelectT:
    """Limit `statement` to the `page_size` newest rows that are older than `cursor`."""
    if cursor:
        microseconds, row_id = cursor.split("-")
        timestamp = EPOCH + int(microseconds) * MICROSECOND
        cursor_key = tuple_(literal(timestamp), literal(UUID(row_id)))
        statement = statement.where(tuple_(timestamp_column, id_column) < cursor_key)
    return statement.order_by(timestamp_column.desc(), id_column.desc()).limit(page_size)
