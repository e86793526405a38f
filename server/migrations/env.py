import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import homestand
from homestand.core.database import build_driver_url
from homestand.core.settings import DatabaseSettings, load_settings

# Importing a module adds its tables to the metadata.
for module in pkgutil.walk_packages(homestand.__path__, "homestand."):
    importlib.import_module(module.name)

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
