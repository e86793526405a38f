"""The rule that Swap is for barter only."""

from homestand.core.errors import ApiError, ErrorCode
from homestand.moderation.filters import violates_swap_rules


def enforce_swap_rules(texts_by_field: dict[str, str]) -> None:
    """Raise SWAP_RULE_VIOLATION for the first field that mentions tickets or money."""
    for field, text in texts_by_field.items():
        if violates_swap_rules(text):
            raise ApiError(
                ErrorCode.SWAP_RULE_VIOLATION, f"{field} mentions tickets or a sale", field=field
            )
