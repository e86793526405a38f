import asyncio
from collections import Counter
from datetime import datetime, time, timedelta
from uuid import uuid4

from homestand.chat.models import DailyPostCount, Message
from homestand.core.clock import TAIPEI
from homestand.core.rate_limits import RateLimitCounter
from homestand.moderation.write_guard import BURST_LIMIT
from tests.support.chat import emit_message, get_error_code
from tests.support.database import insert_rows, select_rows
from tests.support.games import GAME_ID, TODAY, TOMORROW, create_game
from tests.support.swap import HELD_TEXT
from tests.support.users import DISTANT_FUTURE, create_user

TAIPEI_MIDNIGHT = datetime.combine(TOMORROW, time.min, TAIPEI)


async def exhaust_quota(database, user):
    await insert_rows(database, DailyPostCount(user_id=user.id, date=TODAY, count=30))


async def fetch_remaining_count(client):
    return (await client.get("/chat/quota")).raise_for_status().json()["remaining_count"]


async def test_100_concurrent_sends_admit_exactly_30(
    database, second_server_url, server_url, connect_socket, author
):
    sockets = [await connect_socket(author, url) for url in [server_url, second_server_url] * 5]

    acknowledgements = await asyncio.gather(*map(emit_message, sockets * 10))

    assert Counter(map(get_error_code, acknowledgements)) == {None: 30, "daily_limit_reached": 70}
    assert len(await select_rows(database, Message)) == 30


async def test_held_message_counts(create_client, author, author_socket):
    acknowledgement = await emit_message(author_socket, HELD_TEXT)

    assert acknowledgement["data"]["message"]["state"] == "held"
    assert await fetch_remaining_count(create_client(author)) == 29


async def test_refused_message_does_not_count(database, create_client, author, author_socket):
    await create_game(database, date=TOMORROW)

    acknowledgement = await emit_message(author_socket, room_id=GAME_ID)

    assert get_error_code(acknowledgement) == "room_not_open"
    assert await fetch_remaining_count(create_client(author)) == 30


async def test_retried_message_counts_once(author_socket):
    message_id = uuid4()
    await emit_message(author_socket, message_id=message_id)

    acknowledgement = await emit_message(author_socket, message_id=message_id)

    assert acknowledgement["data"]["quota"]["remaining_count"] == 29


async def test_limit_holds_until_taipei_midnight(database, clock, author, author_socket):
    await exhaust_quota(database, author)
    clock.set_time(TAIPEI_MIDNIGHT - timedelta(seconds=1))

    assert get_error_code(await emit_message(author_socket)) == "daily_limit_reached"


async def test_count_resets_at_taipei_midnight(
    database, clock, create_client, author, author_socket
):
    await exhaust_quota(database, author)
    clock.set_time(TAIPEI_MIDNIGHT)

    assert await fetch_remaining_count(create_client(author)) == 30
    assert (await emit_message(author_socket))["data"]["quota"]["remaining_count"] == 29


async def test_quota_names_the_next_taipei_midnight(create_client, author):
    quota = (await create_client(author).get("/chat/quota")).json()

    assert datetime.fromisoformat(quota["resets_at"]) == TAIPEI_MIDNIGHT


async def test_pro_user_has_no_daily_limit(database, connect_socket):
    user = await create_user(database, pro_until=DISTANT_FUTURE)
    await exhaust_quota(database, user)

    acknowledgement = await emit_message(await connect_socket(user))

    assert acknowledgement["data"]["quota"]["remaining_count"] is None


async def test_pro_user_has_the_burst_limit(database, clock, connect_socket):
    user = await create_user(database, pro_until=DISTANT_FUTURE)
    counter = RateLimitCounter(
        name=BURST_LIMIT.name,
        key=str(user.id),
        request_count=BURST_LIMIT.max_count,
        expires_at=clock.now() + BURST_LIMIT.window,
    )
    await insert_rows(database, counter)

    assert get_error_code(await emit_message(await connect_socket(user))) == "rate_limited"
