from enum import StrEnum

from homestand.core.schemas import Schema


class LegalDocument(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"
    ACCOUNT_DELETION = "account-deletion"


class ContactDetails(Schema):
    email: str
