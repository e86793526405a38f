"""The connection pool, transactions and shared column types."""

from enum import StrEnum

from sqlalchemy import URL, Enum, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10


class Database:
    """`async with database.begin() as session` commits on exit and rolls back on an exception."""

    def __init__(self, url: str) -> None:
        self.url = url
        self.engine = create_async_engine(
            build_driver_url(url),
            pool_size=POOL_SIZE,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            # Parameters hold emails and positions, which must stay out of logged exceptions.
            hide_parameters=True,
        )
        sessionmaker = async_sessionmaker(self.engine, class_=AsyncSession, expire_on_commit=False)
        self.begin = sessionmaker.begin

    async def aclose(self) -> None:
        await self.engine.dispose()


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
