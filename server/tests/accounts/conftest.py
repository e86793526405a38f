import pytest

from tests.support.sign_in import SignInClient


@pytest.fixture
def mail_sender(adapters):
    return adapters.mail_sender


@pytest.fixture
def auth(anonymous_client, mail_sender):
    return SignInClient(anonymous_client, mail_sender)
