"""The error format shared by HTTP responses and Socket.IO acknowledgements."""

from enum import StrEnum
from typing import Self

from homestand.core.schemas import Schema

DetailValue = str | int | float


class ErrorCode(StrEnum):
    """The machine-readable cause of a refusal. The app translates it."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_REQUEST = "invalid_request", 422
    NOT_FOUND = "not_found", 404
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Access
    INVALID_TOKEN = "invalid_token", 401
    SIGN_IN_REQUIRED = "sign_in_required", 403
    PRO_REQUIRED = "pro_required", 403
    MODERATOR_REQUIRED = "moderator_required", 403
    SUSPENDED = "suspended", 403

    # Games
    NO_HOME_GAME = "no_home_game", 422

    # Accounts
    EMAIL_REJECTED = "email_rejected", 422
    MAIL_UNAVAILABLE = "mail_unavailable", 503
    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400
    CODE_ATTEMPTS_EXHAUSTED = "code_attempts_exhausted", 400
    SESSION_EXPIRED = "session_expired", 401
    ACCOUNT_DELETED = "account_deleted", 401
    DISPLAY_NAME_REJECTED = "display_name_rejected", 422

    # Media
    INVALID_IMAGE = "invalid_image", 422
    IMAGE_TOO_LARGE = "image_too_large", 413
    PHOTO_NOT_FOUND = "photo_not_found", 404
    STORAGE_UNAVAILABLE = "storage_unavailable", 503

    # Billing
    INVALID_PURCHASE_PROOF = "invalid_purchase_proof", 400
    PURCHASE_BOUND_TO_OTHER_ACCOUNT = "purchase_bound_to_other_account", 409

    # Moderation and Swap
    RULES_NOT_ACCEPTED = "rules_not_accepted", 403
    SWAP_RULE_VIOLATION = "swap_rule_violation", 422
    LISTING_CLOSED = "listing_closed", 409
    CONTENT_HIDDEN = "content_hidden", 409
    REVIEW_OUTDATED = "review_outdated", 409
    UNDO_UNAVAILABLE = "undo_unavailable", 409

    # Chat
    ROOM_NOT_OPEN = "room_not_open", 409
    ROOM_CLOSED = "room_closed", 409
    DAILY_LIMIT_REACHED = "daily_limit_reached", 403
    THREAD_LIMIT_REACHED = "thread_limit_reached", 409

    # Alerts
    LIVE_ACTIVITY_UNAVAILABLE = "live_activity_unavailable", 409
    LIVE_ACTIVITY_LIMIT_REACHED = "live_activity_limit_reached", 409

    # Check-ins
    CHECK_IN_NOT_OPEN = "check_in_not_open", 409
    CHECK_IN_CLOSED = "check_in_closed", 409
    CHECK_IN_UNAVAILABLE = "check_in_unavailable", 409
    ALREADY_CHECKED_IN = "already_checked_in", 409
    TOO_FAR_FROM_VENUE = "too_far_from_venue", 422
    POSITION_INACCURATE = "position_inaccurate", 422


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: dict[str, DetailValue]


class ApiError(Exception):
    """A refusal. `message` is technical English; `details` holds values for the app's text."""

    def __init__(self, code: ErrorCode, message: str, **details: DetailValue) -> None:
        super().__init__(message)
        self.code = code
        self.response = ErrorResponse(code=code, message=message, details=details)
