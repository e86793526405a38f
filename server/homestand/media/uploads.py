"""Stores an upload. No transaction stays open while the object storage is contacted."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.service import get_account
from homestand.core.database import FOR_KEY_SHARE, Database
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.outages import Dependency, DependencyError
from homestand.media.images import EncodedPhoto
from homestand.media.models import Photo, PhotoState
from homestand.media.service import get_object_names, release_photos
from homestand.media.storage import ObjectStorage, StorageError

logger = logging.getLogger(__name__)

UNATTACHED_PHOTO_LIFETIME = timedelta(hours=24)
MAX_UNATTACHED_PHOTOS = 50


async def store_upload(
    database: Database,
    storage: ObjectStorage,
    *,
    user_id: UUID,
    key: UUID,
    photo: EncodedPhoto,
    now: datetime,
) -> None:
    """A repeated `key` replaces an unattached upload and leaves an attached photo unchanged."""
    async with database.begin() as session:
        # The account can be deleted while the file is being received.
        await get_account(session, user_id=user_id, lock=FOR_KEY_SHARE)
        state = await _reserve_key(session, user_id=user_id, key=key, now=now)
    if state is PhotoState.ATTACHED:
        return
    try:
        await put_photo_objects(storage, key, photo)
    except StorageError as error:
        logger.error("Object storage unavailable: %s", error)
        raise DependencyError(
            ErrorCode.STORAGE_UNAVAILABLE,
            "object storage unavailable",
            dependency=Dependency.STORAGE,
        ) from error
    async with database.begin() as session:
        await session.exec(
            update(Photo)
            .where(col(Photo.key) == key, col(Photo.state) == PhotoState.UPLOADING)
            .values(state=PhotoState.UNATTACHED)
        )
        await _release_excess_uploads(session, user_id=user_id, now=now)


async def put_photo_objects(storage: ObjectStorage, key: UUID, photo: EncodedPhoto) -> None:
    names = get_object_names(key)
    await storage.put_jpeg(names.full, photo.full)
    await storage.put_jpeg(names.thumbnail, photo.thumbnail)


async def _reserve_key(
    session: AsyncSession, *, user_id: UUID, key: UUID, now: datetime
) -> PhotoState:
    values = {"state": PhotoState.UPLOADING, "expires_at": now + UNATTACHED_PHOTO_LIFETIME}
    is_replaceable = (col(Photo.user_id) == user_id) & (col(Photo.state) != PhotoState.ATTACHED)
    await session.exec(
        insert(Photo)
        .values(key=key, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["key"], set_=values, where=is_replaceable)
    )
    photo = await session.get_one(Photo, key)
    if photo.user_id != user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"key={key} is already in use", field="query.key")
    return photo.state


async def _release_excess_uploads(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Release the oldest uploads. Refusing the newest would let abandoned ones block a backup."""
    excess_keys = await session.exec(
        select(Photo.key)
        .where(
            Photo.user_id == user_id,
            Photo.state == PhotoState.UNATTACHED,
            col(Photo.expires_at) > now,
        )
        .order_by(col(Photo.expires_at).desc())
        .offset(MAX_UNATTACHED_PHOTOS)
        .with_for_update(skip_locked=True)
    )
    await release_photos(session, keys=excess_keys.all(), now=now)
