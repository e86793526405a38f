from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlmodel import ARRAY, Field, Index, Uuid

from homestand.core.database import build_enum_type
from homestand.moderation.content import ModeratedContent, TargetType, build_held_index


class ListingStatus(StrEnum):
    OPEN = "open"
    TRADED = "traded"
    REMOVED = "removed"


class SwapListing(ModeratedContent, table=True):
    """The author sets `status`; moderation sets `state`."""

    __tablename__ = "swap_listings"
    __table_args__ = (
        Index("ix_swap_listings_created_at_id", "created_at", "id"),
        build_held_index("swap_listings"),
    )
    target_type: ClassVar[TargetType] = TargetType.LISTING

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    offering: str
    wanting: str
    description: str
    # The three text fields after `normalize_search_text`.
    search_text: str
    photo_keys: list[UUID] = Field(sa_type=ARRAY(Uuid))
    status: ListingStatus = Field(
        default=ListingStatus.OPEN, sa_type=build_enum_type(ListingStatus)
    )
    edited_at: datetime | None = None


class SwapComment(ModeratedContent, table=True):
    __tablename__ = "swap_comments"
    __table_args__ = (
        Index("ix_swap_comments_listing_id_created_at_id", "listing_id", "created_at", "id"),
        build_held_index("swap_comments"),
    )
    target_type: ClassVar[TargetType] = TargetType.COMMENT

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    listing_id: UUID = Field(foreign_key="swap_listings.id", ondelete="CASCADE")
    text: str
