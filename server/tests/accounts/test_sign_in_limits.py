import httpx
import pytest
from sqlmodel import update

from homestand.accounts.client_network import get_network
from homestand.accounts.sign_in import ATTEMPTS_PER_NETWORK, CODES_PER_NETWORK
from homestand.core.rate_limits import RateLimitCounter
from tests.support.sign_in import SignInClient


async def set_request_count(database, limit, request_count):
    async with database.begin() as session:
        await session.exec(
            update(RateLimitCounter)
            .where(RateLimitCounter.name == limit.name)
            .values(request_count=request_count)
        )


async def test_sixth_code_for_one_email_in_an_hour_is_refused_with_the_wait(auth, clock):
    for _ in range(5):
        await auth.obtain_code()
        clock.advance(minutes=1)

    error = (await auth.request_code()).json()

    assert (error["code"], error["details"]) == ("rate_limited", {"retry_after_seconds": 55 * 60})


async def test_new_code_does_not_reset_the_attempts_per_email(auth):
    for _ in range(3):
        await auth.submit_incorrect_codes(await auth.obtain_code(), count=5)

    response = await auth.verify_code(await auth.obtain_code())

    assert response.json()["code"] == "rate_limited"


async def test_attempts_without_a_code_do_not_lock_the_email_out(auth):
    await auth.submit_incorrect_codes("123456", count=16)

    assert (await auth.verify_code(await auth.obtain_code())).status_code == 200


async def test_thousandth_fan_behind_one_address_can_sign_in(auth, database):
    await auth.sign_in("first@example.com")
    await set_request_count(database, CODES_PER_NETWORK, 999)
    await set_request_count(database, ATTEMPTS_PER_NETWORK, 1500)

    assert (await auth.verify_code(await auth.obtain_code())).status_code == 200


async def test_codes_per_network_are_limited_across_emails(auth, database):
    await auth.obtain_code("first@example.com")
    await set_request_count(database, CODES_PER_NETWORK, CODES_PER_NETWORK.max_count)

    assert (await auth.request_code()).json()["code"] == "rate_limited"


async def test_attempts_per_network_are_limited_across_emails(auth, database):
    await auth.sign_in("first@example.com")
    await set_request_count(database, ATTEMPTS_PER_NETWORK, ATTEMPTS_PER_NETWORK.max_count)

    assert (await auth.verify_code(await auth.obtain_code())).json()["code"] == "rate_limited"


async def test_limit_of_one_network_does_not_affect_another(app, auth, mail_sender, database):
    await auth.obtain_code("first@example.com")
    await set_request_count(database, CODES_PER_NETWORK, CODES_PER_NETWORK.max_count)
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 50000))
    http_client = httpx.AsyncClient(transport=transport, base_url="http://localhost")

    assert (await SignInClient(http_client, mail_sender).request_code()).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
        ("", ""),
    ],
)
def test_get_network_groups_the_addresses_of_one_subscriber(host, expected_network):
    assert get_network(host) == expected_network
