"""The accounts that the dev panel and the end-to-end tests sign in to without a code."""

from dev.personas import Persona, seed_fan
from dev.personas.diary import seed_full_diary_fan, seed_season_fan
from dev.personas.moderation import seed_moderator, seed_suspended_fan
from dev.personas.pro import seed_lapsed_fan, seed_pro_fan

PERSONAS: dict[str, Persona] = {
    "new-fan": Persona("New fan"),
    "fan": Persona("Dragons fan", seed_fan),
    "season": Persona("Pro fan with a full diary", seed_season_fan),
    "full-diary": Persona("Free fan with 20 entries", seed_full_diary_fan),
    "pro": Persona("Pro fan with 3 entries", seed_pro_fan),
    "lapsed": Persona("Lapsed Pro fan with 25 entries", seed_lapsed_fan),
    "moderator": Persona("Moderator", seed_moderator),
    "suspended": Persona("Suspended fan", seed_suspended_fan),
}
