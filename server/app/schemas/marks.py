from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.schemas.base import MAX_PHOTO_COUNT, ApiModel

MAX_MARKS_PER_PHOTO = 30
MAX_POINTS_PER_MARK = 200


class MarkPoint(ApiModel):
    """A position as fractions of the upright photo's width and height."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class Mark(ApiModel):
    """A drawing over a photo, stored as vectors so that the photo stays unmarked.

    An arrow runs from the first point to its tip at the last. A circle is the ellipse inside the
    rectangle whose opposite corners are the first and last point. Freehand joins all points.
    """

    kind: Literal["arrow", "circle", "freehand"]
    points: list[MarkPoint] = Field(min_length=2, max_length=MAX_POINTS_PER_MARK)


PhotoMarks = Annotated[
    dict[UUID, Annotated[list[Mark], Field(max_length=MAX_MARKS_PER_PHOTO)]],
    Field(max_length=MAX_PHOTO_COUNT),
]
