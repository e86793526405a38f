import asyncio
import json
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from homestand.alerts.push.fcm import FcmSender
from homestand.alerts.push.google_oauth import ServiceAccount
from homestand.alerts.push.sender import PushOutcome, PushResult
from tests.support.alerts import TOKEN, build_alert_push, build_live_score_push, encode_private_key
from tests.support.games import GAME_ID

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
ACCOUNT = ServiceAccount(
    project_id="homestand",
    client_email="push@example.com",
    private_key=encode_private_key(PRIVATE_KEY),
    token_uri="http://localhost/token",
)


def build_token_response(access_token):
    return httpx.Response(200, json={"access_token": access_token, "expires_in": 3600})


def build_refusal(status_code, *details, headers=None):
    return httpx.Response(status_code, json={"error": {"details": details}}, headers=headers)


@pytest.fixture
def sender(gateway, clock):
    gateway.responses = [build_token_response("first")]
    transport = httpx.MockTransport(gateway.handle_request)
    client = httpx.AsyncClient(base_url="http://localhost", transport=transport)
    return FcmSender(client, ACCOUNT, clock)


async def test_alert_request(gateway, sender):
    push = build_alert_push()

    result = await sender.send_push(push)

    request = gateway.requests[-1]
    assert result.outcome is PushOutcome.ACCEPTED
    assert request.url.path == "/v1/projects/homestand/messages:send"
    assert json.loads(request.content)["message"] == {
        "token": TOKEN,
        "android": {"priority": "HIGH", "ttl": "600s"},
        "data": {
            "title": "味全龍得分！",
            "message": "7局下 周柏宇二壘安打",
            "body": push.message.payload.model_dump_json(),
            "channelId": "games",
            "tag": f"{GAME_ID}:run:7:bottom:5",
        },
    }


@pytest.mark.parametrize(("is_urgent", "expected_priority"), [(True, "HIGH"), (False, "NORMAL")])
async def test_live_score_request_has_no_visible_text(
    gateway, sender, is_urgent, expected_priority
):
    push = build_live_score_push(is_urgent=is_urgent)

    await sender.send_push(push)

    assert json.loads(gateway.requests[-1].content)["message"] == {
        "token": TOKEN,
        "android": {"priority": expected_priority, "ttl": "600s"},
        "data": {"body": push.message.score.model_dump_json()},
    }


async def test_access_token_is_requested_with_a_signed_assertion(gateway, sender):
    await sender.send_push(build_alert_push())

    form = httpx.QueryParams(gateway.requests[0].content)
    claims = jwt.decode(
        form["assertion"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
        ["RS256"],
        audience=ACCOUNT.token_uri,
        issuer=ACCOUNT.client_email,
        options={"verify_exp": False},
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


async def test_sends_share_one_access_token(gateway, sender):
    await asyncio.gather(*(sender.send_push(build_alert_push()) for _ in range(3)))

    authorizations = [request.headers.get("Authorization") for request in gateway.requests]
    assert authorizations == [None, "Bearer first", "Bearer first", "Bearer first"]


async def test_access_token_is_replaced_before_it_expires(gateway, sender, clock):
    await sender.send_push(build_alert_push())
    clock.advance(minutes=55)
    gateway.responses = [build_token_response("second")]

    await sender.send_push(build_alert_push())

    assert gateway.requests[-1].headers["Authorization"] == "Bearer second"


@pytest.mark.parametrize(
    ("second_status_code", "expected"),
    [(200, PushOutcome.ACCEPTED), (401, PushOutcome.REQUEST_REJECTED)],
)
async def test_rejected_access_token_is_replaced_once(
    gateway, sender, second_status_code, expected
):
    gateway.responses += [
        httpx.Response(401),
        build_token_response("second"),
        httpx.Response(second_status_code),
    ]

    result = await sender.send_push(build_alert_push())

    assert result.outcome is expected
    assert gateway.requests[-1].headers["Authorization"] == "Bearer second"


async def test_failed_token_request_is_not_repeated_for_each_push(gateway, sender):
    gateway.responses = [httpx.Response(400, json={"error": "invalid_grant"})]

    results = [await sender.send_push(build_alert_push()) for _ in range(3)]

    assert {result.outcome for result in results} == {PushOutcome.UNAVAILABLE}
    assert len(gateway.requests) == 1


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [
        (404, PushResult(PushOutcome.TOKEN_UNREGISTERED, "UNREGISTERED")),
        (400, PushResult(PushOutcome.REQUEST_REJECTED, "INVALID_ARGUMENT")),
        (403, PushResult(PushOutcome.TOKEN_REJECTED, "SENDER_ID_MISMATCH")),
        (429, PushResult(PushOutcome.UNAVAILABLE, "QUOTA_EXCEEDED", timedelta(minutes=1))),
        (503, PushResult(PushOutcome.UNAVAILABLE, "UNAVAILABLE")),
        (500, PushResult(PushOutcome.UNAVAILABLE, "INTERNAL")),
    ],
)
async def test_refusal_is_classified(gateway, sender, status_code, expected):
    gateway.responses.append(build_refusal(status_code, {"errorCode": expected.reason}))

    assert await sender.send_push(build_alert_push()) == expected


@pytest.mark.parametrize(
    ("field", "expected"),
    [("message.token", PushOutcome.TOKEN_REJECTED), ("message.data", PushOutcome.REQUEST_REJECTED)],
)
async def test_invalid_argument_is_classified_by_its_field(gateway, sender, field, expected):
    details = [{"errorCode": "INVALID_ARGUMENT"}, {"fieldViolations": [{"field": field}]}]
    gateway.responses.append(build_refusal(400, *details))

    assert (await sender.send_push(build_alert_push())).outcome is expected


async def test_404_for_a_wrong_project_keeps_the_token(gateway, sender):
    gateway.responses.append(httpx.Response(404, text="<html>"))

    assert (await sender.send_push(build_alert_push())).outcome is PushOutcome.REQUEST_REJECTED


async def test_retry_after_header_sets_the_delay(gateway, sender):
    gateway.responses.append(build_refusal(503, headers={"Retry-After": "120"}))

    assert (await sender.send_push(build_alert_push())).retry_delay == timedelta(minutes=2)


async def test_timeout_can_be_retried(gateway, sender):
    gateway.responses.append(httpx.ReadTimeout("timed out"))

    assert (await sender.send_push(build_alert_push())).outcome is PushOutcome.UNAVAILABLE
