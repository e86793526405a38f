import pytest

from homestand.games.venues import read_known_venues
from tests.support.games import DRAGONS, GAME_ID
from tests.support.users import create_user

METERS_PER_DEGREE_OF_LATITUDE = 111_195


@pytest.fixture
async def client(database, create_client):
    return create_client(await create_user(database, favorite_team_id=DRAGONS))


@pytest.fixture
def post_check_in(client):
    """Returns a function that checks in from `distance_meters` north of a venue."""
    venues = {venue["id"]: venue for venue in read_known_venues().values()}

    def post(game_id=GAME_ID, venue_id="tianmu", distance_meters=0, accuracy_meters=10):
        venue = venues[venue_id]
        position = {
            "latitude": float(venue["latitude"]) + distance_meters / METERS_PER_DEGREE_OF_LATITUDE,
            "longitude": float(venue["longitude"]),
            "accuracy_meters": accuracy_meters,
        }
        return client.post("/check-ins", json={"game_id": game_id, "position": position})

    return post
