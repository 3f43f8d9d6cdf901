"""The worker process. The scheduler only triggers: what is due is decided from the database."""

import logging
import os
import sys
from collections.abc import Callable
from contextlib import suppress

from apscheduler.schedulers.blocking import BlockingScheduler  # type: ignore[import-untyped]
from apscheduler.triggers.cron import CronTrigger  # type: ignore[import-untyped]

from app.jobs.monthly_reports import process_due_reports
from app.jobs.morning_emails import send_morning_emails
from app.resources import Resources
from app.services.administration.holidays import extend_public_holidays
from app.services.calendar import BERLIN
from app.services.cleanup import run_cleanup
from app.services.erasure import erase_deleted_data
from app.services.reports.scheduling import schedule_due_reports
from app.services.reports.versions import erase_replaced_versions

EVERY_FIVE_SECONDS = CronTrigger(second="*/5", timezone=BERLIN)
# Includes 06:00 and 07:00 sharp.
EVERY_FIVE_MINUTES = CronTrigger(minute="*/5", timezone=BERLIN)
NIGHTLY = CronTrigger(hour=3, minute=30, timezone=BERLIN)

# Every job is idempotent and safe to run in several workers at once.
TRIGGER_BY_JOB: dict[Callable[[Resources], None], CronTrigger] = {
    schedule_due_reports: EVERY_FIVE_MINUTES,
    process_due_reports: EVERY_FIVE_SECONDS,
    send_morning_emails: EVERY_FIVE_MINUTES,
    erase_deleted_data: EVERY_FIVE_MINUTES,
    extend_public_holidays: NIGHTLY,
    erase_replaced_versions: NIGHTLY,
    run_cleanup: NIGHTLY,
}


def lower_process_priority() -> None:
    """Reports can wait and phones cannot, so on a shared host the API gets the CPU first."""
    if sys.platform == "linux":
        # Some container runtimes refuse the call, and the worker runs correctly without it.
        with suppress(OSError):
            os.sched_setscheduler(0, os.SCHED_IDLE, os.sched_param(0))


def run_due_jobs(resources: Resources) -> None:
    """Run every job once, in the calling thread."""
    for job in TRIGGER_BY_JOB:
        job(resources)


def run_worker(resources: Resources) -> None:
    """Block until the process ends. Every job also runs at start, to catch up after downtime."""
    # APScheduler logs each run, and each trigger that it skips while the last run continues.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BlockingScheduler(timezone=BERLIN, job_defaults={"misfire_grace_time": None})
    for job, trigger in TRIGGER_BY_JOB.items():
        scheduler.add_job(job, trigger, [resources], next_run_time=resources.clock())
    scheduler.start()
