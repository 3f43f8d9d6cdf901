from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CallerDep
from app.models.enums import MANAGER_ROLES
from app.schemas.base import Month
from app.schemas.insights import CompanyInsights, PropertyInsights
from app.services.insights import company
from app.services.insights import property as property_insights

router = APIRouter(tags=["insights"])


@router.get("/insights")
def get_company_insights(month: Annotated[Month, Query()], caller: CallerDep) -> CompanyInsights:
    """Covers the active properties that the caller manages."""
    with caller.begin_read(*MANAGER_ROLES) as context:
        return company.get_company_insights(context, month)


@router.get("/properties/{property_id}/insights")
def get_property_insights(property_id: UUID, caller: CallerDep) -> PropertyInsights:
    with caller.begin_read(*MANAGER_ROLES) as context:
        return property_insights.get_property_insights(context, property_id)
