import asyncio
import socket
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from moto.server import ThreadedMotoServer

from homestand.media.storage import S3Settings, S3Storage, StorageError


@pytest.fixture(autouse=True)
def disable_instance_metadata(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture
def storage(endpoint_url):
    bucket = uuid4().hex
    httpx.put(f"{endpoint_url}/{bucket}", timeout=30).raise_for_status()
    return create_storage(endpoint_url, bucket)


def create_storage(endpoint_url, bucket):
    settings = S3Settings(
        s3_endpoint_url=endpoint_url,
        s3_bucket=bucket,
        s3_access_key_id="dummy",
        s3_secret_access_key="dummy",
    )
    return S3Storage(settings)


async def sign_url(storage, name):
    return httpx.URL((await storage.sign_urls([name], lifetime=timedelta(hours=1)))[name])


async def download_object(storage, name):
    async with httpx.AsyncClient() as client:
        return await client.get(await sign_url(storage, name))


async def test_signed_url_serves_the_stored_jpeg(storage):
    await storage.put_jpeg("photo.jpg", b"content")

    response = await download_object(storage, "photo.jpg")

    assert (response.content, response.headers["Content-Type"]) == (b"content", "image/jpeg")


async def test_url_has_an_expiring_version_4_signature(storage):
    params = (await sign_url(storage, "photo.jpg")).params

    assert (params["X-Amz-Algorithm"], params["X-Amz-Expires"]) == ("AWS4-HMAC-SHA256", "3660")


@pytest.mark.parametrize(("later_time", "is_reused"), [(59, True), (60, False)])
async def test_url_is_reused_only_within_its_minute(storage, monkeypatch, later_time, is_reused):
    monkeypatch.setattr("time.time", lambda: 0)
    first_urls = await storage.sign_urls(["photo.jpg"], lifetime=timedelta(hours=1))

    monkeypatch.setattr("time.time", lambda: later_time)
    later_urls = await storage.sign_urls(["photo.jpg"], lifetime=timedelta(hours=1))

    assert (later_urls["photo.jpg"] is first_urls["photo.jpg"]) is is_reused


async def test_delete_removes_objects_and_ignores_missing_ones(storage):
    await storage.put_jpeg("photo.jpg", b"content")

    await storage.delete_objects(["photo.jpg", "missing.jpg"])

    assert (await download_object(storage, "photo.jpg")).status_code == 404


async def test_missing_bucket_raises_storage_error(endpoint_url):
    with pytest.raises(StorageError, match="NoSuchBucket"):
        await create_storage(endpoint_url, "missing").put_jpeg("photo.jpg", b"content")


async def test_refused_connection_raises_storage_error():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        storage = create_storage(f"http://127.0.0.1:{bound_socket.getsockname()[1]}", "photos")

        with pytest.raises(StorageError, match="Could not connect"):
            await storage.delete_objects(["photo.jpg"])


async def test_urls_are_signed_while_uploads_wait_for_a_stalled_server():
    # The listening socket accepts connections and never responds.
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        storage = create_storage(f"http://127.0.0.1:{listening_socket.getsockname()[1]}", "photos")
        # More than the 32 threads that the default executor has at most.
        uploads = [asyncio.create_task(storage.put_jpeg("photo.jpg", b"")) for _ in range(40)]

        await asyncio.create_task(sign_url(storage, "photo.jpg"))

        finished_count = sum(upload.done() for upload in uploads)
    await asyncio.gather(*uploads, return_exceptions=True)
    assert finished_count == 0
