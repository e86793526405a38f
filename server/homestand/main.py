"""Assembles an API process from its settings and adapters, and holds the production entry."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI

from homestand.accounts.mail import MailSender, SmtpMailSender, SmtpSettings
from homestand.api import create_api
from homestand.billing.app_store import AppStoreSettings, AppStoreVerifier
from homestand.billing.verifier import PurchaseVerifier
from homestand.chat.cache import ChatCache
from homestand.chat.gateway import ChatGateway
from homestand.core.clock import Clock, SystemClock
from homestand.core.database import Database
from homestand.core.log_config import configure_logging
from homestand.core.notifications import NotificationListener
from homestand.core.runtime import Runtime
from homestand.core.settings import ApiSettings, load_settings
from homestand.core.sockets import SocketServer
from homestand.games.snapshots import GameSnapshots
from homestand.media.storage import ObjectStorage, S3Settings, S3Storage

# With the default of 700, collections during a broadcast to thousands of sockets triple its tail.
GC_ALLOCATION_THRESHOLD = 50_000


@dataclass(frozen=True)
class ApiAdapters:
    """The API's connections to the outside. Routes read them from `app.state.adapters`."""

    clock: Clock
    mail_sender: MailSender
    purchase_verifier: PurchaseVerifier
    storage: ObjectStorage


class ProductionSettings(ApiSettings, AppStoreSettings, SmtpSettings, S3Settings):
    """The API's settings together with those of its production adapters."""


def create_app(settings: ApiSettings, adapters: ApiAdapters) -> FastAPI:
    runtime = Runtime(settings, adapters.clock, Database(settings.database_url))
    listener = NotificationListener(settings.database_url)
    socket_server = SocketServer(runtime)
    game_snapshots = GameSnapshots(runtime.database, socket_server)
    game_snapshots.subscribe(listener)
    chat_gateway = ChatGateway(runtime, socket_server, listener)

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        async with (
            aclosing(runtime.database),
            listener.run_in_background(),
            chat_gateway.run_in_background(),
        ):
            yield

    app = create_api(run_background_tasks)
    app.state.runtime = runtime
    app.state.adapters = adapters
    app.state.socket_server = socket_server
    app.state.game_snapshots = game_snapshots
    app.state.chat_cache = ChatCache(runtime.database, game_snapshots)
    app.state.chat_gateway = chat_gateway
    app.mount("/socket.io", socket_server.asgi_app)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    adapters = ApiAdapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        purchase_verifier=AppStoreVerifier(settings),
        storage=S3Storage(settings),
    )
    app = create_app(settings, adapters)
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
