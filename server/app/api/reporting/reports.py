from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import MANAGER_ROLES
from app.schemas.reports import DeliveryState, PdfDownload, ResendRequest, ViewerLink
from app.services.reports import delivery, downloads, versions

router = APIRouter(prefix="/reports/{report_id}", tags=["reports"])


@router.get("/pdf")
def get_report_pdf(report_id: UUID, caller: CallerDep) -> PdfDownload:
    return downloads.get_report_pdf(caller, report_id)


@router.get("/link")
def get_report_link(report_id: UUID, caller: CallerDep) -> ViewerLink:
    with caller.begin_read(*MANAGER_ROLES) as context:
        report = versions.get_built_report(context, report_id)
    return ViewerLink(url=versions.get_viewer_url(caller.resources.settings, report))


@router.get("/deliveries")
def list_report_deliveries(report_id: UUID, caller: CallerDep) -> list[DeliveryState]:
    with caller.begin_read(*MANAGER_ROLES) as context:
        return delivery.list_deliveries(context, report_id)


@router.post("/resend", status_code=204)
def resend_report(report_id: UUID, body: ResendRequest, caller: CallerDep) -> None:
    """Revokes the viewer link at once. The worker then rebuilds and sends the report."""
    with caller.begin_write(*MANAGER_ROLES) as context:
        versions.resend_report(context, report_id, body.id)
