from contextlib import contextmanager

from sqlalchemy import Engine, event, text
from sqlmodel import select


async def insert_rows(database, *rows):
    """Commit `rows` in the given order, so that a row can refer to an earlier one."""
    async with database.begin() as session:
        for row in rows:
            session.add(row)
            await session.flush()


async def select_rows(database, model):
    async with database.begin() as session:
        return list(await session.exec(select(model)))


async def reload_row(database, row):
    async with database.begin() as session:
        return await session.get(type(row), row.id)


@contextmanager
def record_statements():
    """Yield a list that collects the SQL of every engine. An `executemany` counts once."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


async def disconnect_listeners(database):
    """End every LISTEN connection to this database, as a PostgreSQL restart does."""
    await terminate_connections(database, "homestand-listener")


async def terminate_connections(database, application_name):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name"
    ).bindparams(application_name=application_name)
    async with database.engine.begin() as connection:
        await connection.execute(statement)
