"""Collects the ratings of a push and writes them with one statement."""

from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import select

from app.models.inspection import Inspection, Rating
from app.services.context import Context

# The newest rated_at wins. On a tie, which clamping makes common, the later arrival does.
UPSERT_RATINGS = text("""
    INSERT INTO rating SELECT * FROM json_populate_recordset(NULL::rating, CAST(:rows AS json))
    ON CONFLICT (inspection_id, point_id) DO UPDATE SET
        result = excluded.result, note = excluded.note, photo_keys = excluded.photo_keys,
        photo_marks = excluded.photo_marks, rated_at = excluded.rated_at,
        rated_by_id = excluded.rated_by_id, revision = excluded.revision
    WHERE rating.rated_at <= excluded.rated_at
""")


class RatingBuffer:
    def __init__(self, context: Context) -> None:
        self._session = context.session
        self._common_values = {
            "company_id": context.company.id,
            "revision": context.company.revision,
            "rated_by_id": context.member.id,
        }
        self._rows: dict[tuple[UUID, UUID], dict[str, Any]] = {}

    def add_rating(self, inspection: Inspection, values: dict[str, Any]) -> None:
        key = (inspection.id, values["point_id"])
        earlier = self._rows.get(key)
        if earlier is None or earlier["rated_at"] <= values["rated_at"]:
            parents = {"inspection_id": inspection.id, "property_id": inspection.property_id}
            self._rows[key] = {"id": uuid4(), **self._common_values, **parents, **values}

    def flush(self) -> None:
        if self._rows:
            rows = to_json(list(self._rows.values())).decode()
            self._session.connection().execute(UPSERT_RATINGS, {"rows": rows})
            self._rows.clear()

    def load_ratings(self, inspection: Inspection) -> dict[UUID, Rating]:
        """The inspection's ratings by point id, buffered ones included."""
        self.flush()
        statement = select(Rating).where(Rating.inspection_id == inspection.id)
        ratings = self._session.exec(statement.execution_options(populate_existing=True))
        return {rating.point_id: rating for rating in ratings}
