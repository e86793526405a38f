"""Every failure of a league client or parser is a `LeagueError`."""

from datetime import datetime


class LeagueError(Exception):
    """A read produced no usable data. The caller keeps what it has stored."""


class LeagueParseError(LeagueError):
    """The response has an unknown layout. `field` is the JSON path, selector or column at fault."""

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"{field}: {reason}")
        self.field = field


class LeagueNoDataError(LeagueError):
    """The site has no data for the requested parameters."""


class LeagueUnavailableError(LeagueError):
    """A timeout, a connection failure, an unexpected HTTP status or an oversized response."""


class LeagueStatusError(LeagueUnavailableError):
    def __init__(self, request_description: str, status_code: int) -> None:
        super().__init__(f"{request_description} returned status {status_code}")
        self.status_code = status_code


class LeagueBlockedError(LeagueError):
    """The site refuses this client, which sends no request until `retry_at`."""

    def __init__(self, reason: str, retry_at: datetime) -> None:
        super().__init__(f"blocked ({reason}); retry_at={retry_at.isoformat(timespec='seconds')}")
        self.retry_at = retry_at
