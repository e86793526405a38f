"""The connection pool, transactions and shared column types."""

from enum import StrEnum

import psycopg
from psycopg.conninfo import make_conninfo
from sqlalchemy import URL, Enum, ExceptionContext, event, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
# libpq's defaults wait for minutes on a host that has vanished, and for hours while idle.
CONNECTION_TIMEOUTS = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 2,
    # In milliseconds, unlike the others.
    "tcp_user_timeout": 10_000,
}

# Values of `with_for_update`, named after the PostgreSQL row locks that they select.
# Blocks only the row's deletion.
FOR_KEY_SHARE = {"read": True, "key_share": True}
# Also blocks updates, but not the insertion of rows that refer to the row.
FOR_NO_KEY_UPDATE = {"key_share": True}


class Database:
    """`async with database.begin() as session` commits on exit and rolls back on an exception."""

    def __init__(self, url: str) -> None:
        self.url = url
        self.engine = create_async_engine(
            build_driver_url(url),
            connect_args=CONNECTION_TIMEOUTS,
            pool_size=POOL_SIZE,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            # Parameters hold emails and positions, which must stay out of logged exceptions.
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "handle_error", _remove_error_detail)
        sessionmaker = async_sessionmaker(self.engine, class_=AsyncSession, expire_on_commit=False)
        self.begin = sessionmaker.begin

    async def aclose(self) -> None:
        await self.engine.dispose()


async def open_dedicated_connection(
    database_url: str, *, application_name: str
) -> psycopg.AsyncConnection:
    """Connect outside the pool, for session state such as LISTEN or an advisory lock."""
    conninfo = make_conninfo(database_url, application_name=application_name, **CONNECTION_TIMEOUTS)
    return await psycopg.AsyncConnection.connect(conninfo, autocommit=True)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def _remove_error_detail(context: ExceptionContext) -> None:
    """PostgreSQL's DETAIL quotes the row that violated a constraint, which must not be logged."""
    error = context.original_exception
    if isinstance(error, psycopg.IntegrityError) and context.sqlalchemy_exception:
        error.args = context.sqlalchemy_exception.args = (error.diag.message_primary,)
