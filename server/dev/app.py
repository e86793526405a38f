"""The API with stand-ins for its adapters, and the routes that the dev panel calls."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from homestand.core.clock import Clock
from homestand.core.settings import ApiSettings
from homestand.main import ApiAdapters, create_app

DEV_ROUTERS: list[APIRouter] = []


def build_dev_settings(database_url: str) -> ApiSettings:
    return ApiSettings(
        database_url=database_url,
        secret_key=SecretStr("development-key-that-protects-no-real-data"),
    )


def create_dev_app(database_url: str, clock: Clock) -> FastAPI:
    adapters = ApiAdapters(
        clock=clock,
    )
    app = create_app(build_dev_settings(database_url), adapters)
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    # The browser preview is served from another port. A phone sends no cross-origin request.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
