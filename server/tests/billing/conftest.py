"""Runs the API with the production verifier, trusting a root that the tests generate."""

from dataclasses import replace

import pytest

from homestand.billing.app_store import AppStoreSettings, AppStoreVerifier
from tests.support.app_store import AppStoreSigner


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def create_verifier(tmp_path):
    """Returns a function that creates a verifier that trusts the root of a signer."""

    def create(signer, **settings):
        path = signer.write_root_certificate(tmp_path)
        return AppStoreVerifier(AppStoreSettings(app_store_root_certificate_path=path, **settings))

    return create


@pytest.fixture
def adapters(adapters, create_verifier, signer):
    return replace(adapters, purchase_verifier=create_verifier(signer))
