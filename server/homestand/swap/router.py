from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from homestand.accounts.dependencies import CurrentUser, ProUser
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.pagination import CursorParameter
from homestand.core.schemas import Page, Text
from homestand.media.dependencies import Storage
from homestand.swap import comments, listings, queries
from homestand.swap.queries import build_listing_response
from homestand.swap.schemas import (
    CommentResponse,
    ListingDraft,
    ListingFilter,
    ListingResponse,
    ListingStatusUpdate,
    NewComment,
    NewListing,
)
from homestand.swap.search import MAX_QUERY_LENGTH

router = APIRouter(prefix="/swap", tags=["swap"])


@router.get("/listings")
async def list_listings(
    claims: Claims,
    session: Session,
    storage: Storage,
    now: CurrentTime,
    query: Annotated[Text, Query(max_length=MAX_QUERY_LENGTH)] = "",
    listing_filter: Annotated[ListingFilter | None, Query(alias="filter")] = None,
    cursor: CursorParameter = None,
) -> Page[ListingResponse]:
    return await queries.list_listings(
        session,
        storage,
        viewer_id=claims.subject,
        query=query,
        listing_filter=listing_filter,
        cursor=cursor,
        now=now,
    )


@router.post("/listings")
async def create_listing(
    draft: NewListing, user: ProUser, session: Session, storage: Storage, now: CurrentTime
) -> ListingResponse:
    listing = await listings.create_listing(session, user=user, draft=draft, now=now)
    return await build_listing_response(session, storage, listing, viewer_id=user.id, now=now)


@router.get("/listings/{listing_id}")
async def get_listing(
    listing_id: UUID, claims: Claims, session: Session, storage: Storage, now: CurrentTime
) -> ListingResponse:
    viewer_id = claims.subject
    listing = await queries.get_visible_listing(session, listing_id=listing_id, viewer_id=viewer_id)
    return await build_listing_response(session, storage, listing, viewer_id=viewer_id, now=now)


@router.put("/listings/{listing_id}")
async def edit_listing(
    listing_id: UUID,
    draft: ListingDraft,
    user: ProUser,
    session: Session,
    storage: Storage,
    now: CurrentTime,
) -> ListingResponse:
    listing = await listings.edit_listing(
        session, user=user, listing_id=listing_id, draft=draft, now=now
    )
    return await build_listing_response(session, storage, listing, viewer_id=user.id, now=now)


@router.put("/listings/{listing_id}/status")
async def set_listing_status(
    listing_id: UUID,
    update: ListingStatusUpdate,
    user: CurrentUser,
    session: Session,
    storage: Storage,
    now: CurrentTime,
) -> ListingResponse:
    """Needs no Pro subscription, so that an author whose subscription lapsed can finish a trade."""
    listing = await listings.set_listing_status(
        session, user=user, listing_id=listing_id, status=update.status, now=now
    )
    return await build_listing_response(session, storage, listing, viewer_id=user.id, now=now)


@router.delete("/listings/{listing_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_listing(
    listing_id: UUID, user: CurrentUser, session: Session, now: CurrentTime
) -> None:
    await listings.remove_listing(session, user=user, listing_id=listing_id, now=now)


@router.get("/listings/{listing_id}/comments")
async def list_comments(
    listing_id: UUID,
    claims: Claims,
    session: Session,
    now: CurrentTime,
    cursor: CursorParameter = None,
) -> Page[CommentResponse]:
    return await comments.list_comments(
        session, listing_id=listing_id, viewer_id=claims.subject, cursor=cursor, now=now
    )


@router.post("/listings/{listing_id}/comments")
async def create_comment(
    listing_id: UUID, draft: NewComment, user: ProUser, session: Session, now: CurrentTime
) -> CommentResponse:
    return await comments.create_comment(
        session, user=user, listing_id=listing_id, draft=draft, now=now
    )


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(
    comment_id: UUID, user: CurrentUser, session: Session, now: CurrentTime
) -> None:
    await comments.delete_comment(session, user=user, comment_id=comment_id, now=now)
