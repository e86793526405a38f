import asyncio

import pytest


@pytest.fixture
async def tokens(auth):
    return await auth.sign_in()


async def test_guest_token_cannot_read_a_profile(auth, anonymous_client):
    guest_token = (await anonymous_client.post("/auth/guest")).json()["access_token"]

    assert (await auth.get_profile(guest_token)).json()["code"] == "sign_in_required"


async def test_access_token_expires_after_fifteen_minutes(auth, tokens, clock):
    clock.advance(minutes=15)

    assert (await auth.get_profile(tokens["access_token"])).status_code == 401


async def test_refresh_issues_a_valid_access_token(auth, tokens, clock):
    clock.advance(minutes=15)

    new_tokens = (await auth.refresh_tokens(tokens)).json()

    assert (await auth.get_profile(new_tokens["access_token"])).status_code == 200


async def test_refresh_token_survives_lost_responses(auth, tokens, clock):
    await auth.refresh_tokens(tokens)
    await auth.refresh_tokens(tokens)
    clock.advance(days=3)

    retried_tokens = (await auth.refresh_tokens(tokens)).json()

    assert (await auth.refresh_tokens(retried_tokens)).status_code == 200


async def test_concurrent_refreshes_return_the_same_successor(auth, tokens):
    responses = await asyncio.gather(*(auth.refresh_tokens(tokens) for _ in range(5)))

    assert len({response.json()["refresh_token"] for response in responses}) == 1


async def test_refresh_token_is_refused_once_its_successor_was_used(auth, tokens):
    await auth.refresh_tokens((await auth.refresh_tokens(tokens)).json())

    assert (await auth.refresh_tokens(tokens)).json()["code"] == "session_expired"


async def test_reuse_of_a_superseded_token_revokes_the_session(auth, tokens):
    second_tokens = (await auth.refresh_tokens(tokens)).json()
    third_tokens = (await auth.refresh_tokens(second_tokens)).json()

    await auth.refresh_tokens(tokens)

    assert (await auth.refresh_tokens(third_tokens)).json()["code"] == "session_expired"


async def test_session_expires_after_180_idle_days(auth, tokens, clock):
    clock.advance(days=180)

    assert (await auth.refresh_tokens(tokens)).json()["code"] == "session_expired"


async def test_refresh_extends_the_session(auth, tokens, clock):
    clock.advance(days=179)
    new_tokens = (await auth.refresh_tokens(tokens)).json()
    clock.advance(days=179)

    assert (await auth.refresh_tokens(new_tokens)).status_code == 200


async def test_access_token_is_not_a_refresh_token(auth, tokens):
    response = await auth.refresh_tokens({"refresh_token": tokens["access_token"]})

    assert response.json()["code"] == "session_expired"


async def test_refresh_token_is_not_an_access_token(auth, tokens):
    assert (await auth.get_profile(tokens["refresh_token"])).status_code == 401


async def test_sign_out_revokes_the_session(auth, tokens, guest_client):
    await guest_client.post("/auth/sign-out", json={"refresh_token": tokens["refresh_token"]})

    assert (await auth.refresh_tokens(tokens)).json()["code"] == "session_expired"


async def test_sign_out_leaves_other_devices_signed_in(auth, tokens, guest_client):
    other_device_tokens = await auth.sign_in()

    await guest_client.post("/auth/sign-out", json={"refresh_token": tokens["refresh_token"]})

    assert (await auth.refresh_tokens(other_device_tokens)).status_code == 200


async def test_sign_out_accepts_an_invalid_token(guest_client):
    response = await guest_client.post("/auth/sign-out", json={"refresh_token": "無效"})

    assert response.status_code == 204
