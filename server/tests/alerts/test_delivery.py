import asyncio
from datetime import timedelta

import pytest

from dev.fakes.push import FakePushSender
from homestand.alerts.delivery import deliver_alerts
from homestand.alerts.jobs import schedule_alert_jobs
from homestand.alerts.models import Alert, AlertDelivery, Device, Platform
from homestand.alerts.outbox import delete_expired_alerts
from homestand.alerts.push.dispatcher import BATCH_SIZE, MAX_CONCURRENT_SENDS
from homestand.alerts.push.sender import PushOutcome, PushResult
from homestand.core.jobs import JobScheduler
from homestand.core.outages import DependencyFailure
from tests.support.alerts import (
    AWAY_SCORES,
    HOME_SCORES,
    TOKEN,
    build_device,
    create_fan,
    publish_news,
)
from tests.support.database import record_statements, select_rows
from tests.support.game_reports import apply_reports, build_report
from tests.support.users import create_user
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("live_game")

RUN_REPORT = build_report(HOME_SCORES)
UNAVAILABLE = PushResult(PushOutcome.UNAVAILABLE, "ServiceUnavailable", timedelta(seconds=10))


class StallingPushSender(FakePushSender):
    """Accepts `accepted_count` pushes, and never answers a later one."""

    def __init__(self, accepted_count=0):
        super().__init__()
        self.accepted_count = accepted_count
        self.request_count = 0

    async def send_push(self, push):
        self.request_count += 1
        if self.request_count > self.accepted_count:
            await asyncio.Event().wait()
        return await super().send_push(push)

    async def wait_for_requests(self, request_count):
        async def has_received_requests():
            return self.request_count >= request_count

        await wait_until(has_received_requests)


async def create_devices(database, device_count):
    user = await create_user(database)
    tokens = [f"token{index}" for index in range(device_count)]
    async with database.begin() as session:
        session.add_all(build_device(user, token) for token in tokens)
    return tokens


def run_alert_jobs(database, clock, senders):
    scheduler = JobScheduler(database, clock)
    schedule_alert_jobs(scheduler, senders)
    return scheduler.run_in_background()


@pytest.fixture
async def failed_delivery(database, push_sender, receive_alerts):
    await create_fan(database)
    push_sender.refusals[TOKEN] = UNAVAILABLE
    await receive_alerts(RUN_REPORT)
    push_sender.refusals.clear()


async def test_storing_a_run_does_not_read_the_devices(database):
    with record_statements() as statements:
        await apply_reports(database, RUN_REPORT)

    assert len(await select_rows(database, Alert)) == 1
    assert not any("devices" in statement for statement in statements)


async def test_large_audience_takes_few_statements(database, dispatcher, push_sender):
    tokens = await create_devices(database, BATCH_SIZE + 1)
    await publish_news(database)

    with record_statements() as statements:
        await deliver_alerts(dispatcher)

    assert {len(push_sender.take_messages(token)) for token in tokens} == {1}
    assert len(statements) <= 12


async def test_game_alert_overtakes_news(database, receive_categories):
    await create_fan(database)
    await publish_news(database)

    assert await receive_categories(RUN_REPORT) == ["team_score", "trades"]


async def test_failed_push_is_retried_after_its_delay(failed_delivery, clock, receive_categories):
    assert await receive_categories() == []

    clock.advance(seconds=10)

    assert await receive_categories() == ["team_score"]


async def test_retry_delay_doubles(failed_delivery, database, clock, push_sender, receive_alerts):
    push_sender.refusals[TOKEN] = UNAVAILABLE
    clock.advance(seconds=10)

    await receive_alerts()

    [delivery] = await select_rows(database, AlertDelivery)
    assert delivery.due_at == clock.now() + timedelta(seconds=20)


async def test_score_alert_expires(failed_delivery, clock, receive_alerts):
    clock.advance(minutes=10)

    assert await receive_alerts() == []


async def test_newer_score_cancels_a_retry(failed_delivery, clock, receive_alerts):
    await receive_alerts(build_report(HOME_SCORES, AWAY_SCORES))

    clock.advance(seconds=10)

    assert await receive_alerts() == []


async def test_gateway_failure_is_recorded_for_health(failed_delivery, database):
    [failure] = await select_rows(database, DependencyFailure)

    assert failure.dependency == "push"


async def test_failure_is_logged_without_the_token(failed_delivery, caplog):
    assert [record.getMessage() for record in caplog.get_records("setup")] == [
        "Push failed: platform=ios reason=ServiceUnavailable count=1"
    ]


async def test_rejected_request_is_not_retried(database, push_sender, receive_alerts):
    await create_fan(database)
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.REQUEST_REJECTED)

    await receive_alerts(RUN_REPORT)

    assert await select_rows(database, AlertDelivery) == []


async def test_unregistered_token_is_deleted(database, push_sender, receive_alerts):
    await create_fan(database)
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.TOKEN_UNREGISTERED)

    await receive_alerts(RUN_REPORT)

    assert await select_rows(database, Device) == []


@pytest.mark.parametrize(("minutes", "expected"), [(59, []), (60, ["trades"])])
async def test_rejected_token_is_paused_for_an_hour(
    database, clock, push_sender, receive_categories, minutes, expected
):
    await create_fan(database)
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.TOKEN_REJECTED)
    await receive_categories(RUN_REPORT)
    push_sender.refusals.clear()

    clock.advance(minutes=minutes)
    await publish_news(database)

    assert await receive_categories() == expected


async def test_concurrent_sends_are_bounded(database, clock):
    await create_devices(database, MAX_CONCURRENT_SENDS + 5)
    await publish_news(database)
    sender = StallingPushSender()

    async with run_alert_jobs(database, clock, {Platform.IOS: sender}):
        await sender.wait_for_requests(MAX_CONCURRENT_SENDS)

    assert sender.request_count == MAX_CONCURRENT_SENDS


async def test_restart_during_a_batch_sends_each_push_once(
    database, clock, dispatcher, push_sender
):
    tokens = await create_devices(database, 5)
    await publish_news(database)
    first_sender = StallingPushSender(accepted_count=2)
    async with run_alert_jobs(database, clock, {Platform.IOS: first_sender}):
        await first_sender.wait_for_requests(5)

    await deliver_alerts(dispatcher)

    for token in tokens:
        assert len(first_sender.take_messages(token) + push_sender.take_messages(token)) == 1


async def test_stalled_gateway_delays_neither_storing_nor_the_other_gateway(database, clock):
    await create_fan(database, token="iphone")
    await create_fan(database, platform=Platform.ANDROID)
    senders = {Platform.IOS: StallingPushSender(), Platform.ANDROID: StallingPushSender(2)}
    await apply_reports(database, RUN_REPORT)

    async with run_alert_jobs(database, clock, senders):
        await senders[Platform.IOS].wait_for_requests(1)
        await apply_reports(database, build_report(HOME_SCORES, HOME_SCORES))
        await senders[Platform.ANDROID].wait_for_requests(2)

    assert len(senders[Platform.ANDROID].take_messages(TOKEN)) == 2


@pytest.mark.parametrize(("days", "expected_alert_count"), [(1, 1), (8, 0)])
async def test_cleanup_keeps_only_the_key_of_an_expired_alert_for_a_week(
    failed_delivery, database, clock, days, expected_alert_count
):
    clock.advance(days=days)

    async with database.begin() as session:
        await delete_expired_alerts(session, now=clock.now())

    assert await select_rows(database, AlertDelivery) == []
    assert len(await select_rows(database, Alert)) == expected_alert_count
