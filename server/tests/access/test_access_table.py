import pytest

from tests.access.operations import OK, list_operations

# `conftest.py` defines the callers.
CALLERS = [
    "no_token",
    "guest",
    "other_fan",
    "pro_owner",
    "lapsed_owner",
    "suspended_owner",
    "moderator",
]
NON_OWNERS = ["other_fan", "moderator"]

# A rule maps each caller that it refuses to the error code.
PUBLIC = {}
ANY_TOKEN = {"no_token": "invalid_token"}
SIGNED_IN = ANY_TOKEN | {"guest": "sign_in_required"}
OWNER = SIGNED_IN | dict.fromkeys(NON_OWNERS, "not_found")
PRO = SIGNED_IN | {"lapsed_owner": "pro_required", "moderator": "pro_required"}
NOT_SUSPENDED = SIGNED_IN | {"suspended_owner": "suspended"}
MODERATOR = {name: "moderator_required" for name in CALLERS if name != "moderator"} | SIGNED_IN

ACCESS_RULES = {
    "GET /games/today": ANY_TOKEN,
    "GET /games/{game_id}": ANY_TOKEN,
    "GET /games/{game_id}/log": ANY_TOKEN,
    "GET /games/{game_id}/lineups": ANY_TOKEN,
    "GET /games/{game_id}/box-score": ANY_TOKEN,
    "GET /games/{game_id}/pitch-data": PRO,
    "GET /seasons": ANY_TOKEN,
    "GET /seasons/{season}/schedule": ANY_TOKEN,
    "GET /chat/rooms/{room_id}/messages": ANY_TOKEN,
    "GET /chat/quota": SIGNED_IN,
    "GET /chat/games": ANY_TOKEN,
    "GET /chat/games/{game_id}/schedule": ANY_TOKEN,
    "GET /chat/games/{game_id}/plays": ANY_TOKEN,
    "GET /chat/games/{game_id}/threads": ANY_TOKEN,
    "POST /chat/games/{game_id}/threads": NOT_SUSPENDED,
    "GET /health": PUBLIC,
    "GET /standings": ANY_TOKEN,
    "GET /team-stats": ANY_TOKEN,
    "GET /leaderboards": ANY_TOKEN,
    "GET /news": ANY_TOKEN,
    "GET /news/{item_id}": ANY_TOKEN,
    "POST /diary/changes": SIGNED_IN,
    "GET /diary/changes": SIGNED_IN,
    "POST /diary/migrate": SIGNED_IN,
    "GET /diary/games": ANY_TOKEN,
    # The example names the key of the owner's photo, which nobody else can replace.
    "POST /media": SIGNED_IN | dict.fromkeys(NON_OWNERS, "invalid_request"),
    "GET /media/{key}": SIGNED_IN | dict.fromkeys(NON_OWNERS, "photo_not_found"),
    "POST /check-ins": SIGNED_IN,
    "GET /seasons/{season}/check-ins": SIGNED_IN,
    "GET /achievements": SIGNED_IN,
    "POST /auth/guest": PUBLIC,
    "POST /auth/request": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/sign-out": ANY_TOKEN,
    "GET /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "POST /me/accept-rules": SIGNED_IN,
    "GET /alerts/preferences": SIGNED_IN,
    "PUT /alerts/preferences/{category}": SIGNED_IN,
    "PUT /alerts/device": SIGNED_IN,
    "POST /alerts/device/unlink": ANY_TOKEN,
    "GET /live-activities/{game_id}/score": ANY_TOKEN,
    "PUT /live-activities/{game_id}": ANY_TOKEN,
    "DELETE /live-activities/{game_id}": ANY_TOKEN,
    "GET /swap/listings": ANY_TOKEN,
    "POST /swap/listings": PRO | NOT_SUSPENDED,
    "GET /swap/listings/{listing_id}": ANY_TOKEN,
    "PUT /swap/listings/{listing_id}": OWNER | PRO | NOT_SUSPENDED,
    "DELETE /swap/listings/{listing_id}": OWNER | NOT_SUSPENDED,
    "PUT /swap/listings/{listing_id}/status": OWNER | NOT_SUSPENDED,
    "GET /swap/listings/{listing_id}/comments": ANY_TOKEN,
    "POST /swap/listings/{listing_id}/comments": PRO | NOT_SUSPENDED,
    "DELETE /swap/comments/{comment_id}": NOT_SUSPENDED,
    "GET /moderation/counts": MODERATOR,
    "GET /moderation/reported": MODERATOR,
    "GET /moderation/held": MODERATOR,
    "GET /moderation/context": MODERATOR,
    "POST /moderation/decisions": MODERATOR,
    "POST /moderation/news": MODERATOR,
    "POST /moderation/theme-days": MODERATOR,
    "DELETE /moderation/theme-days/{team_id}/{theme_date}": MODERATOR,
    "GET /moderation/actions": MODERATOR,
    "POST /moderation/actions/{action_id}/undo": MODERATOR,
    "POST /reports": NOT_SUSPENDED,
    "GET /blocks": SIGNED_IN,
    "PUT /blocks/{user_id}": SIGNED_IN,
    "DELETE /blocks/{user_id}": SIGNED_IN,
    "GET /ads/banner": ANY_TOKEN,
    "GET /billing/status": SIGNED_IN,
    "POST /billing/purchases": SIGNED_IN,
    "POST /billing/app-store/notifications": PUBLIC,
    "GET /contact": ANY_TOKEN,
    "GET /legal/{language}/{document}": PUBLIC,
    "SOCKET room:join": ANY_TOKEN,
    "SOCKET room:leave": ANY_TOKEN,
    "SOCKET message:send": NOT_SUSPENDED,
}


def test_table_lists_every_route_and_socket_event(app):
    routes = {
        f"{method.upper()} {path}"
        for path, definitions in app.openapi()["paths"].items()
        for method in definitions
    }
    events = app.state.socket_server.io.handlers["/"].keys() - {"connect", "disconnect"}

    assert set(ACCESS_RULES) == routes | {f"SOCKET {event}" for event in events}


@pytest.mark.parametrize("caller", CALLERS)
async def test_caller_is_served_or_refused_as_the_table_states(client, examples, caller):
    codes = {}
    for operation in list_operations():
        result = await client.call_operation(operation, **examples.build_request(operation))
        codes[operation] = result.code

    assert codes == {operation: rule.get(caller, OK) for operation, rule in ACCESS_RULES.items()}
