"""Settings that every process shares. Each field is read from its upper-case variable."""

from typing import TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class ApiSettings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    # Published in the app and on the legal pages.
    contact_email: EmailStr


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit naming each missing or invalid variable without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
