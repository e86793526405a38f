"""Both league sites behind one HTTP transport, with a response for each season and game."""

from urllib.parse import parse_qsl

import httpx

from tests.league import builders, html_builders

NO_DATA_BODY = builders.encode_json({"Success": False})


class FakeLeague:
    """A game's response is a body, an `httpx.Response`, or a coroutine function to await."""

    def __init__(self):
        self.schedules = {}
        self.main_games = {}
        self.stats_games = {}
        self.requested_game_ids = []
        self.transport = httpx.MockTransport(self._handle_request)

    async def _handle_request(self, request):
        response = self.find_response(request.url.path, dict(parse_qsl(request.content.decode())))
        if callable(response):
            response = await response()
        return httpx.Response(200, content=response) if isinstance(response, bytes) else response

    def find_response(self, path, form):
        if path == "/schedule":
            return html_builders.build_schedule_page()
        if path == "/schedule/getgamedatas":
            return self.schedules.get((int(form["calendar"][:4]), form["kindCode"]), NO_DATA_BODY)
        if path in ("/box", "/standings/history"):
            return html_builders.build_page()
        if path == "/box/getlive":
            game_id = f"{form['Year']}-{form['KindCode']}-{form['GameSno']}"
            self.requested_game_ids.append(game_id)
            return self.main_games.get(game_id, NO_DATA_BODY)
        if path == "/standings/historyaction":
            row = html_builders.build_standings_row(streak=None, last_ten=None)
            return html_builders.build_standings_history(row)
        return self.stats_games.get(path.rpartition("/")[2], httpx.Response(404))
