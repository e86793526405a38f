"""Sample conversations in the lounge, in today's game rooms and in their threads."""

from datetime import datetime, timedelta
from itertools import cycle

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seeds import chat_texts
from dev.seeds.fans import get_seed_fans
from dev.seeds.moderation import report_content
from homestand.accounts.models import User
from homestand.chat.models import LOUNGE_ROOM_ID, Message, Thread, TimelinePlay
from homestand.core.clock import get_taipei_date
from homestand.games.models import Game, StoredReport
from homestand.league.types import LogEvent
from homestand.moderation.content import classify_text
from homestand.review.models import ReportReason

LOUNGE_DURATION = timedelta(minutes=95)
THREAD_DURATION = timedelta(minutes=25)
REACTION_DELAY = timedelta(seconds=5)

Fans = dict[str, User]


async def seed_chat(session: AsyncSession, *, now: datetime) -> None:
    fans = await get_seed_fans(session, now=now)
    if await _is_room_empty(session, LOUNGE_ROOM_ID):
        await _seed_lounge(session, fans, now)
    statement = select(Game, StoredReport).join(StoredReport)
    for game, stored in await session.exec(statement.where(Game.date == get_taipei_date(now))):
        if stored.report.events and await _is_room_empty(session, game.id):
            game_fans = _assign_sides(fans, game)
            end_time = min(game.ended_at or now, now)
            conversation = chat_texts.FINAL_GAME if game.ended_at else chat_texts.LIVE_GAME
            session.add_all(
                _build_messages(game.id, conversation, game_fans, game.start_time, end_time)
            )
            await _seed_plays(session, game, stored.report.events, game_fans, end_time)
            _seed_threads(session, game, game_fans, end_time)


async def _is_room_empty(session: AsyncSession, room_id: str) -> bool:
    statement = select(Message.id).where(Message.room_id == room_id).limit(1)
    return (await session.exec(statement)).first() is None


async def _seed_lounge(session: AsyncSession, fans: Fans, now: datetime) -> None:
    messages = _build_messages(LOUNGE_ROOM_ID, chat_texts.LOUNGE, fans, now - LOUNGE_DURATION, now)
    session.add_all(messages)
    await session.flush()
    reported_message = next(row for row in messages if row.text == chat_texts.REPORTED_TEXT)
    reasons = [ReportReason.TICKETS_OR_SALES, ReportReason.TICKETS_OR_SALES, ReportReason.SPAM]
    await report_content(session, reported_message, reasons, fans=fans)


async def _seed_plays(
    session: AsyncSession, game: Game, events: tuple[LogEvent, ...], fans: Fans, end_time: datetime
) -> None:
    """The first import reads all the plays at once, so this spreads them over the game's time."""
    event_interval = (end_time - game.start_time) / len(events)
    reactions = cycle(chat_texts.SCORING_REACTIONS)
    away_score = 0
    for index, event in enumerate(events):
        if event.runs_scored == 0:
            continue
        created_at = game.start_time + index * event_interval
        await session.merge(
            TimelinePlay(
                game_id=game.id, event_number=event.event_number, event=event, created_at=created_at
            )
        )
        fan = fans["away_1" if event.away_score > away_score else "home_2"]
        session.add(_build_message(game.id, fan, next(reactions), created_at + REACTION_DELAY))
        away_score = event.away_score


def _seed_threads(session: AsyncSession, game: Game, fans: Fans, end_time: datetime) -> None:
    for index, (title, conversation) in enumerate(chat_texts.THREADS.items()):
        created_at = end_time - THREAD_DURATION + timedelta(minutes=index)
        first_fan_key, _ = conversation[0]
        thread = Thread(
            user_id=fans[first_fan_key].id,
            game_id=game.id,
            title=title,
            state=classify_text(title),
            created_at=created_at,
        )
        session.add(thread)
        session.add_all(_build_messages(str(thread.id), conversation, fans, created_at, end_time))


def _assign_sides(fans: Fans, game: Game) -> Fans:
    sides = {game.away_team_id: "away", game.home_team_id: "home"}
    return {
        f"{sides.get(fan.favorite_team_id or '', 'neutral')}_{key[-1]}": fan
        for key, fan in fans.items()
    }


def _build_messages(
    room_id: str,
    conversation: chat_texts.Conversation,
    fans: Fans,
    start_time: datetime,
    end_time: datetime,
) -> list[Message]:
    interval = (end_time - start_time) / len(conversation)
    return [
        _build_message(room_id, fans[fan_key], text, start_time + index * interval)
        for index, (fan_key, text) in enumerate(conversation)
    ]


def _build_message(room_id: str, fan: User, text: str, created_at: datetime) -> Message:
    return Message(
        room_id=room_id, user_id=fan.id, text=text, state=classify_text(text), created_at=created_at
    )
