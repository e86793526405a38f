from datetime import timedelta

import pytest

from tests.support.games import DRAGONS
from tests.support.users import create_user


@pytest.fixture
async def client(database, create_client):
    user = await create_user(database, favorite_team_id=DRAGONS, rules_accepted_at=None)
    return create_client(user)


@pytest.fixture
async def suspended_client(database, create_client, clock):
    user = await create_user(database, suspended_until=clock.now() + timedelta(days=7))
    return create_client(user)


@pytest.mark.parametrize(
    "update",
    [
        {"display_name": "府城路人"},
        {"favorite_team_id": "ADD011"},
        {"favorite_team_id": None},
        {"language": "en"},
    ],
)
async def test_update_changes_only_the_given_field(client, update):
    original_profile = (await client.get("/me")).json()

    await client.patch("/me", json=update)

    assert (await client.get("/me")).json() == original_profile | update


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("display_name", " "),
        ("display_name", "安" * 21),
        ("display_name", "a\x00b"),
        ("favorite_team_id", "ZZZ011"),
        ("language", "ja"),
    ],
)
async def test_invalid_value_is_refused_with_its_field(client, field, value):
    response = await client.patch("/me", json={field: value})

    assert response.json()["details"] == {"field": f"body.{field}"}


async def test_abusive_display_name_is_refused(client):
    response = await client.patch("/me", json={"display_name": "幹你娘"})

    assert response.json()["code"] == "display_name_rejected"


async def test_suspended_user_cannot_change_the_display_name(suspended_client):
    response = await suspended_client.patch("/me", json={"display_name": "府城路人"})

    assert response.json()["code"] == "suspended"


async def test_suspended_user_can_change_preferences(suspended_client):
    response = await suspended_client.patch("/me", json={"favorite_team_id": DRAGONS})

    assert response.json()["favorite_team_id"] == DRAGONS


@pytest.mark.parametrize(("elapsed_days", "is_reported"), [(6, True), (7, False)])
async def test_profile_reports_a_suspension_until_it_ends(
    suspended_client, clock, elapsed_days, is_reported
):
    clock.advance(days=elapsed_days)

    profile = (await suspended_client.get("/me")).json()

    assert (profile["suspended_until"] is not None) is is_reported


async def test_accepting_the_rules_is_stored(client):
    await client.post("/me/accept-rules")

    assert (await client.get("/me")).json()["has_accepted_rules"]
