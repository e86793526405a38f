import httpx
import pytest

from dev.fakes.push import FakePushSender
from homestand.alerts.delivery import deliver_alerts
from homestand.alerts.live_activities.updates import update_live_activities
from homestand.alerts.models import Platform
from homestand.alerts.push.dispatcher import PushDispatcher
from homestand.league.codes import GameStatus
from tests.support.alerts import FIRST_PITCH, INSTALLATION_ID, TOKEN
from tests.support.clock import DEFAULT_TIME
from tests.support.game_reports import apply_reports, build_report
from tests.support.games import GAME_ID, create_game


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


@pytest.fixture
def register_activity(guest_client):
    async def register(game_id=GAME_ID, **overrides):
        body = {
            "installation_id": INSTALLATION_ID,
            "platform": "ios",
            "token": TOKEN,
            "language": "en",
        }
        return await guest_client.put(f"/live-activities/{game_id}", json=body | overrides)

    return register


@pytest.fixture
def receive_updates(database, clock, dispatcher, push_sender):
    async def receive(*reports):
        await apply_reports(database, *reports, now=clock.now())
        await update_live_activities(dispatcher)
        return push_sender.take_messages(TOKEN)

    return receive


@pytest.fixture
async def activity(live_game, register_activity, receive_updates):
    """A guest's activity that has received the first pitch."""
    (await register_activity()).raise_for_status()
    await receive_updates(build_report(FIRST_PITCH))
