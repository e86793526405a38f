"""Reads listings as one viewer may see them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.pagination import load_page
from homestand.core.schemas import Page
from homestand.media.service import sign_photos
from homestand.media.storage import ObjectStorage
from homestand.moderation.authors import load_authors
from homestand.moderation.visibility import build_visibility_condition
from homestand.swap.models import ListingStatus, SwapComment, SwapListing
from homestand.swap.schemas import ListingFilter, ListingResponse
from homestand.swap.search import build_search_condition


async def list_listings(
    session: AsyncSession,
    storage: ObjectStorage,
    *,
    viewer_id: UUID,
    query: str,
    listing_filter: ListingFilter | None,
    cursor: str | None,
    now: datetime,
) -> Page[ListingResponse]:
    statement = _select_visible_listings(viewer_id).where(build_search_condition(query))
    if listing_filter is ListingFilter.OPEN:
        statement = statement.where(SwapListing.status == ListingStatus.OPEN)
    if listing_filter is ListingFilter.OWN:
        statement = statement.where(SwapListing.user_id == viewer_id)
    listings, next_cursor = await load_page(session, statement, cursor=cursor)
    items = await build_listing_responses(session, storage, listings, viewer_id=viewer_id, now=now)
    return Page(items=items, next_cursor=next_cursor)


async def get_visible_listing(
    session: AsyncSession, *, listing_id: UUID, viewer_id: UUID
) -> SwapListing:
    statement = _select_visible_listings(viewer_id).where(SwapListing.id == listing_id)
    listing = (await session.exec(statement)).first()
    if listing is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"listing_id={listing_id} is not a visible listing")
    return listing


async def build_listing_responses(
    session: AsyncSession,
    storage: ObjectStorage,
    listings: Sequence[SwapListing],
    *,
    viewer_id: UUID,
    now: datetime,
) -> list[ListingResponse]:
    authors = await load_authors(session, user_ids={row.user_id for row in listings}, now=now)
    photos = await sign_photos(storage, [key for row in listings for key in row.photo_keys])
    comment_counts = await _count_comments(session, listings, viewer_id=viewer_id)
    return [
        ListingResponse(
            id=listing.id,
            author=authors[listing.user_id],
            offering=listing.offering,
            wanting=listing.wanting,
            description=listing.description,
            photos=[photos[key] for key in listing.photo_keys],
            status=listing.status,
            state=listing.state,
            comment_count=comment_counts.get(listing.id, 0),
            created_at=listing.created_at,
            edited_at=listing.edited_at,
        )
        for listing in listings
        # The author's account can be deleted between the two queries.
        if listing.user_id in authors
    ]


async def build_listing_response(
    session: AsyncSession,
    storage: ObjectStorage,
    listing: SwapListing,
    *,
    viewer_id: UUID,
    now: datetime,
) -> ListingResponse:
    responses = await build_listing_responses(
        session, storage, [listing], viewer_id=viewer_id, now=now
    )
    return responses[0]


def _select_visible_listings(viewer_id: UUID) -> SelectOfScalar[SwapListing]:
    return select(SwapListing).where(
        SwapListing.status != ListingStatus.REMOVED,
        build_visibility_condition(SwapListing, viewer_id=viewer_id),
    )


async def _count_comments(
    session: AsyncSession, listings: Sequence[SwapListing], *, viewer_id: UUID
) -> dict[UUID, int]:
    statement = (
        select(SwapComment.listing_id, func.count())
        .where(
            col(SwapComment.listing_id).in_([listing.id for listing in listings]),
            build_visibility_condition(SwapComment, viewer_id=viewer_id),
        )
        .group_by(col(SwapComment.listing_id))
    )
    return dict((await session.exec(statement)).all())
