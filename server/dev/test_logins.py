"""The accounts that the dev panel and the end-to-end tests sign in to without a code."""

from dev.personas import Persona, seed_fan

PERSONAS: dict[str, Persona] = {
    "new-fan": Persona("New fan"),
    "fan": Persona("Dragons fan", seed_fan),
}
