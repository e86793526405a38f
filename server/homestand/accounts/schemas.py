from homestand.core.schemas import Schema


class GuestToken(Schema):
    access_token: str
