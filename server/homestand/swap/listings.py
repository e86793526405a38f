"""An author's changes to listings."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.errors import ApiError, ErrorCode
from homestand.media.service import attach_photos, release_photos
from homestand.moderation.content import ContentState, classify_text
from homestand.moderation.write_guard import authorize_community_write, reject_suspended_user
from homestand.swap.models import ListingStatus, SwapComment, SwapListing
from homestand.swap.rules import enforce_swap_rules
from homestand.swap.schemas import ListingDraft, NewListing
from homestand.swap.search import normalize_search_text

TEXT_FIELDS = ("offering", "wanting", "description")


async def create_listing(
    session: AsyncSession, *, user: User, draft: NewListing, now: datetime
) -> SwapListing:
    """A repeated `draft.id` edits the listing: the draft may have changed before the retry."""
    await authorize_community_write(session, user=user, now=now)
    if await session.get(SwapListing, draft.id):
        listing = await _lock_own_listing(session, user=user, listing_id=draft.id)
        await _apply_edit(session, listing=listing, draft=draft, now=now)
        return listing

    texts = _get_texts(draft)
    enforce_swap_rules(texts)
    await attach_photos(session, user_id=user.id, keys=draft.photo_keys, now=now)
    listing = SwapListing(
        **draft.model_dump(),
        user_id=user.id,
        search_text=normalize_search_text(*texts.values()),
        state=classify_text(*texts.values()),
        created_at=now,
    )
    session.add(listing)
    return listing


async def edit_listing(
    session: AsyncSession, *, user: User, listing_id: UUID, draft: ListingDraft, now: datetime
) -> SwapListing:
    await authorize_community_write(session, user=user, now=now)
    listing = await _lock_own_listing(session, user=user, listing_id=listing_id)
    await _apply_edit(session, listing=listing, draft=draft, now=now)
    return listing


async def set_listing_status(
    session: AsyncSession, *, user: User, listing_id: UUID, status: ListingStatus, now: datetime
) -> SwapListing:
    reject_suspended_user(user, now=now)
    listing = await _lock_own_listing(session, user=user, listing_id=listing_id)
    listing.status = status
    return listing


async def remove_listing(
    session: AsyncSession, *, user: User, listing_id: UUID, now: datetime
) -> None:
    listing = await set_listing_status(
        session, user=user, listing_id=listing_id, status=ListingStatus.REMOVED, now=now
    )
    await release_photos(session, keys=listing.photo_keys, now=now)
    listing.photo_keys = []
    await session.exec(delete(SwapComment).where(col(SwapComment.listing_id) == listing_id))
    if listing.state is ContentState.HELD:
        # Nothing is left for a moderator to approve.
        listing.state = ContentState.HIDDEN


def _get_texts(listing: ListingDraft | SwapListing) -> dict[str, str]:
    return {field: getattr(listing, field) for field in TEXT_FIELDS}


async def _lock_own_listing(session: AsyncSession, *, user: User, listing_id: UUID) -> SwapListing:
    listing = await session.get(
        SwapListing, listing_id, with_for_update=True, populate_existing=True
    )
    if listing is None or listing.user_id != user.id or listing.status is ListingStatus.REMOVED:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"listing_id={listing_id} is not a listing of user_id={user.id}"
        )
    return listing


async def _apply_edit(
    session: AsyncSession, *, listing: SwapListing, draft: ListingDraft, now: datetime
) -> None:
    if listing.state is ContentState.HIDDEN:
        raise ApiError(ErrorCode.CONTENT_HIDDEN, f"listing_id={listing.id} is hidden")
    texts = _get_texts(draft)
    has_new_text = texts != _get_texts(listing)
    if not has_new_text and draft.photo_keys == listing.photo_keys:
        return

    # Unchanged text keeps its state, which may be a moderator's approval.
    if has_new_text:
        enforce_swap_rules(texts)
        listing.sqlmodel_update(texts)
        listing.search_text = normalize_search_text(*texts.values())
        listing.state = classify_text(*texts.values())

    previous_keys, keys = set(listing.photo_keys), set(draft.photo_keys)
    await attach_photos(session, user_id=listing.user_id, keys=keys - previous_keys, now=now)
    await release_photos(session, keys=previous_keys - keys, now=now)
    listing.photo_keys = draft.photo_keys
    listing.is_cleared = False
    listing.edited_at = now
