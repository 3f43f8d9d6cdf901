"""The PDFs that the app downloads. No database connection is held while one renders."""

from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.models.enums import MANAGER_ROLES, InspectionStatus
from app.models.inspection import Inspection
from app.schemas.reports import PdfDownload
from app.services import access
from app.services.administration.areas import load_areas
from app.services.calendar import get_berlin_date, get_berlin_month
from app.services.context import Caller
from app.services.media import sign_object_url
from app.services.pdf.documents import PDF_CONTENT_TYPE, render_inspection_pdf, render_report_pdf
from app.services.pdf.door_labels import render_door_labels
from app.services.reports.findings import load_findings
from app.services.reports.labels import ReportLabels
from app.services.reports.snapshot import load_report_data
from app.services.reports.versions import get_built_report


def create_download(caller: Caller, object_key: str, file_name: str) -> PdfDownload:
    return PdfDownload(**dict(sign_object_url(caller.resources, object_key)), file_name=file_name)


def store_pdf(caller: Caller, name: str, content: bytes, file_name: str) -> PdfDownload:
    """Each request overwrites the previous object of that `name`, so none piles up."""
    object_key = f"{caller.claims.company_id}/documents/{name}.pdf"
    caller.resources.media_store.put_object(object_key, content, PDF_CONTENT_TYPE)
    return create_download(caller, object_key, file_name)


def get_report_pdf(caller: Caller, report_id: UUID) -> PdfDownload:
    with caller.begin_read(*MANAGER_ROLES) as context:
        report = get_built_report(context, report_id)
        property_ = access.get_property(context, report.property_id)
    labels = ReportLabels(property_.report_locale)
    file_name = labels.format_file_name("report.file_name", property_.name, report.month)
    return create_download(caller, str(report.pdf_key), file_name)


def create_report_preview(caller: Caller, property_id: UUID) -> PdfDownload:
    with caller.begin_read(*MANAGER_ROLES) as context:
        property_ = access.get_property(context, property_id)
        month = get_berlin_month(context.now)
        data = load_report_data(context.session, property_, month, context.now)
    content = render_report_pdf(caller.resources.media_store, data, viewer_url=None)
    labels = ReportLabels(property_.report_locale)
    file_name = labels.format_file_name("report.preview_file_name", property_.name, month)
    return store_pdf(caller, f"preview-{property_id}", content, file_name)


def create_inspection_pdf(caller: Caller, inspection_id: UUID) -> PdfDownload:
    with caller.begin_read(*MANAGER_ROLES) as context:
        inspection = access.get_property_record(context, Inspection, inspection_id)
        if inspection.status is not InspectionStatus.COMPLETED:
            raise ApiError(ErrorCode.INVALID_INPUT, f"inspection {inspection_id} is in progress")
        property_ = access.get_property(context, inspection.property_id)
        findings = load_findings(context.session, property_, context.now, [inspection])
    content = render_inspection_pdf(caller.resources.media_store, findings)
    day = get_berlin_date(findings.inspections[0].completed_at).isoformat()
    labels = ReportLabels(property_.report_locale)
    file_name = labels.format_file_name("report.inspection_file_name", inspection.area_name, day)
    return store_pdf(caller, f"inspection-{inspection.id}", content, file_name)


def create_door_labels(caller: Caller, property_id: UUID) -> PdfDownload:
    with caller.begin_read(*MANAGER_ROLES) as context:
        property_ = access.get_property(context, property_id)
        areas = load_areas(context, property_id)
    if not areas:
        raise ApiError(ErrorCode.INVALID_INPUT, f"property {property_id} has no areas")
    content = render_door_labels(context.company, property_, areas)
    labels = ReportLabels(context.company.locale)
    file_name = labels.format_file_name("report.door_labels_file_name", property_.name)
    return store_pdf(caller, f"door-labels-{property_id}", content, file_name)
