"""Connects the fake push sender to the dev app."""

from http import HTTPStatus

from fastapi import APIRouter, Request

from dev.fakes.push import FakePushSender
from homestand.alerts.push.sender import AlertMessage, LiveScoreMessage
from homestand.core.dependencies import CurrentTime, Session
from homestand.news.models import NewsCategory
from homestand.news.schemas import NewsDraft
from homestand.news.service import publish_news_item

router = APIRouter(prefix="/push")

SAMPLE_NEWS = NewsDraft(
    category=NewsCategory.TRADE,
    team_id="AAA011",
    title_en="Dragons trade for left-hander 韓子謙",
    title_zh="味全龍交易補進左投韓子謙",
    body_en="The Hawks receive an infielder and a draft pick.",
    body_zh="台鋼雄鷹換得一名內野手與選秀順位。",
)


@router.post("/tokens/{token}/take-messages")
async def take_push_messages(token: str, request: Request) -> list[AlertMessage | LiveScoreMessage]:
    sender: FakePushSender = request.app.state.push_sender
    return sender.take_messages(token)


@router.post("/sample-news", status_code=HTTPStatus.NO_CONTENT)
async def publish_sample_news(session: Session, now: CurrentTime) -> None:
    """Trigger a delivery to every linked device that has trade alerts on."""
    await publish_news_item(session, draft=SAMPLE_NEWS, now=now)
