from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from homestand.accounts.client_network import ClientNetworkHash
from homestand.accounts.dependencies import CurrentUser
from homestand.alerts.devices import link_device, unlink_device
from homestand.alerts.live_activities import registrations
from homestand.alerts.live_activities.scores import load_live_score
from homestand.alerts.models import AlertCategory
from homestand.alerts.preferences import load_preferences, set_preference
from homestand.alerts.schemas import (
    AlertPreferencesResponse,
    AlertPreferenceUpdate,
    DeviceUnlinkRequest,
    LiveActivityRegistration,
    LiveScore,
    PushAddress,
)
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.language import Language
from homestand.games.router import GameIdParameter

router = APIRouter(tags=["alerts"])


@router.get("/alerts/preferences")
async def get_alert_preferences(user: CurrentUser, session: Session) -> AlertPreferencesResponse:
    return AlertPreferencesResponse.model_validate(await load_preferences(session, user_id=user.id))


@router.put("/alerts/preferences/{category}", status_code=HTTPStatus.NO_CONTENT)
async def set_alert_preference(
    category: AlertCategory, body: AlertPreferenceUpdate, user: CurrentUser, session: Session
) -> None:
    await set_preference(session, user_id=user.id, category=category, is_enabled=body.is_enabled)


@router.put("/alerts/device", status_code=HTTPStatus.NO_CONTENT)
async def link_alert_device(
    body: PushAddress, user: CurrentUser, session: Session, now: CurrentTime
) -> None:
    await link_device(session, user_id=user.id, address=body, now=now)


@router.post("/alerts/device/unlink", status_code=HTTPStatus.NO_CONTENT)
async def unlink_alert_device(body: DeviceUnlinkRequest, _claims: Claims, session: Session) -> None:
    """Accepts a guest token, because the phone calls this after it has signed out."""
    await unlink_device(session, token=body.token)


@router.get("/live-activities/{game_id}/score")
async def get_initial_live_score(
    game_id: GameIdParameter,
    language: Language,
    _claims: Claims,
    session: Session,
    now: CurrentTime,
) -> LiveScore:
    game = await registrations.get_followable_game(session, game_id=game_id, now=now)
    return await load_live_score(session, game=game, language=language, now=now)


@router.put("/live-activities/{game_id}", status_code=HTTPStatus.NO_CONTENT)
async def register_live_activity(
    game_id: GameIdParameter,
    body: LiveActivityRegistration,
    _claims: Claims,
    network_hash: ClientNetworkHash,
    session: Session,
    now: CurrentTime,
) -> None:
    await registrations.register_activity(
        session, game_id=game_id, registration=body, network_hash=network_hash, now=now
    )


@router.delete("/live-activities/{game_id}", status_code=HTTPStatus.NO_CONTENT)
async def unregister_live_activity(
    game_id: GameIdParameter, installation_id: UUID, _claims: Claims, session: Session
) -> None:
    await registrations.unregister_activity(
        session, game_id=game_id, installation_id=installation_id
    )
