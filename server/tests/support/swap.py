from uuid import uuid4

from homestand.moderation.content import ContentState
from homestand.swap.models import SwapComment, SwapListing
from homestand.swap.search import normalize_search_text
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows

LISTINGS_PATH = "/swap/listings"
HELD_TEXT = "你這個白痴去死"


def build_draft(**overrides):
    defaults = {"offering": "主場球衣", "wanting": "客場球帽", "description": "", "photo_keys": []}
    return {"id": str(uuid4())} | defaults | overrides


def build_listing(author, **overrides):
    texts = {"offering": "主場球衣", "wanting": "客場球帽", "description": ""}
    defaults = {
        "user_id": author.id,
        "search_text": normalize_search_text(*texts.values()),
        "photo_keys": [],
        "state": ContentState.VISIBLE,
        "created_at": DEFAULT_TIME,
    }
    return SwapListing(**texts | defaults | overrides)


def build_comment(listing, author, **overrides):
    defaults = {"text": "我想換", "state": ContentState.VISIBLE, "created_at": DEFAULT_TIME}
    return SwapComment(listing_id=listing.id, user_id=author.id, **defaults | overrides)


async def create_listing(database, author, **overrides):
    listing = build_listing(author, **overrides)
    await insert_rows(database, listing)
    return listing


async def create_comment(database, listing, author, **overrides):
    comment = build_comment(listing, author, **overrides)
    await insert_rows(database, comment)
    return comment


async def post_listing(client, **overrides):
    return await client.post(LISTINGS_PATH, json=build_draft(**overrides))


async def put_listing(client, listing_id, **overrides):
    return await client.put(f"{LISTINGS_PATH}/{listing_id}", json=build_draft(**overrides))


async def post_comment(client, listing_id, **overrides):
    body = {"id": str(uuid4()), "text": "我想換"} | overrides
    return await client.post(f"{LISTINGS_PATH}/{listing_id}/comments", json=body)


async def fetch_listings(client, **params):
    return (await client.get(LISTINGS_PATH, params=params)).raise_for_status().json()["items"]


async def fetch_comments(client, listing_id):
    response = await client.get(f"{LISTINGS_PATH}/{listing_id}/comments")
    return response.raise_for_status().json()["items"]
