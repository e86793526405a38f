from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from homestand.core.commands import exit_on_database_error
from homestand.core.database import CONNECTION_TIMEOUTS, build_driver_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def require_migrated_database(database_url: str) -> None:
    """Exit if a migration is pending. A newer schema is accepted, for rolling upgrades."""
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_TIMEOUTS
    )
    with exit_on_database_error(), engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    _head, *earlier_revisions = (script.revision for script in scripts.walk_revisions())
    if revision is None or revision in earlier_revisions:
        raise SystemExit("The database has pending migrations. Run: python -m homestand migrate")
