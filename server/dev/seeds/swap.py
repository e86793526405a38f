"""Sample Swap listings with their pictures and comments."""

import asyncio
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from PIL import Image
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_photos.apparel import draw_cap, draw_jersey, draw_tote_bag, draw_towel
from dev.sample_photos.collectibles import draw_cheer_sticks, draw_pins, draw_player_cards
from dev.sample_photos.souvenirs import draw_baseball
from dev.seeds.fans import get_seed_fans
from dev.seeds.photos import seed_photo
from homestand.media.images import EncodedPhoto, encode_photo
from homestand.media.storage import ObjectStorage
from homestand.moderation.content import classify_text
from homestand.swap.models import ListingStatus, SwapComment, SwapListing
from homestand.swap.search import normalize_search_text

PictureFactory = Callable[[], Image.Image]

# The listing that the moderation seed reports.
SUSPICIOUS_OFFERING = "全新藍色球帽"


@dataclass(frozen=True)
class SampleListing:
    fan_key: str
    offering: str
    wanting: str
    description: str
    age: timedelta
    pictures: Sequence[PictureFactory] = ()
    # (fan key, text), oldest first.
    comments: Sequence[tuple[str, str]] = ()
    status: ListingStatus = ListingStatus.OPEN


SAMPLE_LISTINGS = [
    SampleListing(
        "dragons_1",
        "主場球衣 L 號",
        "同款 M 號",
        "只穿進場一次，對我來說太大件。週末天母主場都可以面交。",
        timedelta(minutes=50),
        [partial(draw_jersey, "#cf1b31"), partial(draw_jersey, "#cf1b31", shows_back=True)],
        [
            ("guardians_1", "請問背號是電繡還是燙印？"),
            ("dragons_1", "電繡的，第二張照片有背面"),
            ("hawks_1", "我有 M 號！剛好想換大一號"),
            ("dragons_1", "太好了，週六開賽前一壘側入口見"),
        ],
    ),
    SampleListing(
        "brothers_1",
        "冠軍紀念毛巾",
        "任一隊加油棒",
        "兩條都沒下過水，可以分開換。",
        timedelta(hours=3),
        [partial(draw_towel, "#f9cc01", "#1d2747", "CHAMPIONS")],
        [("monkeys_1", "我有一組酒紅色的，可以換黃色那條嗎？"), ("brothers_1", "可以，下週洲際見")],
    ),
    SampleListing(
        "guardians_1",
        "球員卡 3 張",
        "雄鷹隊徽章",
        "拆到重複的，都有裝卡套。",
        timedelta(hours=7),
        [draw_player_cards],
    ),
    SampleListing(
        "hawks_1",
        "客場球帽",
        "主題日提袋",
        "可調式，戴過兩三次。",
        timedelta(hours=20),
        [partial(draw_cap, "#11795c", "#0a4535", "K", ("#b9d8c2", "#4f8a78"))],
        [("lions_1", "復古之夜的提袋可以嗎？"), ("hawks_1", "換好了，謝謝！")],
        ListingStatus.TRADED,
    ),
    SampleListing(
        "guardians_2",
        "Enamel pin set",
        "Any rally towel",
        "Six pins, all duplicates. I'm at Xinzhuang most weekends.",
        timedelta(days=1, hours=2),
        [draw_pins],
        [("brothers_1", "Would you split the set? I only need the MVP one.")],
    ),
    SampleListing(
        "monkeys_1",
        "加油棒一組",
        "應援毛巾",
        "有一點使用痕跡，敲起來還是很大聲。",
        timedelta(days=2),
        [partial(draw_cheer_sticks, "#9b1b3f")],
    ),
    SampleListing(
        "lions_1",
        "復古之夜帆布袋",
        "球帽或鑰匙圈",
        "全新，台南面交。",
        timedelta(days=3),
        [partial(draw_tote_bag, "#e56f17")],
    ),
    SampleListing(
        "dragons_1",
        "外野接到的練習球",
        "今年的球員卡",
        "",
        timedelta(days=4),
        [draw_baseball],
    ),
    SampleListing(
        "monkeys_1",
        SUSPICIOUS_OFFERING,
        "有誠意的私下聊",
        "懂的就懂。",
        timedelta(days=5),
        [partial(draw_cap, "#1c66bd", "#123a73", "N", ("#c5d3e6", "#64789c"))],
    ),
    SampleListing("hawks_1", "吉祥物鑰匙圈", "任一隊貼紙", "", timedelta(days=6)),
]


async def seed_swap(session: AsyncSession, storage: ObjectStorage, *, now: datetime) -> None:
    if (await session.exec(select(SwapListing.id).limit(1))).first():
        return
    fans = await get_seed_fans(session, now=now)
    photo_lists = await asyncio.gather(
        *(asyncio.to_thread(_render_photos, sample) for sample in SAMPLE_LISTINGS)
    )
    for sample, photos in zip(SAMPLE_LISTINGS, photo_lists, strict=True):
        user_id = fans[sample.fan_key].id
        texts = (sample.offering, sample.wanting, sample.description)
        listing = SwapListing(
            user_id=user_id,
            offering=sample.offering,
            wanting=sample.wanting,
            description=sample.description,
            search_text=normalize_search_text(*texts),
            photo_keys=[
                await seed_photo(session, storage, user_id=user_id, photo=photo) for photo in photos
            ],
            status=sample.status,
            state=classify_text(*texts),
            created_at=now - sample.age,
        )
        session.add(listing)
        await session.flush()
        comment_interval = sample.age / (len(sample.comments) + 1)
        session.add_all(
            SwapComment(
                listing_id=listing.id,
                user_id=fans[fan_key].id,
                text=text,
                state=classify_text(text),
                created_at=listing.created_at + number * comment_interval,
            )
            for number, (fan_key, text) in enumerate(sample.comments, start=1)
        )


def _render_photos(sample: SampleListing) -> list[EncodedPhoto]:
    return [encode_photo(draw_picture().reduce(2)) for draw_picture in sample.pictures]
