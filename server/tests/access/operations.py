"""Calls routes and socket events through one interface.

An operation is named like `GET /news/{item_id}` or `SOCKET room:join`.
"""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, urlencode

import httpx

from tests.support.sockets import RecordingSocket

OK = "ok"
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ROUTES = {
    f"{method.upper()} {path}": definition
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
SOCKET_PAYLOAD_SCHEMAS = {
    "SOCKET room:join": "RoomReference",
    "SOCKET message:send": "NewMessage",
    "SOCKET room:leave": "RoomReference",
}


def list_operations():
    """Deletions come last, so that the other operations find their data."""
    return sorted(
        [*ROUTES, *SOCKET_PAYLOAD_SCHEMAS],
        key=lambda operation: (operation.startswith("DELETE"), operation == "DELETE /me"),
    )


def list_parameters(operation):
    return ROUTES.get(operation, {}).get("parameters", [])


def build_request_schema(operation):
    parameters = {item["name"]: item["schema"] for item in list_parameters(operation)}
    properties = {"parameters": {"properties": parameters}}
    if operation in SOCKET_PAYLOAD_SCHEMAS:
        properties["body"] = {"$ref": SOCKET_PAYLOAD_SCHEMAS[operation]}
    else:
        content = ROUTES[operation].get("requestBody", {}).get("content", {})
        if "application/json" in content:
            properties["body"] = content["application/json"]["schema"]
    return _inline_references({"properties": properties})


def _inline_references(schema):
    match schema:
        case {"$ref": reference}:
            name = reference.rpartition("/")[2]
            return _inline_references(OPENAPI_DOCUMENT["components"]["schemas"][name])
        case dict():
            return {key: _inline_references(member) for key, member in schema.items()}
        case list():
            return [_inline_references(item) for item in schema]
    return schema


@dataclass(frozen=True)
class Result:
    """`code` is `OK` or the error code."""

    code: str
    text: str


@dataclass(frozen=True)
class OperationClient:
    http_client: httpx.AsyncClient
    socket: RecordingSocket

    async def call_operation(self, operation, *, parameters, body):
        method, target = operation.split()
        if method == "SOCKET":
            return await self._emit_event(target, body)
        url = build_url(target, parameters)
        response = await self.http_client.request(method, url, **_encode_body(body))
        return Result(response.json()["code"] if response.is_error else OK, response.text)

    async def _emit_event(self, event, payload):
        if self.socket.refusal_code:
            return Result(self.socket.refusal_code, "")
        acknowledgement = await self.socket.emit_event(event, payload)
        code = acknowledgement["error"]["code"] if "error" in acknowledgement else OK
        return Result(code, json.dumps(acknowledgement))


def build_url(path_template, parameters):
    """A parameter that `path_template` does not name goes in the query."""
    path_values, query_values = {}, {}
    for name, value in parameters.items():
        if f"{{{name}}}" in path_template:
            path_values[name] = quote(str(value), safe="", errors="surrogatepass")
        elif value is not None:
            query_values[name] = value
    query = urlencode(query_values, doseq=True, errors="surrogatepass")
    return f"{path_template.format_map(path_values)}?{query}"


def _encode_body(body):
    if body is None:
        return {}
    if isinstance(body, bytes):
        return {"files": {"file": ("photo.jpg", body)}}
    # httpx's own encoder refuses NaN and lone surrogates.
    return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
