import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from homestand.alerts.models import Platform
from homestand.alerts.push.settings import PushSettings, create_push_senders
from homestand.core.settings import load_settings
from tests.support.alerts import encode_private_key


def test_no_sender_is_enabled_without_credentials(clock):
    assert create_push_senders(PushSettings(), clock) == {}


def test_apns_credentials_enable_ios(clock, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    settings = PushSettings(apns_key_file=key_file, apns_key_id="KEY", apns_team_id="TEAM")

    assert list(create_push_senders(settings, clock)) == [Platform.IOS]


def test_service_account_enables_android(clock, tmp_path):
    account = {
        "project_id": "homestand",
        "client_email": "push@example.com",
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)),
        "token_uri": "http://localhost/token",
    }
    account_file = tmp_path / "account.json"
    account_file.write_text(json.dumps(account))
    settings = PushSettings(fcm_service_account_file=account_file)

    assert list(create_push_senders(settings, clock)) == [Platform.ANDROID]


def test_partial_apns_credentials_stop_the_worker(monkeypatch):
    monkeypatch.setenv("APNS_KEY_ID", "KEY")

    with pytest.raises(SystemExit, match="APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID"):
        load_settings(PushSettings)
