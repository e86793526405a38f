"""Moderators' news about invented players. The worker derives the rest from simulated results."""

from datetime import datetime, timedelta
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.news.models import NewsCategory, NewsItem
from homestand.news.schemas import NewsDraft

DRAFTS_BY_AGE = {
    timedelta(hours=5): NewsDraft(
        category=NewsCategory.INJURY,
        title_zh="溫哲緯右肩緊繃，預計休養兩週",
        title_en="溫哲緯 out two weeks with a tight shoulder",
        body_zh="樂天桃猿投手溫哲緯牛棚練投後感到右肩緊繃，檢查無結構性損傷，將先下二軍調整。",
        body_en=(
            "The Monkeys' pitcher felt tightness in his right shoulder after a bullpen session."
            " Scans show no structural damage, and he will recover with the farm team."
        ),
        team_id="AJL011",
    ),
    timedelta(days=3): NewsDraft(
        category=NewsCategory.TRADE,
        title_zh="石家銘交易至台鋼雄鷹",
        title_en="石家銘 traded to the Hawks",
        body_zh="富邦悍將以外野手石家銘，向台鋼雄鷹換來左投邱柏勳，交易即日起生效。",
        body_en=(
            "The Guardians send outfielder 石家銘 to the Hawks for left-hander 邱柏勳."
            " The trade takes effect immediately."
        ),
        team_id="AKP011",
    ),
    timedelta(days=12): NewsDraft(
        category=NewsCategory.INJURY,
        title_zh="方奕安跑壘拉傷大腿，至少缺陣一個月",
        title_en="方奕安 to miss a month with a hamstring strain",
        body_zh="中信兄弟內野手方奕安衝一壘時拉傷左大腿後側，球團預估需要四到六週復原。",
        body_en=(
            "The Brothers' infielder strained his left hamstring running to first base."
            " The club expects him back in four to six weeks."
        ),
        team_id="ACN011",
    ),
}


async def seed_news(session: AsyncSession, *, now: datetime) -> None:
    rows = [
        {
            **draft.model_dump(),
            "id": uuid5(NAMESPACE_URL, draft.title_en),
            "should_alert": False,
            "published_at": now - age,
        }
        for age, draft in DRAFTS_BY_AGE.items()
    ]
    await session.exec(insert(NewsItem).values(rows).on_conflict_do_nothing())
