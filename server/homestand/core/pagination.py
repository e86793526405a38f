"""Keyset pagination of lists that are ordered newest first."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Protocol, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
DEFAULT_PAGE_SIZE = 20


class IdentifiedRow(Protocol):
    id: UUID


RowT = TypeVar("RowT", bound=IdentifiedRow)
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
    page_statement = select_page(
        statement,
        timestamp_column=getattr(table, timestamp_field),
        id_column=table.id,
        cursor=cursor,
        page_size=page_size + 1,
    )
    rows = list(await session.exec(page_statement))
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    return rows[:page_size], encode_cursor(getattr(last_row, timestamp_field), last_row.id)
