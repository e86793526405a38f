import re
from pathlib import Path

import pytest

from dev.databases import create_temporary_database
from homestand.core.migrations import require_migrated_database
from homestand.main import ProductionSettings
from homestand.worker import ProductionWorkerSettings

ENV_EXAMPLE = (Path(__file__).parents[2] / ".env.example").read_text(encoding="utf-8")


def test_startup_without_the_database_names_the_setting(tmp_path):
    with pytest.raises(SystemExit, match="Cannot use the database at DATABASE_URL"):
        require_migrated_database(f"postgresql:///homestand?host={tmp_path}")


def test_startup_before_the_migration_names_the_command():
    with (
        create_temporary_database() as database_url,
        pytest.raises(SystemExit, match="python -m homestand migrate"),
    ):
        require_migrated_database(database_url)


def test_startup_accepts_a_migrated_database(migrated_database):
    assert require_migrated_database(migrated_database.url) is None


def test_example_file_lists_every_setting_and_comments_out_the_optional_ones():
    fields = ProductionSettings.model_fields | ProductionWorkerSettings.model_fields

    assignments = re.findall(r"^(# )?([A-Z0-9_]+)=", ENV_EXAMPLE, re.MULTILINE)

    assert {name.lower(): not comment for comment, name in assignments} == {
        name: field.is_required() for name, field in fields.items()
    }
