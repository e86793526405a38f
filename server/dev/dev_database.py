"""Prepares the development database. The `homestand_dev` schema marks it as disposable."""

from datetime import date

import psycopg

from dev.databases import create_database_if_missing, drop_database
from dev.league_site.schedule import get_opening_day
from homestand.core.migrations import migrate_database


def prepare_dev_database(database_url: str, *, today: date, should_reset: bool) -> date:
    """Create and migrate the database, and return the simulated season's opening day."""
    create_database_if_missing(database_url)
    _refuse_foreign_database(database_url)
    if should_reset:
        drop_database(database_url)
        create_database_if_missing(database_url)
    opening_day = _get_or_store_opening_day(database_url, get_opening_day(today))
    migrate_database(database_url)
    return opening_day


def _refuse_foreign_database(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        schemas = {
            row[0] for row in connection.execute("SELECT schemaname FROM pg_stat_user_tables")
        }
    if schemas and "homestand_dev" not in schemas:
        raise SystemExit(
            "The database at DATABASE_URL holds tables that the dev entry did not create. "
            "Set DATABASE_URL to a new or empty database."
        )


def _get_or_store_opening_day(database_url: str, default: date) -> date:
    with psycopg.connect(database_url) as connection:
        connection.execute("CREATE SCHEMA IF NOT EXISTS homestand_dev")
        connection.execute(
            "CREATE TABLE IF NOT EXISTS homestand_dev.season (opening_day date NOT NULL)"
        )
        row = connection.execute("SELECT opening_day FROM homestand_dev.season").fetchone()
        if row is None:
            connection.execute("INSERT INTO homestand_dev.season VALUES (%s)", [default])
    return row[0] if row else default
