import httpx
import pytest

from dev.fakes.push import FakePushSender
from homestand.alerts.delivery import deliver_alerts
from homestand.alerts.models import Platform
from homestand.alerts.push.dispatcher import PushDispatcher
from homestand.league.codes import GameStatus
from tests.support.alerts import TOKEN
from tests.support.clock import DEFAULT_TIME
from tests.support.game_reports import apply_reports
from tests.support.games import create_game


class MockGateway:
    """Answers with `responses` in order, raising any that is an exception, and then with 200."""

    def __init__(self):
        self.requests = []
        self.responses = []

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0) if self.responses else httpx.Response(200)
        if isinstance(response, Exception):
            raise response
        return response


@pytest.fixture
def gateway():
    return MockGateway()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def dispatcher(database, clock, push_sender):
    return PushDispatcher(database, clock, Platform.IOS, push_sender)


@pytest.fixture
async def scheduled_game(database):
    return await create_game(database, read_at=DEFAULT_TIME)


@pytest.fixture
async def live_game(database):
    return await create_game(database, status=GameStatus.LIVE, read_at=DEFAULT_TIME)


@pytest.fixture
def receive_alerts(database, clock, dispatcher, push_sender):
    """Returns a function that stores `reports`, delivers, and returns the device's new alerts."""

    async def receive(*reports):
        await apply_reports(database, *reports, now=clock.now())
        await deliver_alerts(dispatcher)
        return push_sender.take_messages(TOKEN)

    return receive


@pytest.fixture
def receive_categories(receive_alerts):
    async def receive(*reports):
        return [alert.payload.category for alert in await receive_alerts(*reports)]

    return receive


@pytest.fixture
def receive_texts(receive_alerts):
    async def receive(*reports):
        return [(alert.text.title, alert.text.body) for alert in await receive_alerts(*reports)]

    return receive
