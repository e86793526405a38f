from dataclasses import replace
from datetime import timedelta

from cryptography.hazmat.primitives import serialization

from homestand.alerts.models import AlertPreferences, AlertText, Device, Platform, PushRecipient
from homestand.alerts.push.sender import AlertMessage, LiveScoreMessage, Push
from homestand.alerts.schemas import AlertPayload, LiveScore, LiveScoreTeam
from homestand.core.language import Language
from homestand.league.codes import GameStatus, Half
from homestand.news.schemas import NewsDraft
from homestand.news.service import publish_news_item
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.game_reports import build_event, build_home_run, build_report
from tests.support.games import DRAGONS, GAME_ID, GUARDIANS
from tests.support.users import build_user

TOKEN = "a1b2c3"
INSTALLATION_ID = "00000000-0000-4000-8000-000000000001"
AWAY_SCORES = build_home_run(Half.TOP)
HOME_SCORES = build_home_run(Half.BOTTOM)
HOME_SCORES_TWO = replace(HOME_SCORES, runs_scored=2)
FIRST_PITCH = build_event()
EXPIRY_TIME = DEFAULT_TIME + timedelta(minutes=10)


def build_final_report(*events, **overrides):
    return build_report(*events, status=GameStatus.FINAL, **overrides)


def build_recipient(token=TOKEN, platform=Platform.IOS):
    return PushRecipient(
        platform=platform, token=token, registered_at=DEFAULT_TIME, available_at=DEFAULT_TIME
    )


def build_device(user, token=TOKEN, platform=Platform.IOS):
    return Device(user_id=user.id, **build_recipient(token, platform).model_dump())


async def create_fan(
    database,
    *,
    team_id=DRAGONS,
    language=Language.ENGLISH,
    token=TOKEN,
    platform=Platform.IOS,
    **preferences,
):
    """A user with one linked device. The Dragons are the home team of the default game."""
    user = build_user(favorite_team_id=team_id, language=language)
    preference_rows = [AlertPreferences(user_id=user.id, **preferences)] if preferences else []
    await insert_rows(database, user, build_device(user, token, platform), *preference_rows)
    return user


async def publish_news(database, **overrides):
    draft = NewsDraft(**{"category": "trade", "title_zh": "交易", "title_en": "Trade"} | overrides)
    async with database.begin() as session:
        return await publish_news_item(session, draft=draft, now=DEFAULT_TIME)


def build_alert_push():
    message = AlertMessage(
        key=f"{GAME_ID}:run:7:bottom:5",
        text=AlertText("味全龍得分！", "7局下 周柏宇二壘安打"),
        payload=AlertPayload(
            category="team_score", game_id=GAME_ID, news_item_id=None, team_id=DRAGONS
        ),
        expires_at=EXPIRY_TIME,
    )
    return Push(build_recipient(), message)


def build_live_score_push(*, is_urgent=False, is_over=False):
    score = LiveScore(
        game_id=GAME_ID,
        away=LiveScoreTeam(id=GUARDIANS, name="Guardians", score=3, player_text=""),
        home=LiveScoreTeam(id=DRAGONS, name="Dragons", score=5, player_text=""),
        situation=None,
        score_text="Guardians 3–5 Dragons",
        status_text="Live",
        situation_text="",
        stale_text="Score may be out of date",
        is_stale=False,
        is_over=is_over,
    )
    message = LiveScoreMessage(score=score, is_urgent=is_urgent, expires_at=EXPIRY_TIME)
    return Push(build_recipient(), message)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
