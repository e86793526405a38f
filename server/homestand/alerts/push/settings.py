"""Creates a sender for each gateway whose credentials are set."""

import logging
from typing import Literal, Self

import httpx
import jwt
from pydantic import FilePath, model_validator

from homestand.alerts.models import Platform
from homestand.alerts.push.apns import SIGNING_ALGORITHM, ApnsCredentials, ApnsSender
from homestand.alerts.push.fcm import FcmSender
from homestand.alerts.push.google_oauth import ServiceAccount
from homestand.alerts.push.sender import PushSender
from homestand.core.clock import Clock
from homestand.core.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

APNS_URLS = {
    "production": "https://api.push.apple.com",
    "sandbox": "https://api.sandbox.push.apple.com",
}
FCM_URL = "https://fcm.googleapis.com"
REQUEST_TIMEOUT_SECONDS = 10
# Apple asks for long-lived connections, but a NAT can silently drop one that idles longer.
KEEPALIVE_SECONDS = 240


class PushSettings(EnvironmentSettings):
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = "tw.homestand.app"
    apns_environment: Literal["production", "sandbox"] = "production"
    fcm_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_apns_credentials(self) -> Self:
        credentials = (self.apns_key_file, self.apns_key_id, self.apns_team_id)
        if any(credentials) and not all(credentials):
            raise ValueError("APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID must be set together")
        return self


def create_push_senders(settings: PushSettings, clock: Clock) -> dict[Platform, PushSender]:
    senders: dict[Platform, PushSender] = {}
    if settings.apns_key_file:
        credentials = ApnsCredentials(
            team_id=settings.apns_team_id,
            key_id=settings.apns_key_id,
            signing_key=jwt.Key.load(settings.apns_key_file.read_bytes(), SIGNING_ALGORITHM),
            bundle_id=settings.apns_bundle_id,
        )
        client = create_gateway_client(APNS_URLS[settings.apns_environment])
        senders[Platform.IOS] = ApnsSender(client, credentials, clock)
    else:
        logger.warning("APNS_KEY_FILE is not set: no push is sent to iOS")

    if key_file := settings.fcm_service_account_file:
        account = ServiceAccount.model_validate_json(key_file.read_bytes())
        senders[Platform.ANDROID] = FcmSender(create_gateway_client(FCM_URL), account, clock)
    else:
        logger.warning("FCM_SERVICE_ACCOUNT_FILE is not set: no push is sent to Android")
    return senders


def create_gateway_client(base_url: str) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        base_url=base_url,
        http2=True,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
    )
