"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager, contextmanager
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from homestand.core.database import Database
from homestand.core.migrations import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///homestand_dev"
DATA_ROOT = Path(__file__).parent.parent / ".dev-data"
POSTGRESQL_HELP = """\
Homestand needs a running PostgreSQL server and a role that may create databases:
  sudo -u postgres createuser --createdb "$USER"
For another server or role, set its address:
  export DATABASE_URL=postgresql://user:password@localhost:5432/homestand_dev"""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_data_directory(database_url: str) -> Path:
    """Return the directory of the files that belong to the database, and are dropped with it."""
    return DATA_ROOT / f"{quote(_get_database_name(database_url), safe='')}-files"


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    database_url = _replace_database_name(get_database_url(), f"homestand_temp_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@asynccontextmanager
async def open_migrated_database() -> AsyncIterator[Database]:
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        async with aclosing(Database(database_url)) as database:
            yield database


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL has no database name.\n{POSTGRESQL_HELP}")
    return name


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    maintenance_url = _replace_database_name(database_url, "postgres")
    try:
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(f"{str(error).splitlines()[0]}\n{POSTGRESQL_HELP}") from None
