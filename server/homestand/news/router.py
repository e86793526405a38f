from uuid import UUID

from fastapi import APIRouter, Depends

from homestand.core.dependencies import Session, get_claims
from homestand.core.pagination import CursorParameter
from homestand.core.schemas import Page
from homestand.news import service
from homestand.news.schemas import NewsItemResponse

router = APIRouter(tags=["news"], dependencies=[Depends(get_claims)])


@router.get("/news")
async def list_news_items(
    session: Session, cursor: CursorParameter = None
) -> Page[NewsItemResponse]:
    return await service.list_news_items(session, cursor=cursor)


@router.get("/news/{item_id}")
async def get_news_item(session: Session, item_id: UUID) -> NewsItemResponse:
    return service.build_news_response(await service.get_news_item(session, item_id=item_id))
