from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.database import FOR_KEY_SHARE
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.pagination import load_page
from homestand.core.schemas import Page
from homestand.moderation.authors import Author, build_author, load_authors
from homestand.moderation.content import classify_text
from homestand.moderation.visibility import build_visibility_condition
from homestand.moderation.write_guard import authorize_community_write, reject_suspended_user
from homestand.swap.models import ListingStatus, SwapComment, SwapListing
from homestand.swap.queries import get_visible_listing
from homestand.swap.rules import enforce_swap_rules
from homestand.swap.schemas import CommentResponse, NewComment


async def list_comments(
    session: AsyncSession, *, listing_id: UUID, viewer_id: UUID, cursor: str | None, now: datetime
) -> Page[CommentResponse]:
    await get_visible_listing(session, listing_id=listing_id, viewer_id=viewer_id)
    statement = select(SwapComment).where(
        SwapComment.listing_id == listing_id,
        build_visibility_condition(SwapComment, viewer_id=viewer_id),
    )
    comments, next_cursor = await load_page(session, statement, cursor=cursor)
    authors = await load_authors(session, user_ids={row.user_id for row in comments}, now=now)
    items = [
        _build_response(comment, authors[comment.user_id])
        for comment in comments
        # The author's account can be deleted between the two queries.
        if comment.user_id in authors
    ]
    return Page(items=items, next_cursor=next_cursor)


async def create_comment(
    session: AsyncSession, *, user: User, listing_id: UUID, draft: NewComment, now: datetime
) -> CommentResponse:
    """A repeated `draft.id` returns the comment that the first request created."""
    await authorize_community_write(session, user=user, now=now)
    comment = await session.get(SwapComment, draft.id)
    if comment is None:
        comment = await _insert_comment(
            session, user=user, listing_id=listing_id, draft=draft, now=now
        )
    elif (comment.user_id, comment.listing_id) != (user.id, listing_id):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={draft.id} is in use", field="body.id")
    return _build_response(comment, build_author(user, now=now))


async def delete_comment(
    session: AsyncSession, *, user: User, comment_id: UUID, now: datetime
) -> None:
    reject_suspended_user(user, now=now)
    await session.exec(
        delete(SwapComment).where(
            col(SwapComment.id) == comment_id, col(SwapComment.user_id) == user.id
        )
    )


async def _insert_comment(
    session: AsyncSession, *, user: User, listing_id: UUID, draft: NewComment, now: datetime
) -> SwapComment:
    # The lock orders this comment with the listing's removal and its author's account deletion.
    await session.get(SwapListing, listing_id, with_for_update=FOR_KEY_SHARE)
    listing = await get_visible_listing(session, listing_id=listing_id, viewer_id=user.id)
    if listing.status is not ListingStatus.OPEN:
        raise ApiError(
            ErrorCode.LISTING_CLOSED, f"listing_id={listing_id} has status={listing.status}"
        )
    enforce_swap_rules({"text": draft.text})
    comment = SwapComment(
        id=draft.id,
        listing_id=listing_id,
        user_id=user.id,
        text=draft.text,
        state=classify_text(draft.text),
        created_at=now,
    )
    session.add(comment)
    return comment


def _build_response(comment: SwapComment, author: Author) -> CommentResponse:
    return CommentResponse(
        id=comment.id,
        author=author,
        text=comment.text,
        state=comment.state,
        created_at=comment.created_at,
    )
