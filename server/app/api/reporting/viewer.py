"""The viewer link. Its token is the only credential."""

from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.api.dependencies import ResourcesDep
from app.api.pages import PRIVACY_HEADERS, create_invalid_link_response, create_page_response
from app.errors import ApiError, ErrorCode
from app.models.enums import Rendition
from app.schemas.report_data import ReportData
from app.services.pdf.documents import PDF_CONTENT_TYPE
from app.services.reports import versions, viewer
from app.services.reports.labels import ReportLabels

router = APIRouter(prefix="/r/{token}", include_in_schema=False)

IMAGE_HEADERS = PRIVACY_HEADERS | {"Cache-Control": "private, max-age=3600"}


@router.get("")
def view_report(token: str, request: Request, resources: ResourcesDep) -> Response:
    if (version := viewer.find_version(resources, token)) is None:
        return create_invalid_link_response(request, "viewer.invalid_link_advice")
    return create_page_response(viewer.render_viewer_page(version, token))


@router.get("/pdf")
def view_report_pdf(token: str, request: Request, resources: ResourcesDep) -> Response:
    if (version := viewer.find_version(resources, token)) is None:
        return create_invalid_link_response(request, "viewer.invalid_link_advice")
    data = ReportData.model_validate(version.snapshot)
    file_name = quote(ReportLabels(data.letterhead.locale).format_report_file_name(data))
    headers = PRIVACY_HEADERS | {"Content-Disposition": f"attachment; filename*=UTF-8''{file_name}"}
    content = resources.media_store.get_object(versions.get_pdf_key(version))
    return Response(content, headers=headers, media_type=PDF_CONTENT_TYPE)


@router.get("/logo")
def view_report_logo(token: str, resources: ResourcesDep) -> Response:
    version = viewer.find_version(resources, token)
    if version is None or ReportData.model_validate(version.snapshot).letterhead.logo is None:
        raise ApiError(ErrorCode.NOT_FOUND, "the report does not exist or has no logo")
    content = resources.media_store.get_object(versions.get_logo_key(version))
    return Response(content, headers=IMAGE_HEADERS, media_type="image/png")


@router.get("/images/{key}/{rendition}")
def view_report_image(
    token: str, key: UUID, rendition: Rendition, resources: ResourcesDep
) -> Response:
    content, content_type = viewer.load_image(resources, token, key, rendition)
    return Response(content, headers=IMAGE_HEADERS, media_type=content_type)
