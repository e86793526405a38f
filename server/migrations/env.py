import importlib
import pkgutil
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import homestand
from homestand.core.database import build_driver_url
from homestand.core.json_document import JsonDocument
from homestand.core.settings import DatabaseSettings, load_settings


def render_item(_kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a `JsonDocument` column as plain JSONB, so that no migration imports a model's type."""
    if not isinstance(item, JsonDocument):
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
    return "postgresql.JSONB()"


# Importing a module adds its tables to the metadata.
for module in pkgutil.walk_packages(homestand.__path__, "homestand."):
    importlib.import_module(module.name)

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
