"""Field types and validation shared by the wire models of both sites.

The bounds reject values that no game can have, so that a parsed value can always be stored.
"""

import json
import reprlib
from datetime import datetime
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    NaiveDatetime,
    StringConstraints,
    ValidationError,
)

from homestand.core.clock import TAIPEI
from homestand.core.season import MAX_SEASON, MIN_SEASON
from homestand.league.errors import LeagueParseError
from homestand.league.types import PlayerRef

REGISTRATION_MARKS = "*＊#＃◎✽▲"
AWAY_SIDE = "1"
HOME_SIDE = "2"
_WITHOUT_NUL = r"^[^\x00]*$"


def _localize_datetime(value: datetime) -> datetime:
    if not MIN_SEASON <= value.year <= MAX_SEASON:
        raise ValueError(f"year={value.year} is outside {MIN_SEASON}..{MAX_SEASON}")
    return value.replace(tzinfo=TAIPEI)


def _replace_blank_with_zero(value: object) -> object:
    return 0 if value in (None, "") else value


TaipeiDatetime = Annotated[NaiveDatetime, AfterValidator(_localize_datetime)]
Count = Annotated[int, Field(ge=0, le=999)]
# A row that a scorer inserts by hand can leave counts and flags blank.
CountOrZero = Annotated[Count, BeforeValidator(_replace_blank_with_zero)]
Flag = Annotated[bool, BeforeValidator(_replace_blank_with_zero)]
Inning = Annotated[int, Field(ge=1, le=99)]
Side = Literal["1", "2"]
Name = Annotated[str, StringConstraints(strip_whitespace=True, max_length=60, pattern=_WITHOUT_NUL)]
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=_WITHOUT_NUL)
]
TeamCode = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z]{1,12}$")]
PlayerId = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z]{1,10}$")]
OptionalPlayerId = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z]{0,10}$")] | None


class WireModel(BaseModel):
    """Undeclared members, such as the league's staff account names, are discarded."""

    model_config = ConfigDict(frozen=True, allow_inf_nan=False)


ModelT = TypeVar("ModelT", bound=WireModel)


def decode_json(body: bytes) -> object:
    try:
        return json.loads(body)
    except (ValueError, RecursionError) as error:
        raise LeagueParseError("body", f"invalid JSON: {error}") from error


def validate_document(model: type[ModelT], document: object) -> ModelT:
    """Raise `LeagueParseError` with the path of the first member that does not match `model`."""
    try:
        return model.model_validate(document)
    except ValidationError as error:
        detail = error.errors()[0]
        field = ".".join(str(part) for part in detail["loc"]) or "body"
        reason = "Input should be an object" if detail["type"] == "model_type" else detail["msg"]
        if not isinstance(detail["input"], dict | list):
            reason += f", got {reprlib.repr(detail['input'])}"
        # The ValidationError quotes whole rows, which hold staff account names.
        raise LeagueParseError(field, reason) from None


def strip_registration_marks(name: str) -> str:
    return name.strip(REGISTRATION_MARKS + " ")


def build_player(player_id: str, name: str) -> PlayerRef:
    return PlayerRef(player_id, strip_registration_marks(name))


def build_optional_player(player_id: str | None, name: str | None) -> PlayerRef | None:
    """The league writes an absent player as either null or an empty id."""
    return build_player(player_id, name or "") if player_id else None
