import json
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from homestand.alerts.push.apns import ApnsCredentials, ApnsSender
from homestand.alerts.push.sender import PushOutcome, PushResult
from tests.support.alerts import EXPIRY_TIME, TOKEN, build_alert_push, build_live_score_push
from tests.support.clock import DEFAULT_TIME
from tests.support.games import DRAGONS, GAME_ID

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
NOW_SECONDS = int(DEFAULT_TIME.timestamp())
EXPIRY_SECONDS = int(EXPIRY_TIME.timestamp())


@pytest.fixture
def sender(gateway, clock):
    credentials = ApnsCredentials(
        team_id="TEAM",
        key_id="KEY",
        signing_key=jwt.Key.load(PRIVATE_KEY, "ES256"),
        bundle_id="tw.homestand.app",
    )
    transport = httpx.MockTransport(gateway.handle_request)
    client = httpx.AsyncClient(base_url="http://localhost", transport=transport)
    return ApnsSender(client, credentials, clock)


def get_apns_headers(request):
    return {name: value for name, value in request.headers.items() if name.startswith("apns-")}


def list_provider_tokens(gateway):
    return [request.headers["authorization"].split()[1] for request in gateway.requests]


async def test_alert_request(gateway, sender):
    result = await sender.send_push(build_alert_push())

    [request] = gateway.requests
    assert (result.outcome, request.url.path) == (PushOutcome.ACCEPTED, f"/3/device/{TOKEN}")
    assert get_apns_headers(request) == {
        "apns-topic": "tw.homestand.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": f"{GAME_ID}:run:7:bottom:5",
        "apns-expiration": str(EXPIRY_SECONDS),
    }
    assert json.loads(request.content) == {
        "aps": {
            "alert": {"title": "味全龍得分！", "body": "7局下 周柏宇二壘安打"},
            "sound": "default",
            "thread-id": GAME_ID,
        },
        "body": {
            "category": "team_score",
            "game_id": GAME_ID,
            "news_item_id": None,
            "team_id": DRAGONS,
        },
    }


@pytest.mark.parametrize(("is_urgent", "expected_priority"), [(True, "10"), (False, "5")])
async def test_live_score_request(gateway, sender, is_urgent, expected_priority):
    push = build_live_score_push(is_urgent=is_urgent)

    await sender.send_push(push)

    [request] = gateway.requests
    assert get_apns_headers(request) == {
        "apns-topic": "tw.homestand.app.push-type.liveactivity",
        "apns-push-type": "liveactivity",
        "apns-priority": expected_priority,
        "apns-expiration": str(EXPIRY_SECONDS),
    }
    assert json.loads(request.content)["aps"] == {
        "timestamp": NOW_SECONDS,
        "event": "update",
        "stale-date": EXPIRY_SECONDS,
        "content-state": {"name": "LiveScore", "props": push.message.score.model_dump_json()},
    }


async def test_final_score_ends_the_activity(gateway, sender):
    await sender.send_push(build_live_score_push(is_over=True))

    aps = json.loads(gateway.requests[0].content)["aps"]
    assert (aps["event"], aps["dismissal-date"]) == ("end", NOW_SECONDS + 3600)


async def test_provider_token_is_signed_for_the_team(gateway, sender):
    await sender.send_push(build_alert_push())

    [token] = list_provider_tokens(gateway)
    public_key = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
    assert jwt.decode(token, public_key, ["ES256"]) == {"iss": "TEAM", "iat": NOW_SECONDS}
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(44, 1), (45, 2)])
async def test_provider_token_lasts_45_minutes(
    gateway, sender, clock, minutes, expected_token_count
):
    await sender.send_push(build_alert_push())
    clock.advance(minutes=minutes)

    await sender.send_push(build_alert_push())

    assert len(set(list_provider_tokens(gateway))) == expected_token_count


async def test_expired_provider_token_is_replaced(gateway, sender):
    gateway.responses = [httpx.Response(403, json={"reason": "ExpiredProviderToken"})]

    result = await sender.send_push(build_alert_push())

    assert result.outcome is PushOutcome.ACCEPTED
    assert len(set(list_provider_tokens(gateway))) == 2


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [
        (410, PushResult(PushOutcome.TOKEN_UNREGISTERED, "Unregistered")),
        (410, PushResult(PushOutcome.TOKEN_UNREGISTERED, "ExpiredToken")),
        (400, PushResult(PushOutcome.TOKEN_REJECTED, "BadDeviceToken")),
        (400, PushResult(PushOutcome.TOKEN_REJECTED, "DeviceTokenNotForTopic")),
        (429, PushResult(PushOutcome.UNAVAILABLE, "TooManyProviderTokenUpdates")),
        (429, PushResult(PushOutcome.UNAVAILABLE, "TooManyRequests")),
        (500, PushResult(PushOutcome.UNAVAILABLE, "InternalServerError", timedelta(minutes=15))),
        (503, PushResult(PushOutcome.UNAVAILABLE, "ServiceUnavailable", timedelta(minutes=15))),
        (413, PushResult(PushOutcome.REQUEST_REJECTED, "PayloadTooLarge")),
        (403, PushResult(PushOutcome.REQUEST_REJECTED, "Forbidden")),
        (400, PushResult(PushOutcome.REQUEST_REJECTED, "BadTopic")),
    ],
)
async def test_refusal_is_classified(gateway, sender, status_code, expected):
    gateway.responses = [httpx.Response(status_code, json={"reason": expected.reason})]

    assert await sender.send_push(build_alert_push()) == expected


@pytest.mark.parametrize(
    ("offset_seconds", "expected"),
    [(1, PushOutcome.TOKEN_UNREGISTERED), (-1, PushOutcome.TOKEN_REJECTED)],
)
async def test_token_registered_after_its_removal_is_kept(
    gateway, sender, offset_seconds, expected
):
    body = {"reason": "Unregistered", "timestamp": (NOW_SECONDS + offset_seconds) * 1000}
    gateway.responses = [httpx.Response(410, json=body)]

    assert (await sender.send_push(build_alert_push())).outcome is expected


@pytest.mark.parametrize(
    "response", [httpx.RemoteProtocolError("GOAWAY"), httpx.Response(502, text="<html>")]
)
async def test_transport_failure_can_be_retried(gateway, sender, response):
    gateway.responses = [response]

    assert (await sender.send_push(build_alert_push())).outcome is PushOutcome.UNAVAILABLE
