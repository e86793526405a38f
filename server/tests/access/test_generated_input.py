"""No input makes an operation fail: it is served, or refused with a code that names the cause."""

import math
import re

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema
from sqlmodel import delete

from homestand.core.errors import ErrorCode
from homestand.core.rate_limits import RateLimitCounter
from tests.access.operations import build_request_schema, list_operations

REQUESTS_PER_OPERATION = 8
SERVER_ERROR_CODES = {code for code in ErrorCode if code.status_code >= 500}

EXTREME_STRINGS = ["", "a\x00b", "\ud800", "\u200b", "%_\\'\"{}", "龍" * 2000]
EXTREME_NUMBERS = [-1, 2**31, 2**63, 10**400, 1e308, math.inf, math.nan]
EXTREME_DATES = [
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2026-09-12T00:00:00+23:59",
    "2026-09-12T00:00:00",
]
EXTREME_CURSORS = [f"{'9' * 17}-{'f' * 32}", f"f:{2**63}", "\x00"]


def generate_extreme_variants(value):
    """Yield copies of a JSON value, each with one scalar replaced."""
    match value:
        case dict():
            for key, member in value.items():
                yield from (value | {key: variant} for variant in generate_extreme_variants(member))
            if "cursor" in value:
                yield from (value | {"cursor": cursor} for cursor in EXTREME_CURSORS)
        case [first_item, *_]:
            yield [first_item, first_item]
            yield from ([variant] for variant in generate_extreme_variants(first_item))
        case str() if re.match(r"\d{4}-\d\d-\d\d", value):
            yield from EXTREME_DATES
        case str():
            yield from EXTREME_STRINGS
        case int() | float():
            yield from EXTREME_NUMBERS


def list_extreme_requests(operation, examples):
    def list_variants():
        return list(generate_extreme_variants(examples.build_request(operation)))

    # Each request derives from its own example, and so has its own client ids.
    return [list_variants()[index] for index in range(len(list_variants()))]


def build_strategy(schema, example):
    """Each field follows `schema` or keeps its value from `example`, whose ids exist."""
    match example:
        case dict():
            fields = {name: st.just(value) for name, value in example.items()}
            for name, field_schema in schema["properties"].items():
                fields[name] = build_strategy(field_schema, example.get(name))
            return st.fixed_dictionaries(fields)
        case [dict() as first_item]:
            return st.lists(build_strategy(schema["items"], first_item), max_size=3)
    generated_values = from_schema(schema, custom_formats={"uuid": st.uuids().map(str)})
    return generated_values if example is None else st.just(example) | generated_values


def list_generated_requests(operation, examples):
    requests = []

    @settings(
        max_examples=REQUESTS_PER_OPERATION,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(build_strategy(build_request_schema(operation), examples.build_request(operation)))
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


@pytest.mark.parametrize("list_requests", [list_extreme_requests, list_generated_requests])
async def test_no_request_causes_a_server_error(client, examples, database, list_requests):
    failures = []
    for operation in list_operations():
        async with database.begin() as session:
            await session.exec(delete(RateLimitCounter))
        for request in list_requests(operation, examples):
            result = await client.call_operation(operation, **request)
            if result.code in SERVER_ERROR_CODES:
                failures.append(f"{operation} {request!a:.1000}")

    assert not failures, "\n".join(failures)
