from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.media.images import EncodedPhoto
from homestand.media.models import Photo, PhotoState
from homestand.media.storage import ObjectStorage
from homestand.media.uploads import put_photo_objects


async def seed_photo(
    session: AsyncSession, storage: ObjectStorage, *, user_id: UUID, photo: EncodedPhoto
) -> UUID:
    """Store `photo` as attached, and return its key."""
    key = uuid4()
    session.add(Photo(key=key, user_id=user_id, state=PhotoState.ATTACHED, expires_at=None))
    await put_photo_objects(storage, key, photo)
    return key
