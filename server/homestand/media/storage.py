"""The object storage interface and its S3 implementation."""

import asyncio
import time
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import lru_cache
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from homestand.core.settings import EnvironmentSettings

ResultT = TypeVar("ResultT")

MAX_CONCURRENT_REQUESTS = 16
# Includes the wait for a free thread, so that an outage builds no backlog.
REQUEST_TIMEOUT_SECONDS = 15
# A signature takes about 0.5 ms, and the first page of Swap has up to 160, the same for every fan.
URL_REUSE_SECONDS = 60
URL_CACHE_SIZE = 5000
S3_CLIENT_CONFIG = Config(
    max_pool_connections=MAX_CONCURRENT_REQUESTS,
    signature_version="s3v4",
    connect_timeout=3,
    read_timeout=10,
    # The app and the cleanup job retry, with longer delays than a request can wait.
    retries={"total_max_attempts": 1},
)


class StorageError(Exception):
    """The object storage is unreachable or refused a request."""


class ObjectStorage(Protocol):
    """A private bucket. A method that contacts it raises `StorageError` on failure."""

    async def put_jpeg(self, name: str, content: bytes) -> None: ...

    async def delete_objects(self, names: Sequence[str]) -> None:
        """Delete 1 to 1,000 objects. A name that does not exist is not an error."""

    async def sign_urls(self, names: Sequence[str], *, lifetime: timedelta) -> dict[str, str]:
        """Return a download URL for each name, without contacting the bucket."""


class S3Settings(EnvironmentSettings):
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "us-east-1"
    # None selects Amazon S3. Phones download from this address, so it must be public.
    s3_endpoint_url: str | None = None


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=S3_CLIENT_CONFIG,
        )
        # In the default executor, requests to a stalled bucket would delay `sign_urls`, whose
        # callers hold database connections.
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS, thread_name_prefix="storage")
        self._get_cached_url = lru_cache(URL_CACHE_SIZE)(self._sign_url)

    async def put_jpeg(self, name: str, content: bytes) -> None:
        await self._send_request(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=name, Body=content, ContentType="image/jpeg"
            )
        )

    async def delete_objects(self, names: Sequence[str]) -> None:
        response = await self._send_request(
            lambda: self._client.delete_objects(
                Bucket=self._bucket, Delete={"Objects": [{"Key": name} for name in names]}
            )
        )
        # S3 reports the failure of single objects in a 200 response.
        if errors := response.get("Errors"):
            raise StorageError(f"{len(errors)} objects were not deleted, first error: {errors[0]}")

    async def sign_urls(self, names: Sequence[str], *, lifetime: timedelta) -> dict[str, str]:
        period_index = int(time.time() // URL_REUSE_SECONDS)
        return await asyncio.to_thread(
            lambda: {name: self._get_cached_url(name, lifetime, period_index) for name in names}
        )

    def _sign_url(self, name: str, lifetime: timedelta, _period_index: int) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": name},
            ExpiresIn=int(lifetime.total_seconds()) + URL_REUSE_SECONDS,
        )

    async def _send_request(self, operation: Callable[[], ResultT]) -> ResultT:
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                return await asyncio.get_running_loop().run_in_executor(self._executor, operation)
        except (BotoCoreError, ClientError) as error:
            raise StorageError(str(error)) from error
        except TimeoutError as error:
            raise StorageError(f"no response in {REQUEST_TIMEOUT_SECONDS} seconds") from error
