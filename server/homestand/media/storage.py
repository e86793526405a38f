"""The object storage interface and its S3 implementation."""

import asyncio
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from homestand.core.settings import EnvironmentSettings

ResultT = TypeVar("ResultT")

S3_CLIENT_CONFIG = Config(
    signature_version="s3v4",
    connect_timeout=3,
    read_timeout=10,
    # The app and the cleanup job retry, with longer delays than a request can wait.
    retries={"total_max_attempts": 1},
)


class StorageError(Exception):
    """The object storage is unreachable or refused a request."""


class ObjectStorage(Protocol):
    """A private bucket. Every method raises `StorageError` on failure."""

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

    async def put_jpeg(self, name: str, content: bytes) -> None:
        await _run_in_thread(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=name, Body=content, ContentType="image/jpeg"
            )
        )

    async def delete_objects(self, names: Sequence[str]) -> None:
        response = await _run_in_thread(
            lambda: self._client.delete_objects(
                Bucket=self._bucket, Delete={"Objects": [{"Key": name} for name in names]}
            )
        )
        # S3 reports the failure of single objects in a 200 response.
        if errors := response.get("Errors"):
            raise StorageError(f"{len(errors)} objects were not deleted, first error: {errors[0]}")

    async def sign_urls(self, names: Sequence[str], *, lifetime: timedelta) -> dict[str, str]:
        return await _run_in_thread(
            lambda: {
                name: self._client.generate_presigned_url(
                    "get_object",
                    Params={"Bucket": self._bucket, "Key": name},
                    ExpiresIn=int(lifetime.total_seconds()),
                )
                for name in names
            }
        )


async def _run_in_thread(operation: Callable[[], ResultT]) -> ResultT:
    try:
        return await asyncio.to_thread(operation)
    except (BotoCoreError, ClientError) as error:
        raise StorageError(str(error)) from error
