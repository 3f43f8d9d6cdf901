from fastapi import APIRouter
from sqlalchemy.exc import ProgrammingError
from sqlmodel import select

from app.api.dependencies import ResourcesDep
from app.errors import ApiError, ErrorCode
from app.models.company import Company

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def check_health() -> dict[str, str]:
    """The process answers, whatever the state of its backing services."""
    return {"status": "ok"}


@router.get("/ready")
def check_readiness(resources: ResourcesDep) -> dict[str, str]:
    """The migrated database answers. Most routes work without SMTP and S3, so they don't count."""
    try:
        with resources.begin_transaction() as session:
            session.exec(select(Company.id).limit(1))
    except ProgrammingError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is not migrated") from error
    return {"status": "ok"}
