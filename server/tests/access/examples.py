"""A valid request for each operation, and the stored data that those requests refer to."""

from dataclasses import dataclass
from uuid import uuid4

from homestand.accounts.models import Role
from homestand.league.codes import Half
from tests.access.operations import list_parameters
from tests.support.app_store import AppStoreSigner
from tests.support.clock import DEFAULT_TIME
from tests.support.diary import build_write, create_entry
from tests.support.game_reports import TRACKING, apply_reports, build_home_run, build_report
from tests.support.games import DRAGONS, GAME_ID, TODAY, create_game
from tests.support.media import encode_image, upload_photo
from tests.support.moderation import build_target, fetch_queue, post_report
from tests.support.sign_in import EMAIL, SignInClient
from tests.support.swap import build_draft, create_comment, create_listing
from tests.support.users import create_user

APP_STORE_SIGNER = AppStoreSigner()
TRACKED_PLAYS = [build_home_run(half, tracking=TRACKING) for half in Half]
POSITION = {"latitude": 25.11371, "longitude": 121.53306, "accuracy_meters": 10.0}
PUSH_ADDRESS = {"platform": "ios", "token": "push-token-of-the-device"}
THEME_DAY = {"team_id": DRAGONS, "dates": [str(TODAY)], "title": "龍年派對"}
NEWS_ITEM = {"category": "trade", "title_zh": "交易", "body_zh": "內文", "team_id": DRAGONS}


@dataclass(frozen=True)
class Examples:
    """`parameters` maps the name of every path and query parameter to a valid value."""

    parameters: dict
    reported_item: dict
    sign_in_code: str
    refresh_token: str

    def build_request(self, operation):
        """Each call generates new client ids, so that the request is not taken for a retry."""
        names = [parameter["name"] for parameter in list_parameters(operation)]
        return {
            "parameters": {name: self.parameters[name] for name in names},
            "body": self._build_body(operation),
        }

    def _build_body(self, operation):
        new_id = str(uuid4())
        target = {name: self.reported_item[name] for name in ("target_type", "target_id")}
        match operation:
            case "POST /auth/request":
                return {"email": EMAIL, "language": "en"}
            case "POST /auth/verify":
                return {"email": EMAIL, "code": self.sign_in_code, "language": "en"}
            case "POST /auth/refresh" | "POST /auth/sign-out":
                return {"refresh_token": self.refresh_token}
            case "PATCH /me":
                return {"display_name": "天母小安", "favorite_team_id": DRAGONS, "language": "en"}
            case "POST /diary/changes":
                return {"entries": [build_write()], "deleted_entry_ids": [new_id]}
            case "POST /diary/migrate":
                return {"entries": [build_write()]}
            case "POST /media":
                return encode_image()
            case "POST /check-ins":
                return {"game_id": GAME_ID, "position": POSITION}
            case "PUT /alerts/preferences/{category}":
                return {"is_enabled": False}
            case "PUT /alerts/device" | "POST /alerts/device/unlink":
                return PUSH_ADDRESS
            case "PUT /live-activities/{game_id}":
                return PUSH_ADDRESS | {"installation_id": new_id, "language": "en"}
            case "POST /billing/purchases":
                return {"proof": APP_STORE_SIGNER.sign_transaction()}
            case "POST /billing/app-store/notifications":
                payload = APP_STORE_SIGNER.sign_notification("DID_RENEW", signed_at=DEFAULT_TIME)
                return {"signedPayload": payload}
            case "SOCKET room:join" | "SOCKET room:leave":
                return {"room_id": GAME_ID}
            case "SOCKET message:send":
                return {"id": new_id, "room_id": GAME_ID, "text": "加油"}
            case "POST /chat/games/{game_id}/threads":
                return {"id": new_id, "title": "今天的先發"}
            case "POST /swap/listings" | "PUT /swap/listings/{listing_id}":
                return build_draft()
            case "PUT /swap/listings/{listing_id}/status":
                return {"status": "open"}
            case "POST /swap/listings/{listing_id}/comments":
                return {"id": new_id, "text": "我想換"}
            case "POST /reports":
                return target | {"reason": "spam"}
            case "POST /moderation/decisions":
                return target | {"decision": "hide", "revision": self.reported_item["revision"]}
            case "POST /moderation/news":
                return NEWS_ITEM | {"action_id": str(uuid4())}
            case "POST /moderation/theme-days":
                return THEME_DAY
        return None


async def create_examples(database, create_client, mail_sender, *, owner):
    """Store a live game with pitch tracking, and a photo, a listing and a comment of `owner`."""
    await create_game(database)
    await apply_reports(database, build_report(), build_report(*TRACKED_PLAYS))
    listing = await create_listing(database, owner)
    reported_user = await create_user(database)
    reported_comment = await create_comment(database, listing, reported_user)
    moderator_client = create_client(await create_user(database, role=Role.MODERATOR))
    await post_report(moderator_client, reported_comment)
    [reported_item] = await fetch_queue(moderator_client)
    await moderator_client.post("/moderation/theme-days", json=THEME_DAY)
    news_draft = NEWS_ITEM | {"action_id": str(uuid4())}
    publication = (await moderator_client.post("/moderation/news", json=news_draft)).json()
    [news_item] = (await moderator_client.get("/news")).json()["items"]
    photo_key = await upload_photo(create_client(owner))
    await create_entry(create_client(owner), photo_keys=[photo_key])
    sign_in_client = SignInClient(create_client(None), mail_sender)

    parameters = build_target(reported_comment) | {
        "action_id": publication["action_id"],
        "category": "team_score",
        "comment_id": str((await create_comment(database, listing, owner)).id),
        "cursor": None,
        "document": "terms",
        "filter": "open",
        "game_id": GAME_ID,
        "id": [GAME_ID],
        "installation_id": str(uuid4()),
        "item_id": news_item["id"],
        "key": photo_key,
        "language": "en",
        "listing_id": str(listing.id),
        "query": "球衣",
        "room_id": GAME_ID,
        "season": TODAY.year,
        "team_id": DRAGONS,
        "theme_date": str(TODAY),
        "user_id": str(reported_user.id),
    }
    return Examples(
        parameters=parameters,
        reported_item=reported_item,
        refresh_token=(await sign_in_client.sign_in())["refresh_token"],
        sign_in_code=await sign_in_client.obtain_code(),
    )
