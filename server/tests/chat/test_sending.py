import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from homestand.accounts.models import User
from homestand.chat.models import Message
from tests.support.chat import create_message, emit_message, get_error_code
from tests.support.database import select_rows
from tests.support.users import DISTANT_FUTURE, create_user


async def suspend_user(database, user, clock):
    async with database.begin() as session:
        (await session.get_one(User, user.id)).suspended_until = clock.now() + timedelta(days=7)


async def test_acknowledgement_holds_the_trimmed_message(author_socket):
    message = (await emit_message(author_socket, "　好球 \n"))["data"]["message"]

    assert (message["text"], message["author"]["display_name"]) == ("好球", "府城路人")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param("😀" * 500, None, id="longest"),
        pytest.param("球" * 501, "invalid_request", id="too_long"),
        pytest.param(" \n", "invalid_request", id="blank"),
        pytest.param("a\x00b", "invalid_request", id="nul"),
    ],
)
async def test_text_is_validated(author_socket, text, expected_code):
    assert get_error_code(await emit_message(author_socket, text)) == expected_code


async def test_guest_cannot_send(connect_socket):
    assert get_error_code(await emit_message(await connect_socket(None))) == "sign_in_required"


async def test_sending_requires_accepted_rules(database, connect_socket):
    socket = await connect_socket(await create_user(database, rules_accepted_at=None))

    assert get_error_code(await emit_message(socket)) == "rules_not_accepted"


async def test_suspension_applies_to_an_open_socket(database, clock, author, author_socket):
    await suspend_user(database, author, clock)

    assert get_error_code(await emit_message(author_socket)) == "suspended"


async def test_socket_cannot_send_after_its_token_expires(clock, author_socket):
    clock.set_time(DISTANT_FUTURE)

    assert get_error_code(await emit_message(author_socket)) == "invalid_token"


async def test_socket_cannot_send_after_its_account_is_deleted(
    create_client, author, author_socket
):
    (await create_client(author).delete("/me")).raise_for_status()

    assert get_error_code(await emit_message(author_socket)) == "invalid_token"


async def test_concurrent_retries_store_one_message(database, connect_socket, author):
    sockets = [await connect_socket(author) for _ in range(3)]
    message_id = uuid4()

    acknowledgements = await asyncio.gather(
        *(emit_message(socket, message_id=message_id) for socket in sockets)
    )

    assert list(map(get_error_code, acknowledgements)) == [None] * 3
    assert len(await select_rows(database, Message)) == 1


async def test_retry_of_a_stored_message_succeeds_after_a_suspension(
    database, clock, author, author_socket
):
    message = await create_message(database, author)
    await suspend_user(database, author, clock)

    acknowledgement = await emit_message(author_socket, message_id=message.id)

    assert acknowledgement["data"]["message"]["text"] == message.text


async def test_id_of_another_users_message_is_refused(database, reader, author_socket):
    message = await create_message(database, reader)

    acknowledgement = await emit_message(author_socket, message_id=message.id)

    assert get_error_code(acknowledgement) == "invalid_request"
