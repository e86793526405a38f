import datetime as dt
from uuid import UUID

from sqlmodel import Field, SQLModel


class CheckIn(SQLModel, table=True):
    """`date` and `venue_id` are those attended: the game itself can move afterwards."""

    __tablename__ = "check_ins"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    game_id: str = Field(primary_key=True, foreign_key="games.id")
    date: dt.date
    venue_id: str = Field(foreign_key="venues.id")
    supported_team_id: str | None
    latitude: float
    longitude: float
    checked_in_at: dt.datetime
