from fastapi import APIRouter

from app.api.reporting import documents, reports, viewer

router = APIRouter()
router.include_router(reports.router)
router.include_router(documents.router)
router.include_router(viewer.router)
