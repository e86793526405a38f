import pytest

from homestand.core.settings import load_settings
from homestand.main import ProductionSettings


@pytest.mark.parametrize(
    "variable", ["SECRET_KEY", "SMTP_HOST", "SMTP_SENDER_EMAIL", "CONTACT_EMAIL"]
)
def test_production_refuses_to_start_without_a_required_variable(monkeypatch, tmp_path, variable):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=variable):
        load_settings(ProductionSettings)
