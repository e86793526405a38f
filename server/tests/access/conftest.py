from contextlib import suppress
from dataclasses import replace

import httpx
import pytest
import socketio

from homestand.accounts.models import Role
from homestand.billing.app_store import AppStoreSettings, AppStoreVerifier
from tests.access.examples import APP_STORE_SIGNER, create_examples
from tests.access.operations import OperationClient
from tests.support.clock import DEFAULT_TIME
from tests.support.sockets import RecordingSocket
from tests.support.users import DISTANT_FUTURE, build_access_token, create_user

# The callers whose name ends in "owner" own the example photo, listing and comment.
USER_FIELDS_BY_CALLER = {
    "pro_owner": {"pro_until": DISTANT_FUTURE},
    "lapsed_owner": {"pro_until": DEFAULT_TIME},
    "suspended_owner": {"pro_until": DISTANT_FUTURE, "suspended_until": DISTANT_FUTURE},
    "unrestricted_owner": {"pro_until": DISTANT_FUTURE, "role": Role.MODERATOR},
    "other_fan": {"pro_until": DISTANT_FUTURE},
    "moderator": {"role": Role.MODERATOR},
}


@pytest.fixture
def adapters(adapters, tmp_path):
    """Uses the production purchase verifier, because it parses what a client sends."""
    certificate_path = APP_STORE_SIGNER.write_root_certificate(tmp_path)
    verifier = AppStoreVerifier(AppStoreSettings(app_store_root_certificate_path=certificate_path))
    return replace(adapters, purchase_verifier=verifier)


@pytest.fixture
def caller():
    """A test selects another caller by parametrizing this name."""
    return "unrestricted_owner"


@pytest.fixture
async def user(database, caller):
    if caller in ("no_token", "guest"):
        return None
    return await create_user(database, **USER_FIELDS_BY_CALLER[caller])


@pytest.fixture
def access_token(caller, user, settings):
    return "" if caller == "no_token" else build_access_token(user, settings)


@pytest.fixture
async def examples(database, create_client, adapters, caller, user):
    owner = user if caller.endswith("owner") else await create_user(database)
    return await create_examples(database, create_client, adapters.mail_sender, owner=owner)


@pytest.fixture
async def client(app, server_url, access_token):
    http_client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app, raise_app_exceptions=False),
        base_url="http://localhost",
        headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
    )
    socket = RecordingSocket()
    with suppress(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, token=access_token)
    yield OperationClient(http_client, socket)
    await socket.disconnect()
