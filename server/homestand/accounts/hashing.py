"""Hashes of values that must not be stored in the clear."""

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from pydantic import SecretStr

MAX_CONCURRENT_HASHES = 2

# Lighter than the defaults for passwords, because a code is valid for minutes.
_code_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
# A pool of its own keeps Argon2 off the event loop and bounds its memory during a burst.
_hash_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="code-hash")


async def hash_code(code: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_hash_executor, _code_hasher.hash, code)


async def verify_code_hash(code: str, code_hash: str) -> bool:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_hash_executor, _code_hasher.verify, code, code_hash)


def hash_identifier(identifier: str, *, secret_key: SecretStr) -> str:
    """Return a keyed hash of an email or network address, for use as a lookup key."""
    # The prefix separates these digests from token signatures, which use the same key.
    message = f"identifier:{identifier}".encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256").hex()
