from fastapi import APIRouter, Request, Response
from fastapi.responses import StreamingResponse

from app.api.dependencies import CallerDep, ResourcesDep
from app.api.pages import PRIVACY_HEADERS, create_invalid_link_response
from app.schemas.media import SignedUrl
from app.services.calendar import get_berlin_date
from app.services.export import archive, links

router = APIRouter(tags=["company"])


@router.post("/company/export")
def create_export_link(caller: CallerDep) -> SignedUrl:
    return links.create_export_link(caller)


@router.get("/exports/{token}", include_in_schema=False)
def download_export(token: str, request: Request, resources: ResourcesDep) -> Response:
    company = links.authorize_export(resources, token)
    if company is None:
        return create_invalid_link_response(request, "accounts.export_invalid_text")
    file_name = f"reinblick-export-{get_berlin_date(resources.clock())}.zip"
    return StreamingResponse(
        archive.stream_archive(resources, company),
        media_type="application/zip",
        headers=PRIVACY_HEADERS | {"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
