import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel, Name

Country = Literal["DE", "AT", "CH"]


class HolidayRegion(ApiModel):
    # An ISO 3166 country or subdivision code, such as "AT" or "DE-HH".
    code: str
    country: Country
    name_de: str
    name_en: str


class HolidayRegionChoice(ApiModel):
    region: Name | None


class HolidayCreation(ApiModel):
    id: UUID
    date: dt.date = Field(ge=dt.date(2000, 1, 1), le=dt.date(2099, 12, 31))
    name: Name | None = None
