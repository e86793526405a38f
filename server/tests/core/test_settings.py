import pytest

from homestand.core.settings import ApiSettings, load_settings


@pytest.fixture
def exit_message(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("DATABASE_URL", raising=False)
    monkeypatch.setenv("SECRET_KEY", "changeme")
    with pytest.raises(SystemExit) as exit_info:
        load_settings(ApiSettings)
    return str(exit_info.value)


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY"])
def test_load_settings_names_each_missing_or_invalid_variable(exit_message, variable):
    assert variable in exit_message


def test_load_settings_does_not_print_a_rejected_secret(exit_message):
    assert "changeme" not in exit_message
