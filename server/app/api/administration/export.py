from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.schemas.media import SignedUrl
from app.services.export import links

router = APIRouter(tags=["company"])


@router.post("/company/export")
def create_export_link(caller: CallerDep) -> SignedUrl:
    return links.create_export_link(caller)
