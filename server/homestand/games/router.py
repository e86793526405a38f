"""Game reads, served from snapshots. Only the Pro check of the pitch data runs a query."""

from collections.abc import Awaitable, Callable, Coroutine
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response
from fastapi.routing import APIRoute

from homestand.accounts.dependencies import ProUser
from homestand.core.clock import get_taipei_date
from homestand.core.dependencies import Claims, Session, get_claims
from homestand.core.runtime import Runtime
from homestand.core.season import Season
from homestand.core.snapshots import Snapshot, build_snapshot_response
from homestand.games.detail_schemas import (
    GameBoxScore,
    GameDetail,
    GameLineups,
    GameLog,
    GamePitchData,
)
from homestand.games.schemas import SeasonList, SeasonSchedule, TodayGames
from homestand.games.snapshots import GameSnapshots
from homestand.league.game_id import GAME_ID_PATTERN

READ_AT_HEADER = "League-Read-At"
SOURCE_STATE_HEADER = "League-State"

GameIdParameter = Annotated[str, Path(pattern=GAME_ID_PATTERN)]

router = APIRouter(tags=["games"])


class PolledRoute(APIRoute):
    """Skips FastAPI's dependency resolution, which takes longer than serving a snapshot.

    The endpoint gets the request, the verified claims and its path parameters, unvalidated.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        endpoint: Callable[..., Awaitable[Response]] = self.endpoint

        async def handle_request(request: Request) -> Response:
            return await endpoint(request, _claims=await get_claims(request), **request.path_params)

        return handle_request


async def get_today_games(request: Request, _claims: Claims) -> Response:
    today = get_taipei_date(_get_current_time(request))
    return await _build_response(request, await _get_snapshots(request).today.get(today))


async def get_game(request: Request, game_id: GameIdParameter, _claims: Claims) -> Response:
    resources = await _get_snapshots(request).games.get(game_id)
    return await _build_response(request, resources.detail, game_id)


router.add_api_route(
    "/games/today", get_today_games, response_model=TodayGames, route_class_override=PolledRoute
)
router.add_api_route(
    "/games/{game_id}", get_game, response_model=GameDetail, route_class_override=PolledRoute
)


@router.get("/games/{game_id}/log", response_model=GameLog)
async def get_game_log(request: Request, game_id: GameIdParameter, _claims: Claims) -> Response:
    resources = await _get_snapshots(request).games.get(game_id)
    return await _build_response(request, resources.log, game_id)


@router.get("/games/{game_id}/lineups", response_model=GameLineups)
async def get_lineups(request: Request, game_id: GameIdParameter, _claims: Claims) -> Response:
    resources = await _get_snapshots(request).games.get(game_id)
    return await _build_response(request, resources.lineups, game_id)


@router.get("/games/{game_id}/box-score", response_model=GameBoxScore)
async def get_box_score(request: Request, game_id: GameIdParameter, _claims: Claims) -> Response:
    resources = await _get_snapshots(request).games.get(game_id)
    return await _build_response(request, resources.box_score, game_id)


@router.get("/games/{game_id}/pitch-data", response_model=GamePitchData)
async def get_pitch_data(
    request: Request, game_id: GameIdParameter, _user: ProUser, session: Session
) -> Response:
    # Releases this request's connection: the load below takes its own from the same pool.
    await session.commit()
    snapshot = await _get_snapshots(request).pitch_data.get(game_id)
    return await _build_response(request, snapshot, game_id)


@router.get("/seasons", response_model=SeasonList)
async def list_seasons(request: Request, _claims: Claims) -> Response:
    today = get_taipei_date(_get_current_time(request))
    return await _build_response(request, await _get_snapshots(request).seasons.get(today))


@router.get("/seasons/{season}/schedule", response_model=SeasonSchedule)
async def get_schedule(request: Request, season: Season, _claims: Claims) -> Response:
    return await _build_response(request, await _get_snapshots(request).schedules.get(season))


# These two are not dependencies, because resolving one costs as much as the rest of the route.
def _get_snapshots(request: Request) -> GameSnapshots:
    snapshots: GameSnapshots = request.app.state.game_snapshots
    return snapshots


def _get_current_time(request: Request) -> datetime:
    runtime: Runtime = request.app.state.runtime
    return runtime.clock.now()


async def _build_response(
    request: Request, snapshot: Snapshot, game_id: str | None = None
) -> Response:
    """Send the source's status in headers, so that a read with no change keeps the ETag."""
    now = _get_current_time(request)
    reads = await _get_snapshots(request).get_source_reads()
    status = reads.get_game_status(game_id, now) if game_id else reads.get_overall_status(now)
    headers = {SOURCE_STATE_HEADER: status.state.value}
    if status.read_at:
        headers[READ_AT_HEADER] = status.read_at.astimezone(UTC).isoformat(timespec="seconds")
    return build_snapshot_response(request, snapshot, headers)
