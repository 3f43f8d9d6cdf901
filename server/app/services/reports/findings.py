"""Turns completed inspections and their tasks into the body of a document."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select

from app.models.company import Company
from app.models.enums import TaskStatus
from app.models.inspection import Inspection
from app.models.media import Media
from app.models.property import Property
from app.models.task import Task
from app.schemas.report_data import (
    Findings,
    Letterhead,
    ReportDefect,
    ReportImage,
    ReportInspection,
    ReportRating,
    ReportSignature,
)
from app.services.array_filter import filter_any
from app.services.compliance import compute_compliance_rate

MediaByKey = dict[UUID, Media]


def load_findings(
    session: Session,
    property_: Property,
    now: datetime,
    inspections: Sequence[Inspection],
    earlier_tasks: Sequence[Task] = (),
) -> Findings:
    """Ratings are not read: a signed point is deficient exactly if it has a task."""
    company = session.get_one(Company, property_.company_id)
    tasks = load_tasks_in_checklist_order(session, inspections)
    media = load_media(session, company, inspections, [*tasks, *earlier_tasks])
    defects = [
        create_defect(task, number, media)
        for number, task in enumerate([*tasks, *earlier_tasks], start=1)
    ]
    defect_numbers = {
        (task.inspection_id, str(task.point_id)): number
        for number, task in enumerate(tasks, start=1)
    }
    return Findings(
        letterhead=Letterhead(
            locale=property_.report_locale,
            company_id=company.id,
            company_name=company.name,
            logo=create_image(media[company.logo_key]) if company.logo_key else None,
            property_name=property_.name,
            address_text=", ".join(filter(str.strip, property_.address_text.splitlines())),
        ),
        created_at=now,
        rate=compute_inspections_rate(inspections),
        inspections=[create_inspection(item, defect_numbers, media) for item in inspections],
        defects=defects[: len(tasks)],
        earlier_defects=defects[len(tasks) :],
    )


def compute_inspections_rate(inspections: Sequence[Inspection]) -> float | None:
    return compute_compliance_rate(
        sum(inspection.ok_count for inspection in inspections),
        sum(inspection.deficient_count for inspection in inspections),
    )


def load_tasks_in_checklist_order(
    session: Session, inspections: Sequence[Inspection]
) -> list[Task]:
    inspection_ids = [inspection.id for inspection in inspections]
    tasks = session.exec(select(Task).where(col(Task.inspection_id).in_(inspection_ids)))
    task_by_point = {(task.inspection_id, str(task.point_id)): task for task in tasks}
    return [
        task_by_point[inspection.id, item["pointId"]]
        for inspection in inspections
        for item in inspection.checklist
        if (inspection.id, item["pointId"]) in task_by_point
    ]


def load_media(
    session: Session, company: Company, inspections: Sequence[Inspection], tasks: Sequence[Task]
) -> MediaByKey:
    keys = [company.logo_key]
    for inspection in inspections:
        keys += [inspection.manager_signature_key, inspection.contact_signature_key]
    for task in tasks:
        keys += [*task.photo_keys, *task.done_photo_keys]
    statement = select(Media).where(filter_any(Media.id, "keys"))
    return {media.id: media for media in session.exec(statement, params={"keys": keys})}


def create_image(media: Media, marks: Sequence[Any] = ()) -> ReportImage:
    return ReportImage(
        key=media.id, kind=media.kind, width=media.width, height=media.height, marks=list(marks)
    )


def create_defect(task: Task, number: int, media: MediaByKey) -> ReportDefect:
    is_reworked = task.status in (TaskStatus.IN_REVIEW, TaskStatus.APPROVED)
    return ReportDefect(
        task_id=task.id,
        number=number,
        area_name=task.area_name,
        point_label=task.point_label,
        note=task.note,
        status=task.status,
        found_at=task.found_at,
        due_date=task.due_date,
        photos=[
            create_image(media[key], task.photo_marks.get(str(key), ())) for key in task.photo_keys
        ],
        done_at=task.done_at if is_reworked else None,
        rework_photos=[create_image(media[key]) for key in task.done_photo_keys if is_reworked],
        approved_at=task.approved_at,
    )


def create_inspection(
    inspection: Inspection, defect_numbers: dict[tuple[UUID, str], int], media: MediaByKey
) -> ReportInspection:
    def create_signature(name: str | None, key: UUID | None) -> ReportSignature | None:
        return ReportSignature(name=name or "", image=create_image(media[key])) if key else None

    return ReportInspection(
        area_name=inspection.area_name,
        inspector_name=inspection.inspector_name,
        completed_at=inspection.completed_at or inspection.updated_at,
        rate=compute_inspections_rate([inspection]),
        ratings=[
            ReportRating(
                label=item["label"],
                defect_number=defect_numbers.get((inspection.id, item["pointId"])),
            )
            for item in inspection.checklist
        ],
        inspector_signature=create_signature(
            inspection.inspector_name, inspection.manager_signature_key
        ),
        contact_signature=create_signature(
            inspection.contact_name, inspection.contact_signature_key
        ),
    )
