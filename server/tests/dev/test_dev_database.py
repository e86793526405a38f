from datetime import date

import pytest

from dev.databases import create_temporary_database
from dev.dev_database import prepare_dev_database


def test_database_with_other_tables_is_refused_even_on_reset(database):
    with pytest.raises(SystemExit, match="did not create"):
        prepare_dev_database(database.url, today=date(2027, 1, 8), should_reset=True)


def test_later_start_keeps_the_opening_day():
    with create_temporary_database() as url:
        first = prepare_dev_database(url, today=date(2027, 1, 8), should_reset=False)
        second = prepare_dev_database(url, today=date(2027, 2, 1), should_reset=False)

    assert second == first
