from datetime import date
from typing import Annotated

from pydantic import AnyUrl, Field, UrlConstraints

from homestand.core.schemas import Schema, Text

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]


class NewSponsor(Schema):
    name: Text = Field(min_length=1, max_length=30)
    headline: Text = Field(min_length=1, max_length=60)
    link_url: HttpsUrl
    last_date: date | None


class SponsorAd(Schema):
    id: int
    name: str
    headline: str
    link_url: str


class Banner(Schema):
    """`sponsor` is null for the Pro promotion, whose text the app holds in each language."""

    sponsor: SponsorAd | None
