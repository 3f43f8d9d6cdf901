"""What every section of one PDF needs: its canvas, wording and image contents."""

from dataclasses import dataclass
from typing import Self

from app.adapters.media_store import MediaStore
from app.schemas.report_data import Findings
from app.services.pdf.canvas import Canvas
from app.services.pdf.images import ImageContents, load_images
from app.services.reports.labels import ReportLabels


@dataclass(frozen=True)
class Document:
    canvas: Canvas
    labels: ReportLabels
    images: ImageContents

    @classmethod
    def open(cls, media_store: MediaStore, findings: Findings, title: str) -> Self:
        head = findings.letterhead
        images = load_images(media_store, head.company_id, [head.logo, *findings.iterate_images()])
        canvas = Canvas(title=title, author=head.company_name, language=head.locale)
        return cls(canvas, ReportLabels(head.locale), images)
