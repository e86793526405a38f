"""Substring search. Chinese has no word boundaries, so a full-text index does not apply."""

import unicodedata

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select, true

from homestand.core.pagination import EPOCH
from homestand.moderation.normalization import fold_script
from homestand.swap.models import SwapListing

MAX_QUERY_LENGTH = 40
# A query without matches reads this many rows, however large the table grows.
MAX_SEARCHED_LISTING_COUNT = 5000


def normalize_search_text(*texts: str) -> str:
    """Remove the differences of width, case and Chinese script."""
    return fold_script(unicodedata.normalize("NFKC", " ".join(texts)).casefold())


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match the recent listings that contain every whitespace-separated term of `query`."""
    terms = normalize_search_text(query).split()
    if not terms:
        return true()
    recent_listing = aliased(SwapListing)
    oldest_searched_time = (
        select(recent_listing.created_at)
        .order_by(col(recent_listing.created_at).desc())
        .offset(MAX_SEARCHED_LISTING_COUNT - 1)
        .limit(1)
        .scalar_subquery()
    )
    return and_(
        col(SwapListing.created_at) >= func.coalesce(oldest_searched_time, EPOCH),
        *(col(SwapListing.search_text).contains(term, autoescape=True) for term in terms),
    )
