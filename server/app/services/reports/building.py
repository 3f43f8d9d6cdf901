"""Builds a claimed report version and queues its deliveries."""

import logging

from sqlalchemy import func
from sqlmodel import Session, select

from app.errors import ApiError
from app.models.enums import Rendition, ReportFailure, ReportStatus, TaskStatus
from app.models.inspection import Inspection
from app.models.property import Property, Recipient
from app.models.report import MonthlyReport, ReportDelivery, ReportVersion
from app.resources import Resources
from app.schemas.report_data import ReportData
from app.services.coverage import filter_completed_in_month
from app.services.job_queue import record_failure
from app.services.media import format_object_key
from app.services.pdf.documents import PDF_CONTENT_TYPE, render_report_pdf
from app.services.reports import versions
from app.services.reports.delivery import update_status
from app.services.reports.snapshot import load_report_data

logger = logging.getLogger(__name__)


def build_version(resources: Resources, version: ReportVersion) -> bool:
    """Return whether the PDF was stored. Any failure is recorded on this report alone."""
    try:
        data = store_documents(resources, version)
    except Exception:
        logger.exception("the build of report %s failed", version.report_id)
        record_build_failure(resources, version)
        return False
    try:
        publish_version(resources, version, data)
    except ApiError:
        # The company was deleted during the build, and its objects may be erased already.
        resources.media_store.delete_prefix(
            versions.get_version_prefix(version.company_id, version.id)
        )
        return False
    return True


def store_documents(resources: Resources, version: ReportVersion) -> ReportData:
    with resources.begin_transaction() as session:
        report = session.get_one(MonthlyReport, version.report_id)
        property_ = session.get_one(Property, report.property_id)
        data = load_report_data(session, property_, report.month, resources.clock())
    store = resources.media_store
    pdf = render_report_pdf(store, data, versions.get_viewer_url(resources.settings, report))
    store.put_object(versions.get_pdf_key(version), pdf, PDF_CONTENT_TYPE)
    if (logo := data.letterhead.logo) is not None:
        source_key = format_object_key(version.company_id, logo.key, logo.kind, Rendition.REPORT)
        store.put_object(versions.get_logo_key(version), store.get_object(source_key), "image/png")
    return data


def publish_version(resources: Resources, version: ReportVersion, data: ReportData) -> None:
    with versions.update_report(resources, version) as (session, report):
        version = session.get_one(ReportVersion, version.id)
        if report is None or version.due_at is None:
            return
        if count_inspections(session, report) != len(data.inspections):
            # An inspection arrived during the build. Nothing was sent yet, so build again.
            version.due_at = resources.clock()
            return
        version.due_at = None
        version.snapshot = data.model_dump(mode="json")
        version.image_keys = [image.key for image in data.iterate_images()]
        version.unresolved_task_ids = [
            defect.task_id
            for defect in (*data.defects, *data.earlier_defects)
            if defect.status is not TaskStatus.APPROVED
        ]
        report.pdf_key = versions.get_pdf_key(version)
        report.compliance_rate = data.rate
        report.outdated = False
        deliveries = create_deliveries(resources, session, report, version)
        session.add_all(deliveries)
        update_status(report, deliveries)


def count_inspections(session: Session, report: MonthlyReport) -> int:
    return session.exec(
        select(func.count()).where(
            Inspection.property_id == report.property_id, filter_completed_in_month(report.month)
        )
    ).one()


def create_deliveries(
    resources: Resources, session: Session, report: MonthlyReport, version: ReportVersion
) -> list[ReportDelivery]:
    statement = select(Recipient.id).where(Recipient.property_id == report.property_id)
    return [
        ReportDelivery(
            company_id=report.company_id,
            version_id=version.id,
            recipient_id=recipient_id,
            due_at=resources.clock(),
        )
        for recipient_id in session.exec(statement)
    ]


def record_build_failure(resources: Resources, version: ReportVersion) -> None:
    with versions.update_report(resources, version) as (session, report):
        stored = session.get_one(ReportVersion, version.id)
        # Another worker can have finished the version after this one's lease ended.
        if report is None or stored.due_at is None:
            return
        record_failure(stored, resources.clock())
        report.failure_reason = ReportFailure.BUILD_FAILED
        if stored.due_at is None:
            report.status = ReportStatus.FAILED
