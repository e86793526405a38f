"""The API's surface: its routes and its OpenAPI document."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema
from starlette.types import Lifespan

from homestand.accounts.router import router as accounts_router
from homestand.ads.router import router as ads_router
from homestand.alerts.router import router as alerts_router
from homestand.alerts.schemas import AlertPayload
from homestand.billing.router import router as billing_router
from homestand.chat import schemas as chat_schemas
from homestand.chat.router import router as chat_router
from homestand.check_ins.router import router as check_ins_router
from homestand.core.error_handlers import register_error_handlers
from homestand.core.errors import ErrorResponse
from homestand.core.outages import DependencyError, handle_dependency_error
from homestand.core.schemas import Schema
from homestand.core.sockets import SocketCredentials
from homestand.diary.router import router as diary_router
from homestand.games.router import router as games_router
from homestand.games.schemas import GameUpdatedEvent
from homestand.health.router import router as health_router
from homestand.legal.router import router as legal_router
from homestand.media.router import router as media_router
from homestand.moderation.router import router as moderation_router
from homestand.news.router import router as news_router
from homestand.review.router import router as review_router
from homestand.stats.router import router as stats_router
from homestand.swap.router import router as swap_router

# A route that takes more sets its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024

# Routes are matched in order, so the most requested come first.
ROUTERS = [
    games_router,
    chat_router,
    health_router,
    stats_router,
    news_router,
    diary_router,
    media_router,
    check_ins_router,
    accounts_router,
    alerts_router,
    swap_router,
    review_router,
    moderation_router,
    ads_router,
    billing_router,
    legal_router,
]
# Socket.IO and push payloads, which no route refers to.
EVENT_SCHEMAS: list[type[Schema]] = [
    SocketCredentials,
    GameUpdatedEvent,
    AlertPayload,
    chat_schemas.RoomReference,
    chat_schemas.NewMessage,
    chat_schemas.SendReceipt,
    chat_schemas.NewMessagesEvent,
    chat_schemas.MessageStateEvent,
    chat_schemas.ThreadStateEvent,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Homestand",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        # Otherwise every request looks for an OpenTelemetry provider, and none is configured.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(api)
    api.exception_handler(DependencyError)(handle_dependency_error)
    for router in ROUTERS:
        api.include_router(router)
    return api


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    _, event_document = models_json_schema(
        [(schema, "serialization") for schema in EVENT_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_document["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
