"""Collects the ratings of a push and writes them with one statement."""

from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import select

from app.models.inspection import Inspection, Rating
from app.services.context import Context

# The newest rated_at wins. On a tie, which clamping makes common, the later arrival does.
UPSERT_RATINGS = text("""
    WITH pushed AS (SELECT * FROM json_populate_recordset(NULL::rating, CAST(:rows AS json))),
    touched AS (
        UPDATE inspection SET updated_at = greatest(updated_at, rated_at), revision = :revision
        FROM (SELECT inspection_id, max(rated_at) AS rated_at FROM pushed GROUP BY 1) AS latest
        WHERE inspection.id = latest.inspection_id
    )
    INSERT INTO rating (
        id, company_id, revision, rated_by_id, inspection_id, property_id, point_id, result, note,
        photo_keys, photo_marks, rated_at
    )
    SELECT gen_random_uuid(), :company_id, :revision, :member_id, inspection_id, property_id,
        point_id, result, note, photo_keys, photo_marks, rated_at
    FROM pushed
    ON CONFLICT (inspection_id, point_id) DO UPDATE SET
        result = excluded.result, note = excluded.note, photo_keys = excluded.photo_keys,
        photo_marks = excluded.photo_marks, rated_at = excluded.rated_at,
        rated_by_id = excluded.rated_by_id, revision = excluded.revision
    WHERE rating.rated_at <= excluded.rated_at
""")


class RatingBuffer:
    def __init__(self, context: Context) -> None:
        self._session = context.session
        self._parameters = {
            "company_id": context.company.id,
            "revision": context.company.revision,
            "member_id": context.member.id,
        }
        self._rows: dict[tuple[UUID, UUID], dict[str, Any]] = {}

    def add_rating(self, inspection: Inspection, values: dict[str, Any]) -> None:
        key = (inspection.id, values["point_id"])
        earlier = self._rows.get(key)
        if earlier is None or earlier["rated_at"] <= values["rated_at"]:
            self._rows[key] = values | {
                "inspection_id": inspection.id,
                "property_id": inspection.property_id,
            }

    def flush(self) -> None:
        if self._rows:
            # The statement updates inspections that this push may have added.
            self._session.flush()
            rows = to_json(list(self._rows.values())).decode()
            self._session.connection().execute(UPSERT_RATINGS, self._parameters | {"rows": rows})
            self._rows.clear()

    def load_ratings(self, inspection: Inspection) -> dict[UUID, Rating]:
        """The inspection's ratings by point id, buffered ones included."""
        self.flush()
        statement = select(Rating).where(Rating.inspection_id == inspection.id)
        ratings = self._session.exec(statement.execution_options(populate_existing=True))
        return {rating.point_id: rating for rating in ratings}
