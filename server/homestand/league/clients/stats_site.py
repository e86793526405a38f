"""Client of the league's stats site, the only source of pitch tracking."""

from http import HTTPStatus

from homestand.league.clients.request_queue import Priority
from homestand.league.clients.site_client import SiteClient, require_game_id
from homestand.league.errors import LeagueNoDataError, LeagueStatusError
from homestand.league.game_id import GameId
from homestand.league.parsers.compression import remove_gzip_layer
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from homestand.league.types import GameReport


class StatsSiteClient(SiteClient):
    """`base_url` is the site's root, without the API prefix."""

    async def fetch_game(self, game_id: GameId, priority: Priority = Priority.LIVE) -> GameReport:
        """Take `game_id` from the schedule: the site asks clients not to guess ids."""
        try:
            body = await self._send_request("GET", f"/api/proxy/v1/games/{game_id}", priority)
        except LeagueStatusError as error:
            if error.status_code == HTTPStatus.NOT_FOUND:
                raise LeagueNoDataError(str(error)) from error
            raise
        report = parse_stats_site_game(remove_gzip_layer(body))
        return require_game_id(report, game_id, "Data.Game.GameId")
