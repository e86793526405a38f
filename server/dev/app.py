"""The API with stand-ins for its adapters, and the routes that the dev panel calls."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import get_data_directory
from dev.fakes.mail import FakeMailSender
from dev.fakes.push import FakePushSender
from dev.fakes.storage import BaseUrlMiddleware, FakeObjectStorage
from dev.fakes.store import FakePurchaseVerifier
from dev.routers.accounts import router as accounts_router
from dev.routers.check_ins import router as check_ins_router
from dev.routers.push import router as push_router
from dev.routers.storage import router as storage_router
from dev.routers.store import router as store_router
from homestand.core.clock import Clock
from homestand.core.settings import ApiSettings
from homestand.main import ApiAdapters, create_app

DEV_ROUTERS: list[APIRouter] = [
    accounts_router,
    check_ins_router,
    push_router,
    store_router,
    storage_router,
]


def build_dev_settings(database_url: str) -> ApiSettings:
    return ApiSettings(
        database_url=database_url,
        secret_key=SecretStr("development-key-that-protects-no-real-data"),
        contact_email="support@example.com",
    )


def create_dev_app(database_url: str, clock: Clock) -> FastAPI:
    adapters = ApiAdapters(
        clock=clock,
        mail_sender=FakeMailSender(),
        purchase_verifier=FakePurchaseVerifier(),
        storage=FakeObjectStorage(get_data_directory(database_url), clock),
    )
    app = create_app(build_dev_settings(database_url), adapters)
    app.state.push_sender = FakePushSender()
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    app.add_middleware(BaseUrlMiddleware)
    # The browser preview is served from another port. A phone sends no cross-origin request.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
