from datetime import date

from sqlmodel import Field, SQLModel


class Sponsor(SQLModel, table=True):
    __tablename__ = "sponsors"

    id: int | None = Field(default=None, primary_key=True)
    name: str
    headline: str
    link_url: str
    # The last Taipei date on which the banner shows. None shows it until it is removed.
    last_date: date | None
