"""Fails when openapi.json or the migrations are behind the code."""

import json
from pathlib import Path

from alembic import command

from dev.databases import create_temporary_database
from homestand.api import build_openapi_document
from homestand.core.migrations import build_alembic_config, migrate_database

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def check_openapi_document() -> None:
    if json.loads(OPENAPI_PATH.read_bytes()) != build_openapi_document():
        raise SystemExit("server/openapi.json is outdated: run `npm run generate`.")


def check_migrations() -> None:
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.check(build_alembic_config(database_url))


if __name__ == "__main__":
    check_openapi_document()
    check_migrations()
