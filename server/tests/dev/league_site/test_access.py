import pytest

from homestand.league.errors import LeagueBlockedError, LeagueParseError, LeagueUnavailableError
from homestand.league.parsers.tokens import FORM_TOKEN_FIELD, find_form_token


async def test_request_without_the_cdn_cookie_is_redirected_to_itself(site):
    response = await site.http.get("/schedule")

    assert (response.status_code, response.headers["Location"]) == (308, str(response.url))


async def test_schedule_rejects_a_form_token_in_place_of_the_header_token(site):
    page = await site.http.get("/schedule", follow_redirects=True)
    form = {"calendar": "2026/01/01", "kindCode": "A"}

    response = await site.http.post(
        "/schedule/getgamedatas", data={FORM_TOKEN_FIELD: find_form_token(page.content), **form}
    )

    assert response.status_code == 500


@pytest.mark.parametrize(
    ("state", "expected_error"),
    [
        ("down", LeagueUnavailableError),
        ("blocked", LeagueBlockedError),
        ("truncated", LeagueParseError),
        ("redesigned", LeagueParseError),
    ],
)
async def test_site_state_fails_reads_of_both_sites(site, state, expected_error):
    game = await site.fetch_game("live")

    await site.post_control("site-state", state=state)

    for client in (site.main, site.stats):
        with pytest.raises(expected_error):
            await client.fetch_game(game.header.id)
