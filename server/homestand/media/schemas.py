from uuid import UUID

from homestand.core.schemas import Schema


class UploadedPhoto(Schema):
    key: UUID


class SignedPhoto(Schema):
    """The URLs expire after an hour. `key` is stable, so clients cache by it."""

    key: UUID
    url: str
    thumbnail_url: str
