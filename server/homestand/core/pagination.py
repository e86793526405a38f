"""Keyset pagination of lists that are ordered newest first."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Protocol, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import literal, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
DEFAULT_PAGE_SIZE = 20


class IdentifiedRow(Protocol):
    id: UUID


RowT = TypeVar("RowT", bound=IdentifiedRow)
CursorParameter = Annotated[str | None, Query(pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$")]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}-{row_id.hex}"


async def load_page(
    session: AsyncSession,
    statement: SelectOfScalar[RowT],
    *,
    cursor: str | None,
    timestamp_field: str = "created_at",
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[RowT], str | None]:
    """Return one page of the table that `statement` selects, and the next page's cursor."""
    table = statement.column_descriptions[0]["entity"]
    timestamp_column = getattr(table, timestamp_field)
    if cursor:
        microseconds, row_id = cursor.split("-")
        timestamp = EPOCH + int(microseconds) * MICROSECOND
        cursor_key = tuple_(literal(timestamp), literal(UUID(row_id)))
        statement = statement.where(tuple_(timestamp_column, table.id) < cursor_key)
    statement = statement.order_by(timestamp_column.desc(), table.id.desc())
    rows = list(await session.exec(statement.limit(page_size + 1)))
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    return rows[:page_size], encode_cursor(getattr(last_row, timestamp_field), last_row.id)
