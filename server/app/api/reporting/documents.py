from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.schemas.reports import PdfDownload
from app.services.reports import downloads

router = APIRouter(tags=["reports"])


@router.post("/properties/{property_id}/report-preview")
def create_report_preview(property_id: UUID, caller: CallerDep) -> PdfDownload:
    """The running month's report so far, as a PDF."""
    return downloads.create_report_preview(caller, property_id)


@router.post("/properties/{property_id}/door-labels")
def create_door_labels(property_id: UUID, caller: CallerDep) -> PdfDownload:
    """A PDF with one QR label per area."""
    return downloads.create_door_labels(caller, property_id)


@router.post("/inspections/{inspection_id}/pdf")
def create_inspection_pdf(inspection_id: UUID, caller: CallerDep) -> PdfDownload:
    """The record of one completed inspection."""
    return downloads.create_inspection_pdf(caller, inspection_id)
