from dataclasses import replace
from email.message import EmailMessage
from uuid import UUID

from app.jobs.monthly_reports import run_month
from app.resources import Resources
from app.services.calendar import list_months
from app.services.reports.scheduling import (
    get_latest_due_month,
    get_send_time,
)


class DiscardingMailer:
    def send_message(self, message: EmailMessage) -> None:
        pass


def seed_reports(resources: Resources, company_id: UUID, month_count: int) -> None:
    """Build the reports of the last `month_count` months, as if they were sent on time."""
    latest_month = get_latest_due_month(resources.clock())
    for month in list_months(latest_month, month_count):
        send_report_month(resources, company_id, month)


def send_report_month(resources: Resources, company_id: UUID, month: str) -> None:
    past_resources = replace(
        resources, clock=lambda: get_send_time(month), mailer=DiscardingMailer()
    )
    run_month(past_resources, month, lambda _: None, company_id)
