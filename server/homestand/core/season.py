from typing import Annotated

from pydantic import Field

MIN_SEASON = 1990
MAX_SEASON = 2999

Season = Annotated[int, Field(ge=MIN_SEASON, le=MAX_SEASON)]
