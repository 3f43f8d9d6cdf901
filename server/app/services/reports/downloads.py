"""PDFs that are rendered on request. No database connection is held while one renders."""

from uuid import UUID

from sqlmodel import col, select

from app.errors import ApiError, ErrorCode
from app.models.enums import MANAGER_ROLES, InspectionStatus
from app.models.inspection import Inspection
from app.models.property import Area
from app.schemas.media import SignedUrl
from app.services import access
from app.services.calendar import get_berlin_month
from app.services.context import Caller
from app.services.media import sign_object_url
from app.services.pdf.documents import render_inspection_pdf, render_report_pdf
from app.services.pdf.door_labels import render_door_labels
from app.services.reports.findings import load_findings
from app.services.reports.snapshot import load_report_data

PDF_CONTENT_TYPE = "application/pdf"


def store_pdf(caller: Caller, name: str, content: bytes) -> SignedUrl:
    """Each request overwrites the previous file of that name, so none piles up."""
    object_key = f"{caller.claims.company_id}/documents/{name}.pdf"
    caller.resources.media_store.put_object(object_key, content, PDF_CONTENT_TYPE)
    return sign_object_url(caller.resources, object_key)


def create_report_preview(caller: Caller, property_id: UUID) -> SignedUrl:
    with caller.begin_read(*MANAGER_ROLES) as context:
        property_ = access.get_property(context, property_id)
        month = get_berlin_month(context.now)
        data = load_report_data(context.session, property_, month, context.now)
    content = render_report_pdf(caller.resources.media_store, data, viewer_url=None)
    return store_pdf(caller, f"preview-{property_id}", content)


def create_inspection_pdf(caller: Caller, inspection_id: UUID) -> SignedUrl:
    with caller.begin_read(*MANAGER_ROLES) as context:
        inspection = access.get_property_record(context, Inspection, inspection_id)
        if inspection.status is not InspectionStatus.COMPLETED:
            raise ApiError(ErrorCode.INVALID_INPUT, f"inspection {inspection_id} is in progress")
        property_ = access.get_property(context, inspection.property_id)
        findings = load_findings(context.session, property_, context.now, [inspection])
    content = render_inspection_pdf(caller.resources.media_store, findings)
    return store_pdf(caller, f"inspection-{inspection.id}", content)


def create_door_labels(caller: Caller, property_id: UUID) -> SignedUrl:
    with caller.begin_read(*MANAGER_ROLES) as context:
        property_ = access.get_property(context, property_id)
        areas = context.session.exec(
            select(Area)
            .where(Area.property_id == property_id, Area.active)
            .order_by(col(Area.sort_index), col(Area.name))
        ).all()
    if not areas:
        raise ApiError(ErrorCode.INVALID_INPUT, f"property {property_id} has no areas")
    content = render_door_labels(context.company, property_, areas)
    return store_pdf(caller, f"door-labels-{property_id}", content)
