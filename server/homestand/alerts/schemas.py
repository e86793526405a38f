from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from homestand.alerts.models import AlertCategory, Platform
from homestand.core.language import Language
from homestand.core.schemas import Schema
from homestand.games.schemas import OccupiedBases
from homestand.league.codes import Half

# An APNs token becomes a segment of the request path, so it must need no escaping.
PushToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)]


class AlertPreferencesResponse(Schema):
    team_score: bool
    opponent_score: bool
    lead_change: bool
    game_start: bool
    game_end: bool
    champion: bool
    playoffs: bool
    trades: bool
    injuries: bool


class AlertPreferenceUpdate(Schema):
    is_enabled: bool


class PushAddress(Schema):
    platform: Platform
    token: PushToken


class DeviceUnlinkRequest(Schema):
    token: PushToken


class LiveActivityRegistration(PushAddress):
    installation_id: UUID
    language: Language


class AlertPayload(Schema):
    """The data of an alert push. Exactly one of `game_id` and `news_item_id` is set."""

    category: AlertCategory
    game_id: str | None
    news_item_id: UUID | None
    team_id: str | None


class LiveScoreTeam(Schema):
    """`player_text` names the team's current pitcher or batter, or is empty."""

    id: str
    name: str
    score: int | None
    player_text: str


class LiveScoreSituation(Schema):
    half: Half
    outs: int
    balls: int
    strikes: int
    bases: OccupiedBases


class LiveScore(Schema):
    """The content of a live activity, which cannot use the app's translations.

    `stale_text` is always set, because iOS also marks an activity stale when pushes stop.
    """

    game_id: str
    away: LiveScoreTeam
    home: LiveScoreTeam
    situation: LiveScoreSituation | None
    score_text: str
    status_text: str
    situation_text: str
    stale_text: str
    is_stale: bool
    is_over: bool
