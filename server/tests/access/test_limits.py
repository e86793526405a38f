"""Size limits. `tests/media/test_uploads.py` covers photos."""

from homestand.core.sockets import MAX_FRAME_BYTES
from tests.access.operations import ROUTES, build_request_schema, build_url, list_operations
from tests.support.waiting import wait_until

KIBIBYTE = 1024
CHUNK = b" " * 16 * KIBIBYTE
JSON_ROUTES = [
    route
    for route, definition in ROUTES.items()
    if "application/json" in definition.get("requestBody", {}).get("content", {})
]
BODY_LIMITS = dict.fromkeys(JSON_ROUTES, 64 * KIBIBYTE) | {
    "POST /diary/changes": 1024 * KIBIBYTE,
    "POST /diary/migrate": 1024 * KIBIBYTE,
}
BOUND_KEYWORDS = {"maxLength", "maxItems", "maximum", "exclusiveMaximum", "enum", "format"}


class EndlessBody:
    read_byte_count = 0

    async def __aiter__(self):
        while True:
            yield CHUNK
            self.read_byte_count += len(CHUNK)


async def send_endless_bodies(client, examples, headers):
    """Map each route to its status, and the bytes that it read before the chunk that it refused."""
    outcomes = {}
    for route in JSON_ROUTES:
        method, path = route.split()
        url = build_url(path, examples.build_request(route)["parameters"])
        body = EndlessBody()
        response = await client.http_client.request(method, url, content=body, headers=headers)
        outcomes[route] = (response.status_code, body.read_byte_count)
    return outcomes


def find_unbounded_fields(schema, path):
    is_bounded = schema.keys() & BOUND_KEYWORDS or not {"*", "+"} & set(schema.get("pattern", "*"))
    if schema.get("type") in ("string", "array", "integer", "number") and not is_bounded:
        yield path
    for name, member in schema.get("properties", {}).items():
        yield from find_unbounded_fields(member, f"{path}.{name}")
    for alternative in schema.get("anyOf", []):
        yield from find_unbounded_fields(alternative, path)
    if "items" in schema:
        yield from find_unbounded_fields(schema["items"], f"{path}[]")


def test_every_request_field_has_an_upper_bound():
    unbounded_fields = [
        field
        for operation in list_operations()
        for field in find_unbounded_fields(build_request_schema(operation), operation)
    ]

    assert unbounded_fields == []


async def test_declared_length_over_the_limit_is_refused_unread(client, examples):
    headers = {"Content-Length": str(max(BODY_LIMITS.values()) + 1)}

    outcomes = await send_endless_bodies(client, examples, headers)

    assert outcomes == dict.fromkeys(JSON_ROUTES, (413, 0))


async def test_chunked_body_is_aborted_at_the_limit(client, examples):
    outcomes = await send_endless_bodies(client, examples, headers={})

    assert outcomes == {route: (413, limit) for route, limit in BODY_LIMITS.items()}


async def test_frame_over_the_limit_closes_the_socket(app, client):
    async def is_disconnected():
        return not app.state.socket_server.connections

    await client.socket.client.emit("room:join", {"room_id": "a" * MAX_FRAME_BYTES})

    await wait_until(is_disconnected)
