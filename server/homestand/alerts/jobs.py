from collections.abc import Mapping
from datetime import timedelta
from functools import partial

from homestand.alerts.delivery import deliver_alerts
from homestand.alerts.devices import delete_idle_devices
from homestand.alerts.live_activities.registrations import delete_expired_activities
from homestand.alerts.live_activities.updates import update_live_activities
from homestand.alerts.models import Platform
from homestand.alerts.outbox import delete_expired_alerts
from homestand.alerts.push.dispatcher import PushDispatcher
from homestand.alerts.push.sender import PushSender
from homestand.core.jobs import JobScheduler

POLL_DELAY = timedelta(seconds=1)
CLEANUP_INTERVAL = timedelta(minutes=10)


def schedule_alert_jobs(scheduler: JobScheduler, senders: Mapping[Platform, PushSender]) -> None:
    """Each gateway has its own jobs, so that an outage of one does not delay the other."""
    for platform, sender in senders.items():
        dispatcher = PushDispatcher(scheduler.database, scheduler.clock, platform, sender)
        scheduler.add_polling_job(partial(deliver_alerts, dispatcher), delay=POLL_DELAY)
        scheduler.add_polling_job(partial(update_live_activities, dispatcher), delay=POLL_DELAY)
    for job in (delete_expired_alerts, delete_expired_activities, delete_idle_devices):
        scheduler.add_transaction_job(job, interval=CLEANUP_INTERVAL)
