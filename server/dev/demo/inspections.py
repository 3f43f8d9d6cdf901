"""The changes that a site manager's phone would have pushed for a property's inspections."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from app.models.enums import RatingResult
from app.schemas.changes import (
    Change,
    CompleteInspection,
    RatePoint,
    SignedRating,
    StartInspection,
)
from app.schemas.marks import Mark, MarkPoint
from app.schemas.rows import ChecklistItem
from dev.demo.checklists import CHECKLISTS, Defect
from dev.demo.content import PropertyPlan
from dev.demo.images import ImageLibrary
from dev.demo.schedule import ScheduledInspection
from dev.demo.structure import StoredProperty

INSPECTION_DURATION = timedelta(minutes=11)
TIME_PER_POINT = timedelta(minutes=1)
UNFINISHED_RATING_COUNT = 4


def build_circle(left: float, top: float, right: float, bottom: float) -> Mark:
    return Mark(kind="circle", points=[MarkPoint(x=left, y=top), MarkPoint(x=right, y=bottom)])


@dataclass(frozen=True)
class InspectionBuilder:
    plan: PropertyPlan
    stored: StoredProperty
    images: ImageLibrary

    def build_completion(self, scheduled: ScheduledInspection) -> CompleteInspection:
        started_at = scheduled.completed_at - INSPECTION_DURATION
        ratings = self._build_ratings(
            scheduled.area_name, set(scheduled.progress_by_label), started_at
        )
        # The client's contact attends the inspection of the first area only.
        has_contact = scheduled.area_name == next(iter(self.plan.areas))
        contact_name = self.plan.contact_name if has_contact else None
        return CompleteInspection(
            id=uuid4(),
            type="completeInspection",
            updated_at=scheduled.completed_at,
            inspection_id=uuid4(),
            area_id=self.stored.area_by_name[scheduled.area_name].id,
            started_at=started_at,
            ratings=ratings,
            manager_signature_key=self.images.store_signature(self.plan.site_manager),
            contact_name=contact_name,
            contact_signature_key=self.images.store_signature(contact_name)
            if contact_name
            else None,
        )

    def build_unfinished(self, area_name: str, now: datetime) -> list[Change]:
        started_at = now - INSPECTION_DURATION
        labels = {label for name, label in self.plan.recurring_defects if name == area_name}
        ratings = self._build_ratings(area_name, labels, started_at)
        start = StartInspection(
            id=uuid4(),
            type="startInspection",
            updated_at=started_at,
            inspection_id=uuid4(),
            area_id=self.stored.area_by_name[area_name].id,
            checklist=[ChecklistItem.model_validate(rating) for rating in ratings],
        )
        rate_changes = [
            RatePoint(
                **rating.model_dump(),
                id=uuid4(),
                type="ratePoint",
                updated_at=rating.rated_at,
                inspection_id=start.inspection_id,
            )
            for rating in ratings[:UNFINISHED_RATING_COUNT]
        ]
        return [start, *rate_changes]

    def _build_ratings(
        self, area_name: str, deficient_labels: set[str], started_at: datetime
    ) -> list[SignedRating]:
        checklist = CHECKLISTS[self.plan.areas[area_name]]
        ratings = []
        for point in self.stored.points_by_area_name[area_name]:
            rating = SignedRating(
                point_id=point.id,
                label=point.label,
                result=RatingResult.OK,
                note=None,
                photo_keys=[],
                photo_marks={},
                rated_at=started_at + point.sort_index * TIME_PER_POINT,
            )
            if point.label in deficient_labels and (defect := checklist[point.label]):
                self._record_defect(rating, defect)
            ratings.append(rating)
        return ratings

    def _record_defect(self, rating: SignedRating, defect: Defect) -> None:
        photo_key = self.images.store_photo(defect.scene, is_dirty=True)
        rating.result = RatingResult.DEFICIENT
        rating.note = defect.notes[(rating.rated_at.month - 1) % len(defect.notes)]
        rating.photo_keys = [photo_key]
        if defect.circle:
            rating.photo_marks = {photo_key: [build_circle(*defect.circle)]}
