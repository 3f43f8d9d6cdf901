from fastapi import APIRouter

from app.api.administration import (
    app_links,
    auth,
    checklists,
    company,
    export,
    holidays,
    profile,
    properties,
    team,
    templates,
)

router = APIRouter()
for module in (
    auth,
    app_links,
    profile,
    company,
    export,
    team,
    properties,
    checklists,
    templates,
    holidays,
):
    router.include_router(module.router)
