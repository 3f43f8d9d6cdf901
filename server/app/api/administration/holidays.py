from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import Role
from app.schemas.holidays import HolidayCreation, HolidayRegion, HolidayRegionChoice
from app.services.administration import holidays
from app.services.administration.holiday_regions import REGIONS

router = APIRouter(tags=["holidays"])


@router.get("/holiday-regions")
def list_holiday_regions(caller: CallerDep) -> list[HolidayRegion]:
    with caller.begin_read():
        return REGIONS


@router.put("/company/holiday-region", status_code=204)
def set_holiday_region(body: HolidayRegionChoice, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        holidays.set_holiday_region(context, body.region)


@router.post("/holidays", status_code=204)
def create_holiday(body: HolidayCreation, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        holidays.create_holiday(context, body)


@router.delete("/holidays/{holiday_id}", status_code=204)
def delete_holiday(holiday_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        holidays.delete_holiday(context, holiday_id)
