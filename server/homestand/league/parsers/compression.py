"""Removal of the gzip layers in a response body."""

import gzip
import io
import zlib

from homestand.league.errors import LeagueParseError

MAX_BODY_BYTES = 5 * 1024 * 1024
_GZIP_MAGIC = b"\x1f\x8b"


def remove_gzip_layer(body: bytes) -> bytes:
    """Decompress `body` once if it is gzip data.

    The stats site compresses twice under one `Content-Encoding`, and httpx removes one layer.
    """
    if not body.startswith(_GZIP_MAGIC):
        return body
    try:
        with gzip.open(io.BytesIO(body)) as stream:
            content = stream.read(MAX_BODY_BYTES + 1)
    except (OSError, EOFError, zlib.error) as error:
        raise LeagueParseError("body", f"invalid gzip data: {error}") from error
    if len(content) > MAX_BODY_BYTES:
        raise LeagueParseError("body", f"decompressed size exceeds {MAX_BODY_BYTES} bytes")
    return content
