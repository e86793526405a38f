import httpx
import pytest

from homestand.core.errors import ErrorCode
from homestand.core.outages import Dependency, DependencyError, record_dependency_failure
from homestand.games.source import record_source_success
from homestand.health.service import record_heartbeat
from homestand.main import create_app


@pytest.fixture(autouse=True)
async def running_worker(database, clock):
    async with database.begin() as session:
        await record_heartbeat(session, now=clock.now())
        await record_source_success(session, now=clock.now())


async def fetch_health(client):
    return (await client.get("/health")).raise_for_status().json()


async def test_health_is_ok_without_a_token(anonymous_client):
    assert (await fetch_health(anonymous_client))["status"] == "ok"


async def test_missed_heartbeats_degrade_health(clock, anonymous_client):
    clock.advance(seconds=46)

    health = await fetch_health(anonymous_client)

    assert (health["status"], health["worker"]["is_running"]) == ("degraded", False)


async def test_dependency_error_in_a_route_is_listed(app, anonymous_client):
    @app.get("/example")
    async def send_example_mail():
        raise DependencyError(ErrorCode.SERVICE_UNAVAILABLE, "down", dependency=Dependency.MAIL)

    response = await anonymous_client.get("/example")

    health = await fetch_health(anonymous_client)
    assert (response.status_code, health["status"]) == (503, "degraded")
    assert [failure["dependency"] for failure in health["recent_failures"]] == ["mail"]


async def test_failure_is_no_longer_listed_after_ten_minutes(database, clock, anonymous_client):
    async with database.begin() as session:
        await record_dependency_failure(session, dependency=Dependency.PUSH, now=clock.now())

    clock.advance(minutes=10)

    assert (await fetch_health(anonymous_client))["recent_failures"] == []


async def test_unreachable_database_gives_503(settings, adapters, tmp_path):
    unreachable = settings.model_copy(update={"database_url": f"postgresql:///x?host={tmp_path}"})
    transport = httpx.ASGITransport(create_app(unreachable, adapters))

    response = await httpx.AsyncClient(transport=transport).get("http://localhost/health")

    assert (response.status_code, response.json()["message"]) == (503, "database unavailable")
