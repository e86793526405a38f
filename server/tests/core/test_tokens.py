from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr

from homestand.core.errors import ApiError
from homestand.core.tokens import AccessClaims, encode_access_token, verify_access_token
from tests.support.clock import DEFAULT_TIME

SECRET_KEY = SecretStr("a" * 32)
CLAIMS = AccessClaims(uuid4(), is_guest=False, expires_at=DEFAULT_TIME + timedelta(minutes=15))
TOKEN = encode_access_token(CLAIMS, secret_key=SECRET_KEY)


def test_verify_access_token_returns_encoded_claims():
    assert verify_access_token(TOKEN, secret_key=SECRET_KEY, now=DEFAULT_TIME) == CLAIMS


def test_cached_token_is_rejected_after_it_expires():
    verify_access_token(TOKEN, secret_key=SECRET_KEY, now=DEFAULT_TIME)

    with pytest.raises(ApiError, match="expired"):
        verify_access_token(TOKEN, secret_key=SECRET_KEY, now=CLAIMS.expires_at)


def test_token_signed_with_another_key_is_rejected():
    with pytest.raises(ApiError, match="invalid"):
        verify_access_token(TOKEN, secret_key=SecretStr("b" * 32), now=DEFAULT_TIME)
