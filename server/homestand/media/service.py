"""Attaching, releasing and signing photos, for the features that show them."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.media.models import Photo, PhotoState
from homestand.media.schemas import SignedPhoto
from homestand.media.storage import ObjectStorage

SIGNED_URL_LIFETIME = timedelta(hours=1)


class ObjectNames(NamedTuple):
    full: str
    thumbnail: str


def get_object_names(key: UUID) -> ObjectNames:
    return ObjectNames(full=f"{key}.jpg", thumbnail=f"{key}-thumbnail.jpg")


async def lock_attachable_keys(
    session: AsyncSession, *, user_id: UUID, keys: Collection[UUID], now: datetime
) -> set[UUID]:
    """Return those of `keys` that are unattached uploads of the user, locked against cleanup."""
    if not keys:
        return set()
    statement = select(Photo.key).where(
        col(Photo.key).in_(keys),
        Photo.user_id == user_id,
        Photo.state == PhotoState.UNATTACHED,
        col(Photo.expires_at) > now,
    )
    return set(await session.exec(statement.with_for_update()))


async def attach_photos(
    session: AsyncSession, *, user_id: UUID, keys: Collection[UUID], now: datetime
) -> None:
    """Keep the user's uploads until `release_photos`. A photo can be attached only once."""
    if not keys:
        return
    attachable_keys = await lock_attachable_keys(session, user_id=user_id, keys=keys, now=now)
    if missing_keys := set(keys) - attachable_keys:
        raise ApiError(
            ErrorCode.PHOTO_NOT_FOUND,
            f"key={min(missing_keys)} is not an unattached upload of user_id={user_id}",
        )
    statement = update(Photo).where(col(Photo.key).in_(keys))
    await session.exec(statement.values(state=PhotoState.ATTACHED, expires_at=None))


async def release_photos(session: AsyncSession, *, keys: Collection[UUID], now: datetime) -> None:
    """Mark photos for the cleanup job. This does not contact the object storage."""
    if not keys:
        return
    statement = update(Photo).where(col(Photo.key).in_(keys))
    await session.exec(statement.values(state=PhotoState.UNATTACHED, expires_at=now))


async def sign_photos(storage: ObjectStorage, keys: Collection[UUID]) -> dict[UUID, SignedPhoto]:
    """The caller must have checked that the requester may see each of `keys`."""
    names_by_key = {key: get_object_names(key) for key in keys}
    all_names = [name for names in names_by_key.values() for name in names]
    urls = await storage.sign_urls(all_names, lifetime=SIGNED_URL_LIFETIME)
    return {
        key: SignedPhoto(key=key, url=urls[names.full], thumbnail_url=urls[names.thumbnail])
        for key, names in names_by_key.items()
    }


async def sign_own_photo(
    session: AsyncSession, storage: ObjectStorage, *, user_id: UUID, key: UUID
) -> SignedPhoto:
    photo = await session.get(Photo, key)
    if photo is None or photo.user_id != user_id or photo.state is not PhotoState.ATTACHED:
        raise ApiError(
            ErrorCode.PHOTO_NOT_FOUND, f"key={key} is not an attached photo of user_id={user_id}"
        )
    return (await sign_photos(storage, [key]))[key]
