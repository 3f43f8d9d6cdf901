from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.enums import AreaKind
from app.schemas.base import MAX_POINTS_PER_AREA, ApiModel, Label, Name, PatchModel

MAX_AREAS_PER_PROPERTY = 1000
MAX_IMPORT_ROW_COUNT = 500

Labels = Annotated[list[Label], Field(max_length=MAX_POINTS_PER_AREA)]


class AreaCopy(ApiModel):
    id: UUID
    name: Name


class AreaCreation(AreaCopy):
    kind: AreaKind
    labels: Labels = Field(default_factory=list)


class AreaUpdate(PatchModel):
    name: Name | None = None
    kind: AreaKind | None = None


class PointUpdate(ApiModel):
    label: Label


class PointCreation(PointUpdate):
    id: UUID


class TemplateItems(ApiModel):
    labels: Labels


class SortOrder(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_AREAS_PER_PROPERTY)


class TemplateContent(ApiModel):
    name: Name
    kind: AreaKind
    items: Labels


class ImportedArea(ApiModel):
    name: Name
    kind: AreaKind = AreaKind.OTHER
    points: Labels = Field(min_length=1)


class ChecklistImport(ApiModel):
    areas: list[ImportedArea] = Field(min_length=1, max_length=MAX_IMPORT_ROW_COUNT)

    @model_validator(mode="after")
    def check_row_count(self) -> Self:
        row_count = sum(len(area.points) for area in self.areas)
        if row_count > MAX_IMPORT_ROW_COUNT:
            raise ValueError(f"{row_count} points exceed the limit of {MAX_IMPORT_ROW_COUNT}")
        return self


class ImportResult(ApiModel):
    created_area_count: int = 0
    created_point_count: int = 0
    # Points whose area already had their label.
    skipped_point_count: int = 0
