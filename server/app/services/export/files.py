"""The stored files that an export contains, and their paths in the archive."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, or_, select

from app.models.company import Company
from app.models.enums import MediaKind, Rendition
from app.models.media import Media
from app.models.property import Property
from app.models.report import MonthlyReport
from app.resources import Resources
from app.services.images import get_image_format
from app.services.media import get_object_key

PAGE_SIZE = 1000
MAX_DIRECTORY_NAME_LENGTH = 50


@dataclass(frozen=True)
class ExportFile:
    path: str
    object_key: str


def get_media_path(kind: MediaKind, key: UUID) -> str:
    return f"{kind}s/{key}.{get_image_format(kind)}"


def get_report_path(property_name: str, report: MonthlyReport) -> str:
    """The id prefix separates properties of the same name."""
    name = re.sub(r"\W+", "-", property_name)[:MAX_DIRECTORY_NAME_LENGTH].strip("-")
    return f"reports/{name}_{report.property_id.hex[:8]}/{report.month}.pdf"


def iterate_file_pages(resources: Resources, company: Company) -> Iterator[list[ExportFile]]:
    """Holds no database connection between pages, however slowly they are consumed."""
    yield list_report_files(resources, company)
    statement = (
        select(Media)
        .where(
            Media.company_id == company.id,
            or_(col(Media.property_id).is_not(None), Media.id == company.logo_key),
        )
        .order_by(col(Media.id))
        .limit(PAGE_SIZE)
    )
    next_page = statement
    while True:
        with resources.begin_transaction() as session:
            page = session.exec(next_page).all()
        if not page:
            return
        yield [
            ExportFile(get_media_path(media.kind, media.id), get_object_key(media, Rendition.FULL))
            for media in page
        ]
        next_page = statement.where(Media.id > page[-1].id)


def list_report_files(resources: Resources, company: Company) -> list[ExportFile]:
    statement = (
        select(Property.name, MonthlyReport)
        .join(Property)
        .where(MonthlyReport.company_id == company.id)
    )
    with resources.begin_transaction() as session:
        return [
            ExportFile(get_report_path(property_name, report), report.pdf_key)
            for property_name, report in session.exec(statement)
            if report.pdf_key is not None
        ]
