import logging
from datetime import datetime, timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.jobs import JobScheduler
from homestand.core.outages import Dependency, record_dependency_failure
from homestand.media.models import Photo, PhotoState
from homestand.media.service import get_object_names
from homestand.media.storage import ObjectStorage, StorageError

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL = timedelta(minutes=1)
# A photo has two objects, and one S3 request deletes at most 1,000.
CLEANUP_BATCH_SIZE = 500


def schedule_media_jobs(scheduler: JobScheduler, storage: ObjectStorage) -> None:
    async def clean_up_photos(session: AsyncSession, *, now: datetime) -> None:
        await delete_unused_photos(session, storage, now=now)

    scheduler.add_transaction_job(clean_up_photos, interval=CLEANUP_INTERVAL)


async def delete_unused_photos(
    session: AsyncSession, storage: ObjectStorage, *, now: datetime
) -> None:
    """Delete expired photos and those of deleted accounts. The next run retries a failure."""
    is_expired = col(Photo.expires_at) <= now
    # An upload in progress could store its objects after this job has deleted its row.
    is_orphaned = col(Photo.user_id).is_(None) & (col(Photo.state) != PhotoState.UPLOADING)
    statement = select(Photo.key).where(is_expired | is_orphaned).limit(CLEANUP_BATCH_SIZE)
    keys = (await session.exec(statement.with_for_update(skip_locked=True))).all()
    if not keys:
        return
    try:
        await storage.delete_objects([name for key in keys for name in get_object_names(key)])
    except StorageError as error:
        logger.error("Could not delete %d photos: %s", len(keys), error)
        await record_dependency_failure(session, dependency=Dependency.STORAGE, now=now)
    else:
        await session.exec(delete(Photo).where(col(Photo.key).in_(keys)))
