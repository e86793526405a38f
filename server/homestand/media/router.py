from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from homestand.accounts.dependencies import CurrentUser, get_current_user
from homestand.core.dependencies import Claims, CurrentRuntime, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.rate_limits import RateLimit, enforce_rate_limit
from homestand.media.dependencies import Storage
from homestand.media.images import EncodedPhoto, reencode_photo
from homestand.media.schemas import SignedPhoto, UploadedPhoto
from homestand.media.service import sign_own_photo
from homestand.media.uploads import store_upload

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("photo_upload", max_count=300, window=timedelta(hours=1))

# FastAPI reads a declared body before it checks the token, so the route reads the form itself.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": {"type": "string", "format": "binary"}},
                "required": ["file"],
            }
        }
    },
}

router = APIRouter(tags=["media"])


@router.post(
    "/media", max_body_size=MAX_UPLOAD_BYTES, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY}
)
async def upload_photo(
    request: Request,
    claims: Claims,
    runtime: CurrentRuntime,
    storage: Storage,
    now: CurrentTime,
    key: Annotated[UUID, Query(default_factory=uuid4, description="Makes a retry idempotent.")],
) -> UploadedPhoto:
    # `CurrentUser` would hold a pooled connection for the whole of a slow upload.
    async with runtime.database.begin() as session:
        user = await get_current_user(request, claims, session)
        await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, key=str(user.id), now=now)
    photo = await _read_photo(request)
    await store_upload(runtime.database, storage, user_id=user.id, key=key, photo=photo, now=now)
    return UploadedPhoto(key=key)


@router.get("/media/{key}")
async def get_own_photo(
    key: UUID, user: CurrentUser, session: Session, storage: Storage
) -> SignedPhoto:
    return await sign_own_photo(session, storage, user_id=user.id, key=key)


async def _read_photo(request: Request) -> EncodedPhoto:
    try:
        async with request.form(max_files=1, max_fields=0) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                message = "body must be multipart/form-data with a file part named 'file'"
                raise ApiError(ErrorCode.INVALID_REQUEST, message, field="body.file")
            return await reencode_photo(file.file)
    except ClientDisconnect as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "client disconnected during upload") from error
