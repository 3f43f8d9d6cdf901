"""Mails a claimed delivery, and derives the report's status from all of its deliveries."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.models.enums import ReportFailure, ReportStatus
from app.models.property import Recipient
from app.models.report import MonthlyReport, ReportDelivery, ReportVersion
from app.resources import Resources
from app.schemas.reports import DeliveryState, DeliveryStatus
from app.services import access
from app.services.context import Context
from app.services.job_queue import record_failure
from app.services.reports.report_mail import build_report_message
from app.services.reports.versions import update_report

logger = logging.getLogger(__name__)


def deliver_report(resources: Resources, delivery: ReportDelivery) -> bool:
    """Return whether the mail server accepted the message.

    The recipient is read at each attempt, so a retry uses a corrected address, and skips a
    recipient who was removed.
    """
    with resources.begin_transaction() as session:
        version = session.get_one(ReportVersion, delivery.version_id)
        report = session.get_one(MonthlyReport, version.report_id)
        recipient = session.get(Recipient, delivery.recipient_id)
    if report.version_id != version.id:
        return False
    is_sent = recipient is not None and send_report(resources, report, version, recipient)
    with update_report(resources, version) as (session, current_report):
        stored = session.get_one(ReportDelivery, delivery.id)
        if recipient is None:
            session.delete(stored)
        elif is_sent:
            stored.sent_at, stored.due_at = resources.clock(), None
        elif stored.sent_at is None:
            record_failure(stored, resources.clock())
        if current_report is not None:
            statement = select(ReportDelivery).where(ReportDelivery.version_id == version.id)
            update_status(current_report, session.exec(statement).all())
    return is_sent


def send_report(
    resources: Resources, report: MonthlyReport, version: ReportVersion, recipient: Recipient
) -> bool:
    try:
        resources.mailer.send_message(build_report_message(resources, report, version, recipient))
    except Exception:
        logger.exception("report %s was not sent to recipient %s", report.id, recipient.id)
        return False
    return True


def update_status(report: MonthlyReport, deliveries: Sequence[ReportDelivery]) -> None:
    sent_times = [delivery.sent_at for delivery in deliveries if delivery.sent_at is not None]
    report.recipient_count = len(sent_times)
    report.sent_at = max(sent_times, default=None)
    if not deliveries:
        report.failure_reason = ReportFailure.NO_RECIPIENTS
    elif any(delivery.failure_count and not delivery.sent_at for delivery in deliveries):
        report.failure_reason = ReportFailure.SEND_FAILED
    else:
        report.failure_reason = None
    if any(delivery.due_at is not None for delivery in deliveries):
        report.status = ReportStatus.PENDING
    else:
        report.status = ReportStatus.FAILED if report.failure_reason else ReportStatus.SENT


def list_deliveries(context: Context, report_id: UUID) -> list[DeliveryState]:
    """The current version's deliveries, without recipients who have been removed since."""
    report = access.get_property_record(context, MonthlyReport, report_id)
    statement = (
        select(ReportDelivery, Recipient)
        .join(Recipient, col(Recipient.id) == ReportDelivery.recipient_id)
        .where(ReportDelivery.version_id == report.version_id)
        .order_by(Recipient.email)
    )
    return [
        DeliveryState(
            email=recipient.email,
            name=recipient.name,
            status=get_delivery_status(delivery),
            sent_at=delivery.sent_at,
        )
        for delivery, recipient in context.session.exec(statement)
    ]


def get_delivery_status(delivery: ReportDelivery) -> DeliveryStatus:
    if delivery.sent_at is not None:
        return "sent"
    if delivery.due_at is None:
        return "failed"
    return "retrying" if delivery.failure_count else "pending"
